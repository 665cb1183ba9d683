import { formatCount } from '@shiftlark/domain/common';
import type { CSSProperties } from 'react';
import { useNow, useStore } from '@/hooks/common';
import { formatTimer } from '@/services/clock/shift-progress';
import { darkTheme } from '@/theme';
import {
  liveActivityStore,
  nfcErrorStore,
  plateStore,
  positionStore,
  UNKNOWN_PLATE_ID,
  unsentCountStore,
} from '../stand-ins/clock';
import { PanelSection, StoreChoice } from './controls';

const LOCK_SCREEN_CARD_STYLE: CSSProperties = {
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'space-between',
  gap: 8,
  padding: '12px 14px',
  borderRadius: 18,
  background: darkTheme.colors.background,
  color: darkTheme.colors.text,
};

function ActivityTimer({ startAt }: { startAt: string }) {
  return (
    <strong style={{ fontSize: 20, fontVariantNumeric: 'tabular-nums' }}>
      {formatTimer(startAt, useNow(1000))}
    </strong>
  );
}

function LockScreenSection() {
  const activity = useStore(liveActivityStore);
  const unsentCount = useStore(unsentCountStore);
  return (
    <PanelSection
      title="Lock Screen"
      hint={
        activity ? undefined : 'The live activity appears here during a shift.'
      }
    >
      {activity && (
        <div style={LOCK_SCREEN_CARD_STYLE}>
          <div>
            <strong>{activity.title}</strong>
            <p>{activity.subtitle}</p>
          </div>
          {activity.timerStartAt && (
            <ActivityTimer startAt={activity.timerStartAt} />
          )}
        </div>
      )}
      {unsentCount > 0 && (
        <p className="panel-item">
          A notification about {formatCount(unsentCount, 'unsent event')} is
          scheduled.
        </p>
      )}
    </PanelSection>
  );
}

export function ClockSection() {
  return (
    <>
      <PanelSection
        title="Position"
        hint="Relative to the signed-in user’s sites."
      >
        <StoreChoice
          label="Position"
          store={positionStore}
          options={[
            { label: 'At the site', value: { siteIndex: 0, distanceM: 0 } },
            {
              label: 'At the second site',
              value: { siteIndex: 1, distanceM: 0 },
            },
            { label: '1 km away', value: { siteIndex: 0, distanceM: 1000 } },
            {
              label: 'Denied',
              value: { errorCode: 'location_permission_denied' },
            },
            {
              label: 'Services off',
              value: { errorCode: 'location_services_disabled' },
            },
            {
              label: 'Approximate',
              value: { errorCode: 'location_approximate' },
            },
            { label: 'Timeout', value: { errorCode: 'location_timeout' } },
          ]}
        />
      </PanelSection>
      <PanelSection
        title="Plates"
        hint="Start a scan on the Clock screen, then choose a tag here."
      >
        <StoreChoice
          label="Tag"
          store={plateStore}
          options={[
            { label: 'Site’s plate', value: { siteIndex: 0 } },
            { label: 'Second site’s plate', value: { siteIndex: 1 } },
            { label: 'Unregistered tag', value: { plateId: UNKNOWN_PLATE_ID } },
          ]}
        />
        <StoreChoice
          label="NFC"
          store={nfcErrorStore}
          options={[
            { label: 'NFC on', value: null },
            { label: 'NFC off', value: 'nfc_disabled' },
            { label: 'No NFC', value: 'nfc_unsupported' },
          ]}
        />
      </PanelSection>
      <LockScreenSection />
    </>
  );
}
