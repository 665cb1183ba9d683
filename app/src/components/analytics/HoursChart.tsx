import { formatHours, type HoursSeries } from '@shiftlark/domain/analytics';
import { splitIntoChunks } from '@shiftlark/domain/common';
import {
  formatDayMonth,
  formatMonth,
  formatWeekday,
  type LocalDate,
} from '@shiftlark/domain/time';
import { View } from 'react-native';
import { Column, Row, Text } from '@/components/common';
import {
  createThemedStyles,
  MAX_CONTROL_FONT_SCALE,
  spacing,
  useAccentStyles,
} from '@/theme';
import { HOURS_STATUSES } from './hours-statuses';

const PLOT_HEIGHT = 112;
const MAX_CENTRED_LABEL_COUNT = 7;
const GROUPED_LABEL_COUNT = 4;

function formatAxisLabel(
  date: LocalDate,
  { unit, periods }: HoursSeries,
): string {
  if (unit === 'month') return formatMonth(date).slice(0, 3);
  return unit === 'day' && periods.length <= MAX_CENTRED_LABEL_COUNT
    ? formatWeekday(date).slice(0, 3)
    : formatDayMonth(date);
}

/** Each period's worked hours, stacked by status, in front of its scheduled hours. */
export function HoursChart({ series }: { series: HoursSeries }) {
  const styles = useStyles();
  const accentStyles = useAccentStyles();
  const { unit, periods } = series;
  const peakMin = Math.max(
    1,
    ...periods.flatMap(({ workedMin, scheduledMin }) => [
      workedMin,
      scheduledMin,
    ]),
  );
  const scaleMin = Math.ceil(peakMin / 60) * 60;
  const getHeight = (minutes: number) => (minutes / scaleMin) * PLOT_HEIGHT;
  const periodsPerLabel =
    periods.length <= MAX_CENTRED_LABEL_COUNT
      ? 1
      : Math.ceil(periods.length / GROUPED_LABEL_COUNT);

  return (
    <Column
      accessible
      role="img"
      aria-label={`Chart of hours worked and scheduled each ${unit}`}
      gap={spacing.xs}
    >
      <Row justify="space-between">
        <Text variant="caption" color="secondary">
          {formatHours(scaleMin)}
        </Text>
        <Row gap={6}>
          <View style={styles.swatch} />
          <Text variant="caption" color="secondary">
            Scheduled
          </Text>
        </Row>
      </Row>
      <View style={styles.plot}>
        {periods.map((period) => (
          <View key={period.startDate} style={styles.column}>
            <View
              style={[
                styles.scheduledBar,
                { height: getHeight(period.scheduledMin) },
              ]}
            />
            <View style={styles.workedBar}>
              {HOURS_STATUSES.map(
                ({ field, tone }) =>
                  period[field] > 0 && (
                    <View
                      key={field}
                      style={[
                        accentStyles[tone],
                        { height: getHeight(period[field]) },
                      ]}
                    />
                  ),
              )}
            </View>
          </View>
        ))}
      </View>
      <Row gap={0}>
        {splitIntoChunks(periods, periodsPerLabel).map(
          ({ 0: period, length }) =>
            period && (
              <Text
                key={period.startDate}
                variant="caption"
                color="secondary"
                align={periodsPerLabel === 1 ? 'center' : undefined}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={{ flex: length }}
              >
                {formatAxisLabel(period.startDate, series)}
              </Text>
            ),
        )}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, tones, isDark }) => {
  const scheduledFill = {
    backgroundColor: tones.neutral.accent,
    opacity: isDark ? 0.65 : 0.4,
  };
  return {
    plot: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.outline,
    },
    column: {
      flex: 1,
      height: PLOT_HEIGHT,
      alignItems: 'center',
      justifyContent: 'flex-end',
    },
    scheduledBar: {
      ...scheduledFill,
      position: 'absolute',
      bottom: 0,
      width: '80%',
      maxWidth: 48,
      borderTopLeftRadius: 4,
      borderTopRightRadius: 4,
    },
    workedBar: {
      flexDirection: 'column-reverse',
      overflow: 'hidden',
      width: '48%',
      maxWidth: 28,
      borderTopLeftRadius: 3,
      borderTopRightRadius: 3,
    },
    swatch: { ...scheduledFill, width: 10, height: 10, borderRadius: 3 },
  };
});
