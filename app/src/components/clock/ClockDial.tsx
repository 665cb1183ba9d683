import type { OpenWorkPeriod } from '@shiftlark/domain/clock';
import {
  formatDate,
  MS_PER_MINUTE,
  toLocalDate,
  toLocalTime,
} from '@shiftlark/domain/time';
import { useEffect } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { Column, StatusPill, Text } from '@/components/common';
import type { DeviceClock } from '@/hooks/clock/useClockState';
import { useIsScreenVisible, useNow, useTimezone } from '@/hooks/common';
import {
  formatTimer,
  getShiftProgress,
  getWorkTimerStart,
} from '@/services/clock/shift-progress';
import { MAX_CONTROL_FONT_SCALE, spacing } from '@/theme';
import { CLOCK_STATE_PILLS } from './clock-presentation';
import { ProgressRing } from './ProgressRing';

function RunningTimer({
  workPeriod,
  intervalMs,
}: {
  workPeriod: OpenWorkPeriod;
  intervalMs: number;
}) {
  const now = useNow(intervalMs);
  return workPeriod.breakStartedAt
    ? `${formatTimer(workPeriod.breakStartedAt, now)} break`
    : `${formatTimer(getWorkTimerStart(workPeriod), now)} worked`;
}

export function ClockDial({ clock }: { clock: DeviceClock }) {
  const { state, workPeriod, now } = clock;
  const timezone = useTimezone();
  const { height, fontScale } = useWindowDimensions();
  const isVisible = useIsScreenVisible();
  const intervalMs = isVisible ? 1000 : MS_PER_MINUTE;
  const { fraction, text } = getShiftProgress({ ...clock, timezone });
  const pill = CLOCK_STATE_PILLS[state];
  const size =
    (height < 750 ? 192 : 224) *
    Math.min(Math.max(fontScale, 1), MAX_CONTROL_FONT_SCALE);

  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(pill.label);
  }, [isVisible, pill.label]);

  return (
    <Column gap={spacing.md}>
      <ProgressRing size={size} fraction={fraction} tone={pill.tone}>
        <StatusPill {...pill} />
        <Text variant="display" isTabular style={styles.time}>
          {toLocalTime(now, timezone)}
        </Text>
        <Text
          variant="label"
          color={workPeriod ? pill.tone : 'secondary'}
          isTabular
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {workPeriod ? (
            <RunningTimer
              key={intervalMs}
              workPeriod={workPeriod}
              intervalMs={intervalMs}
            />
          ) : (
            formatDate(toLocalDate(now, timezone))
          )}
        </Text>
      </ProgressRing>
      <Text variant="label" color="secondary" align="center">
        {text}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  time: { fontSize: 48, lineHeight: 60, letterSpacing: -1.5 },
});
