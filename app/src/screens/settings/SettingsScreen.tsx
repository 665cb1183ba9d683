import Constants from 'expo-constants';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { ActivityIndicator } from 'react-native-paper';
import { getBiometricTerms } from '@/components/auth/biometric-terms';
import {
  Column,
  ListGroup,
  ListRow,
  ListTitle,
  Notice,
  ScrollScreen,
  SegmentedTabs,
  SwitchRow,
} from '@/components/common';
import { useLockSetting } from '@/hooks/auth/useLockSetting';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useAvailableScreens, useSession } from '@/hooks/common';
import { useAppearance } from '@/hooks/settings/useAppearance';
import { LOCK_TIMEOUT_MIN } from '@/services/auth/lock-service';
import { openScreen } from '@/services/common';
import { spacing } from '@/theme';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
  const { user, org } = useSession();
  const screens = useAvailableScreens();
  const { appearance, setAppearance } = useAppearance();
  const lock = useLockSetting();
  const biometricTerms = getBiometricTerms(lock.biometricKind);
  const { signOut, isPending: isSigningOut } = useSignOut({
    asksConfirmation: true,
  });

  return (
    <ScrollScreen title="Settings">
      <Column gap={spacing.sm}>
        <ListTitle title="Appearance" />
        <SegmentedTabs
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />
      </Column>
      <ListGroup title="Updates">
        {screens.has('NotificationSettings') && (
          <ListRow
            title="Notifications"
            description="Alerts and reminders"
            icon={Bell}
            tone="warning"
            onPress={() => openScreen('NotificationSettings')}
          />
        )}
      </ListGroup>
      <ListGroup title="Security">
        {(lock.biometricKind !== null || lock.isEnabled) && (
          <SwitchRow
            label={`Unlock with ${biometricTerms.name}`}
            description={`After ${LOCK_TIMEOUT_MIN} minutes away`}
            icon={biometricTerms.icon}
            tone="success"
            value={lock.isEnabled}
            onChange={lock.setLockEnabled}
          />
        )}
        <ListRow
          title="Change password"
          icon={KeyRound}
          onPress={() => openScreen('ChangePassword')}
        />
      </ListGroup>
      {lock.hasFailed && (
        <Notice
          tone="danger"
          message="We couldn’t confirm it’s you, so the lock hasn’t changed."
        />
      )}
      <ListGroup
        title="Account"
        footnote={`Shiftlark ${Constants.expoConfig?.version ?? ''}`}
      >
        <ListRow
          title={user.email}
          description={`Organisation code: ${org.id}`}
        />
        <ListRow
          title="Sign out"
          icon={LogOut}
          isDestructive
          trailing={isSigningOut && <ActivityIndicator size={20} />}
          onPress={signOut}
        />
      </ListGroup>
    </ScrollScreen>
  );
}
