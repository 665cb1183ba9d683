import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '@/theme';

const layoutStylesByKey = new Map<string, ViewStyle>();

/** Returns a shared style, since an inline one is converted or compared at each render. */
export function getLayoutStyle(
  gap: number,
  alignItems?: RowProps['align'],
  justifyContent?: RowProps['justify'],
): ViewStyle {
  const key = `${gap} ${alignItems} ${justifyContent}`;
  const style =
    layoutStylesByKey.get(key) ??
    StyleSheet.create({ layout: { gap, alignItems, justifyContent } }).layout;
  layoutStylesByKey.set(key, style);
  return style;
}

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
