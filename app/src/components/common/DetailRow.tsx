import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { memoizeStyle, spacing, textVariants, useFontScale } from '@/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text, type ContentColor } from './Text';

interface DetailRowProps {
  label: string;
  value: ReactNode;
  color?: ContentColor;
}

/** A label opposite its value, inside a card. */
export function DetailRow({ label, value, color }: DetailRowProps) {
  return (
    <Row
      gap={spacing.card}
      justify="space-between"
      align="flex-start"
      style={styles.row}
    >
      <Text variant="small" color="secondary" style={styles.label}>
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text variant="label" color={color} align="right" style={styles.text}>
          {value}
        </Text>
      )}
    </Row>
  );
}

const ICON_SIZE = 16;

interface IconTextProps {
  icon: LucideIcon;
  color?: ContentColor;
  children: ReactNode;
}

/** A line of small text after an icon, such as a site name. */
export function IconText({
  icon,
  color = 'secondary',
  children,
}: IconTextProps) {
  return (
    <Row gap={6} align="flex-start" style={styles.text}>
      <Icon
        icon={icon}
        color={color}
        size={ICON_SIZE}
        style={getIconStyle(useFontScale())}
      />
      <Text variant="small" color={color} style={styles.text}>
        {children}
      </Text>
    </Row>
  );
}

/** Centres the icon on the first line. */
const getIconStyle = memoizeStyle((fontScale: number) => ({
  marginTop: (textVariants.small.lineHeight * fontScale - ICON_SIZE) / 2,
}));

const styles = StyleSheet.create({
  row: { paddingVertical: 2 },
  label: { maxWidth: '65%' },
  text: { flexShrink: 1 },
});
