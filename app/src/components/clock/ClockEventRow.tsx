import { getErrorText } from '@shiftlark/api';
import { diffMinutes, toLocalDate, type Instant } from '@shiftlark/domain/time';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile, ListRow, Notice, StatusPill } from '@/components/common';
import { EVENT_LABELS } from '@/components/timesheet/entry-labels';
import { useTimestampFormat, useTimezone } from '@/hooks/common';
import type { ListedClockEvent } from '@/services/clock/clock-selectors';
import { openScreen } from '@/services/common';
import { spacing } from '@/theme';
import { CLOCK_ACTIONS, SYNC_STATE_PILLS } from './clock-presentation';

/** A shorter delay is ordinary request latency across a minute boundary. */
const MIN_REPORTED_DELAY_MINUTES = 2;

interface ClockEventRowProps {
  event: ListedClockEvent;
  /** With `clockOutAt`, prefills the correction of a rejected event. */
  clockInAt?: Instant;
  clockOutAt?: Instant;
}

export const ClockEventRow = memo(function ClockEventRow({
  event,
  ...correctionTimes
}: ClockEventRowProps) {
  const timezone = useTimezone();
  const { formatRecentTime } = useTimestampFormat();
  const { icon, tone } = CLOCK_ACTIONS[event.type];
  const isDelayed =
    event.syncState !== 'queued' &&
    diffMinutes(event.at, event.receivedAt) >= MIN_REPORTED_DELAY_MINUTES;
  return (
    <View testID="clock-event">
      <ListRow
        title={EVENT_LABELS[event.type]}
        description={`${formatRecentTime(event.at)}${isDelayed ? ` · arrived ${formatRecentTime(event.receivedAt)}` : ''}`}
        leading={
          <IconTile
            icon={icon}
            tone={event.syncState === 'rejected' ? 'neutral' : tone}
            size={36}
            isRound
          />
        }
        trailing={<StatusPill {...SYNC_STATE_PILLS[event.syncState]} />}
      />
      {event.syncState === 'rejected' && (
        <View style={styles.rejection}>
          <Notice
            tone="danger"
            message={getErrorText({
              code: event.rejectReason,
              details: event.rejectDetails,
            })}
            action={{
              label: 'Correct it',
              onPress: () =>
                openScreen('ProposeEntry', {
                  siteId: event.siteId,
                  date: toLocalDate(
                    correctionTimes.clockInAt ?? event.at,
                    timezone,
                  ),
                  ...correctionTimes,
                }),
            }}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  rejection: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
