import { formatWeekday, type LocalDate } from '@shiftlark/domain/time';
import { Text, type TextProps } from './Text';

/** The short weekday above the day of the month, as siblings in its parent. */
export function DayLabel({
  date,
  ...textProps
}: { date: LocalDate } & TextProps) {
  return (
    <>
      <Text {...textProps} variant="caption">
        {formatWeekday(date).slice(0, 3)}
      </Text>
      <Text variant="heading" {...textProps}>
        {Number(date.slice(8))}
      </Text>
    </>
  );
}
