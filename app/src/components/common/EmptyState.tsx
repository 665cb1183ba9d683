import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <Column gap={spacing.card} style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} isRound />
      <Column gap={spacing.xs}>
        <Text variant="section" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="small" color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button variant="tonal" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingVertical: 40,
    paddingHorizontal: spacing.screen,
  },
});
