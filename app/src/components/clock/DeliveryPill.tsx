import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { StatusPill, type StatusPillProps } from '@/components/common';
import {
  useDeferredClockState,
  type DeviceClock,
} from '@/hooks/clock/useClockState';
import { useIsOnline } from '@/hooks/common';
import { SYNC_STATE_PILLS } from './clock-presentation';

function getPillProps(
  { queuedCount, rejectedCount }: DeviceClock,
  isOnline: boolean,
): StatusPillProps | null {
  if (queuedCount > 0)
    return { ...SYNC_STATE_PILLS.queued, label: `${queuedCount} to send` };
  if (rejectedCount > 0)
    return { ...SYNC_STATE_PILLS.rejected, label: `${rejectedCount} to check` };
  return isOnline
    ? null
    : { label: 'Offline', tone: 'neutral', icon: CloudOff };
}

/** Summarises delivery in the header, since a small phone shows the event list only after scrolling. */
export const DeliveryPill = memo(function DeliveryPill() {
  const pillProps = getPillProps(useDeferredClockState(), useIsOnline());
  return pillProps && <StatusPill {...pillProps} style={styles.pill} />;
});

const styles = StyleSheet.create({ pill: { marginRight: 10 } });
