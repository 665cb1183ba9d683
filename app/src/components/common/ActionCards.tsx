import { splitIntoChunks } from '@shiftlark/domain/common';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { spacing, useIsLargeText, type Tone } from '@/theme';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface ActionCardItem {
  title: string;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => unknown;
}

/** Two columns, or one with large text. */
export function ActionCards({ actions }: { actions: ActionCardItem[] }) {
  const columnCount = useIsLargeText() ? 1 : 2;
  return (
    <Column>
      {splitIntoChunks(actions, columnCount).map((rowActions, rowIndex) => (
        <Row key={rowIndex} gap={spacing.md} align="stretch">
          {rowActions.map(({ title, icon, tone, onPress }) => (
            <Card
              key={title}
              onPress={onPress}
              gap={spacing.sm}
              style={styles.card}
            >
              <IconTile icon={icon} tone={tone} size={36} isRound />
              <Text variant="label" fill>
                {title}
              </Text>
            </Card>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.sm,
    minHeight: 64,
  },
});
