import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import {
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useTintStyles,
  type Tone,
} from '@/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS_BY_TONE: Partial<Record<Tone, LucideIcon>> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  /** A short action beside the text. */
  action?: { label: string; onPress: () => unknown };
  /** Rendered below the text, such as a row of buttons. */
  children?: ReactNode;
}

/** A tinted banner. With the `danger` tone it is an alert, which screen readers announce. */
export function Notice({
  tone = 'primary',
  icon,
  title,
  message,
  action,
  children,
}: NoticeProps) {
  const tintStyle = useTintStyles()[tone];
  const isAlert = tone === 'danger';

  useEffect(() => {
    if (isAlert)
      AccessibilityInfo.announceForAccessibility(
        [title, message].filter(Boolean).join('. '),
      );
  }, [isAlert, title, message]);

  return (
    <Column
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, tintStyle]}
    >
      <Row gap={10} align="flex-start">
        <Icon icon={icon ?? ICONS_BY_TONE[tone] ?? Info} color={tone} />
        <Column gap={2} fill>
          {title ? (
            <Text variant="label" weight="semibold" color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="small" color={tone}>
              {message}
            </Text>
          ) : null}
        </Column>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" weight="bold" color={tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
  action: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    margin: -spacing.md,
    marginLeft: -spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
