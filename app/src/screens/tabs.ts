import History from 'lucide-react-native/icons/history';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import type { ComponentType } from 'react';
import type { Glyph } from '@/components/Icon';
import type { TabRoutes } from '@/navigation/routes';
import { RecordScreen } from './record/RecordScreen';
import { AssistantScreen } from './tools/assistant/AssistantScreen';
import { ScribeScreen } from './tools/scribe/ScribeScreen';

type Tab = { name: keyof TabRoutes; icon: Glyph; screen: ComponentType };

/** A patient's record and the six tools, in the order of the tab bar. */
export const patientTabs: Tab[] = [
  { name: 'Record', icon: History, screen: RecordScreen },
  { name: 'Scribe', icon: Mic, screen: ScribeScreen },
  { name: 'Assistant', icon: MessageCircle, screen: AssistantScreen },
];
