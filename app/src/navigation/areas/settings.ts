import Settings from 'lucide-react-native/icons/settings';
import { useAppearanceSync } from '@/hooks/settings/useAppearance';
import { ChangePasswordScreen } from '@/screens/settings/ChangePasswordScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { removeLockSetting } from '@/services/auth/lock-service';
import type { AreaDefinition } from '../area-definition';

export const settingsArea: AreaDefinition = {
  screens: {
    Settings: {
      component: SettingsScreen,
      path: 'settings',
      allowsLeaver: true,
      menu: {
        group: 'app',
        title: 'Settings',
        description: 'Appearance and security',
        icon: Settings,
        tone: 'neutral',
      },
    },
    ChangePassword: { component: ChangePasswordScreen, allowsLeaver: true },
  },
  useSignedInEffects: useAppearanceSync,
  cleanUpSession: ({ adapters }) => removeLockSetting(adapters),
};
