import { StyleSheet, View, type ViewProps } from 'react-native';
import { memoizeStyle, spacing } from '@/theme';

export const getLayoutStyle = memoizeStyle(
  (
    gap: number,
    alignItems?: RowProps['align'],
    justifyContent?: RowProps['justify'],
  ) => ({ gap, alignItems, justifyContent }),
);

interface ColumnProps extends ViewProps {
  gap?: number;
  /** Sets `flex: 1`. */
  fill?: boolean;
}

export function Column({
  gap = spacing.md,
  fill,
  style,
  ...props
}: ColumnProps) {
  return (
    <View
      {...props}
      style={[getLayoutStyle(gap), fill && styles.fill, style]}
    />
  );
}

interface RowProps extends ColumnProps {
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch' | 'baseline';
  justify?: 'space-between' | 'center' | 'flex-end';
  wrap?: boolean;
}

export function Row({
  gap = spacing.sm,
  align = 'center',
  justify,
  wrap,
  fill,
  style,
  ...props
}: RowProps) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        getLayoutStyle(gap, align, justify),
        wrap && styles.wrap,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
