/** Phones move a screen reader into a modal view by themselves. */
export const useDialogFocus: (onEscape: () => void) => object = () => ({});
