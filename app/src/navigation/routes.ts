import type { Span } from '@clinical-record/contract';
import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { createContext, useContext } from 'react';

export type TabRoutes = {
  Record: undefined;
  Scribe: undefined;
  Assistant: undefined;
  Documents: undefined;
  Reports: undefined;
  Checklist: undefined;
  Vitals: undefined;
};

type OfPatient = { patientId: string };

export type StackRoutes = {
  Patients: undefined;
  PatientForm: Partial<OfPatient> | undefined;
  Patient: OfPatient & Partial<NavigatorScreenParams<TabRoutes>>;
  PendingDrafts: OfPatient;
  DraftReview: OfPatient & { draftId: string };
  Entry: OfPatient & { entryId: string; highlight?: Span };
  EntryForm: OfPatient & { amends?: string };
  Escalations: Partial<OfPatient> | undefined;
  Escalation: OfPatient & { escalationId: string };
  Document: OfPatient & {
    documentId: string;
    found?: { page: number; text: string; search: string };
  };
  Report: OfPatient & { entryId: string };
  AccessLog: OfPatient;
  Settings: undefined;
  Team: undefined;
  Subscription: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

/**
 * The stack, from any of its screens or a patient's tabs, but not from inside a
 * sheet or dialog. A screen that was left moves nothing, so a slow reply never
 * opens one patient over another.
 */
export function useStack() {
  const stack = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const whileShown = <Move extends (...route: never) => void>(move: Move) =>
    ((...route: never) => {
      if (stack.isFocused()) move(...route);
    }) as Move;
  return {
    isFocused: stack.isFocused,
    navigate: whileShown(stack.navigate),
    push: whileShown(stack.push),
    replace: whileShown(stack.replace),
    goBack: whileShown(stack.goBack),
    popTo: whileShown(stack.popTo),
    popToTop: whileShown(stack.popToTop),
  };
}

export const PatientIdContext = createContext('');

/** The patient that this screen or tab is about. */
export const usePatientId = () => useContext(PatientIdContext);
