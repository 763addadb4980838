import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import History from 'lucide-react-native/icons/history';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ComponentType } from 'react';
import type { Glyph } from '@/components/Icon';
import type { TabRoutes } from '@/navigation/routes';
import { RecordScreen } from './record/RecordScreen';
import { AssistantScreen } from './tools/assistant/AssistantScreen';
import { ChecklistScreen } from './tools/checklist/ChecklistScreen';
import { DocumentsScreen } from './tools/documents/DocumentsScreen';
import { ReportsScreen } from './tools/reports/ReportsScreen';
import { ScribeScreen } from './tools/scribe/ScribeScreen';
import { VitalsScreen } from './tools/vitals/VitalsScreen';

type Tab = { name: keyof TabRoutes; icon: Glyph; screen: ComponentType };

/** A patient's record and the six tools, in the order of the tab bar. */
export const patientTabs: Tab[] = [
  { name: 'Record', icon: History, screen: RecordScreen },
  { name: 'Scribe', icon: Mic, screen: ScribeScreen },
  { name: 'Assistant', icon: MessageCircle, screen: AssistantScreen },
  { name: 'Documents', icon: Paperclip, screen: DocumentsScreen },
  { name: 'Reports', icon: FileText, screen: ReportsScreen },
  { name: 'Checklist', icon: ClipboardCheck, screen: ChecklistScreen },
  { name: 'Vitals', icon: HeartPulse, screen: VitalsScreen },
];
