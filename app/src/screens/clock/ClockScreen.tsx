import { formatDateTime } from '@shiftlark/domain/time';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { ClockButtons } from '@/components/clock/ClockButtons';
import { ClockDial } from '@/components/clock/ClockDial';
import { ClockEventList } from '@/components/clock/ClockEventList';
import { ClockFailureSheet } from '@/components/clock/ClockFailureSheet';
import { DeliveryPill } from '@/components/clock/DeliveryPill';
import { PlateScanSheet } from '@/components/clock/PlateScanSheet';
import { SiteBar } from '@/components/clock/SiteBar';
import { Notice, ScrollScreen } from '@/components/common';
import { NoSiteNotice } from '@/components/home/NoSiteNotice';
import { useClockActions } from '@/hooks/clock/useClockActions';
import { useClockState } from '@/hooks/clock/useClockState';
import { useSession } from '@/hooks/common';
import { selectDefaultSite } from '@/services/clock/clock-selectors';
import { invalidateAreas, openScreen } from '@/services/common';

export function ClockScreen() {
  const { org, sites } = useSession();
  const queryClient = useQueryClient();
  const clock = useClockState();
  const { state, workPeriod, expiredWorkPeriod, shifts, now } = clock;
  const [selectedSiteId, setSelectedSiteId] = useState<string>();
  // A selection applies to one clock-in; the next one defaults to its shift's site again.
  if (workPeriod && selectedSiteId) setSelectedSiteId(undefined);
  const site = workPeriod
    ? sites.find(({ id }) => id === workPeriod.siteId)
    : (sites.find(({ id }) => id === selectedSiteId) ??
      selectDefaultSite(sites, shifts, now));
  const actions = useClockActions(clock, site);

  return (
    <ScrollScreen
      title="Clock"
      actions={<DeliveryPill />}
      footer={<ClockButtons state={state} actions={actions} />}
      onRefresh={() => invalidateAreas(queryClient, ['auth'])}
    >
      {expiredWorkPeriod && (
        <Notice
          tone="warning"
          title="You didn’t clock out"
          message={`You started on ${formatDateTime(expiredWorkPeriod.clockInAt, org.timezone)}. When did you finish?`}
          action={{
            label: 'Add time',
            onPress: () =>
              openScreen('ProposeEntry', {
                siteId: expiredWorkPeriod.siteId,
                clockInAt: expiredWorkPeriod.clockInAt,
              }),
          }}
        />
      )}
      <ClockDial clock={clock} />
      {site && (
        <SiteBar
          site={site}
          acceptsLocation={actions.acceptsLocation}
          acceptsPlate={actions.acceptsPlate}
          isLocating={actions.pendingAttempt?.method === 'location'}
          onSelectSite={workPeriod ? undefined : setSelectedSiteId}
        />
      )}
      {sites.length === 0 && <NoSiteNotice />}
      <ClockEventList clock={clock} />
      {actions.pendingAttempt?.method === 'plate' && (
        <PlateScanSheet onCancel={actions.cancelScan} />
      )}
      {actions.failure && (
        <ClockFailureSheet
          failure={actions.failure}
          actions={actions}
          siteId={site?.id}
        />
      )}
    </ScrollScreen>
  );
}
