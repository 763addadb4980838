import type { ComponentType } from 'react';
import { PatientTabs } from '@/navigation/PatientTabs';
import type { ScreenProps, StackRoutes } from '@/navigation/routes';
import { SubscriptionScreen } from './auth/SubscriptionScreen';
import { DraftReviewScreen } from './drafts/DraftReviewScreen';
import { PendingDraftsScreen } from './drafts/PendingDraftsScreen';
import { EscalationScreen } from './escalations/EscalationScreen';
import { EscalationsScreen } from './escalations/EscalationsScreen';
import { PatientFormScreen } from './patients/PatientFormScreen';
import { PatientListScreen } from './patients/PatientListScreen';
import { EntryFormScreen } from './record/EntryFormScreen';
import { EntryScreen } from './record/EntryScreen';
import { AccessLogScreen } from './settings/AccessLogScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { TeamScreen } from './settings/TeamScreen';
import { DocumentScreen } from './tools/documents/DocumentScreen';
import { ReportScreen } from './tools/reports/ReportScreen';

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
  Document: DocumentScreen,
  Report: ReportScreen,
  Escalations: EscalationsScreen,
  Escalation: EscalationScreen,
  AccessLog: AccessLogScreen,
  Settings: SettingsScreen,
  Team: TeamScreen,
};

/** All that can be reached while the subscription blocks the app. */
export const blockedScreens: Screens = {
  Subscription: SubscriptionScreen,
  Settings: SettingsScreen,
};
