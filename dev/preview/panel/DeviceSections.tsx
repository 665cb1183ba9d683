import { biometricKindStore, biometricResultStore } from '../stand-ins/auth';
import { networkStore } from '../stand-ins/network';
import { PanelSection, StoreChoice } from './controls';

export function NetworkSection() {
  return (
    <PanelSection title="Connection">
      <StoreChoice
        label="Connection"
        store={networkStore}
        options={[
          { value: 'online', label: 'Online' },
          { value: 'offline', label: 'Offline' },
          { value: 'unreachable', label: 'Server unreachable' },
        ]}
      />
    </PanelSection>
  );
}

export function BiometricsSection() {
  return (
    <PanelSection
      title="Face ID"
      hint="Turn the lock on after signing in or in Settings, then reload. The passcode always succeeds."
    >
      <StoreChoice
        label="Enrolled biometrics"
        store={biometricKindStore}
        options={[
          { value: null, label: 'Not enrolled' },
          { value: 'face_id', label: 'Face ID' },
          { value: 'fingerprint', label: 'Fingerprint' },
        ]}
      />
      <StoreChoice
        label="Scan result"
        store={biometricResultStore}
        options={[
          { value: 'success', label: 'Matches' },
          { value: 'failure', label: 'Fails' },
          { value: 'unavailable', label: 'Locked out' },
        ]}
      />
    </PanelSection>
  );
}
