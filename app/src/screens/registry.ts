import type { ComponentType } from 'react';
import { PatientTabs } from '@/navigation/PatientTabs';
import type { ScreenProps, StackRoutes } from '@/navigation/routes';
import { SubscriptionScreen } from './auth/SubscriptionScreen';
import { DraftReviewScreen } from './drafts/DraftReviewScreen';
import { PendingDraftsScreen } from './drafts/PendingDraftsScreen';
import { PatientFormScreen } from './patients/PatientFormScreen';
import { PatientListScreen } from './patients/PatientListScreen';
import { EntryFormScreen } from './record/EntryFormScreen';
import { EntryScreen } from './record/EntryScreen';

type Screens = {
  [Name in keyof StackRoutes]?: ComponentType<ScreenProps<Name>>;
};

/** The first of each group is where the app starts. */
export const stackScreens: Screens = {
  Patients: PatientListScreen,
  PatientForm: PatientFormScreen,
  Patient: PatientTabs,
  PendingDrafts: PendingDraftsScreen,
  DraftReview: DraftReviewScreen,
  Entry: EntryScreen,
  EntryForm: EntryFormScreen,
};

/** All that can be reached while the subscription blocks the app. */
export const blockedScreens: Screens = {
  Subscription: SubscriptionScreen,
};
