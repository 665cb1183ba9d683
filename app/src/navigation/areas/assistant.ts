import Sparkles from 'lucide-react-native/icons/sparkles';
import { AssistantScreen } from '@/screens/assistant/AssistantScreen';
import type { AreaDefinition } from '../area-definition';

export const assistantArea: AreaDefinition = {
  screens: {
    Assistant: {
      component: AssistantScreen,
      path: 'assistant',
      role: 'manager',
      features: ['assistant'],
      menu: {
        group: 'team',
        title: 'Assistant',
        description: 'Ask about your team',
        icon: Sparkles,
        tone: 'violet',
      },
    },
  },
};
