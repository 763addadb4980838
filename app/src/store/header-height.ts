import { create } from 'zustand';

/** Of the header last shown, so that a toast never covers a name or an allergy. */
export const useHeaderHeight = create(() => 68);
