import { splitIntoChunks } from '@shiftlark/domain/common';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing, type Tone } from '@/theme';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TitleBlock } from './TitleBlock';

export interface ActionCardItem {
  title: string;
  description?: string;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => unknown;
}

/** Two columns, or one with large text. A card with a description stacks its icon above the text. */
export function ActionCards({ actions }: { actions: ActionCardItem[] }) {
  const columnCount = useWindowDimensions().fontScale > 1.2 ? 1 : 2;
  return (
    <Column>
      {splitIntoChunks(actions, columnCount).map((rowActions, rowIndex) => (
        <Row key={rowIndex} gap={spacing.md} align="stretch">
          {rowActions.map(({ title, description, icon, tone, onPress }) => (
            <Card
              key={title}
              onPress={onPress}
              gap={10}
              style={styles.fill}
              contentStyle={!description && styles.inlineContent}
            >
              <IconTile
                icon={icon}
                tone={tone}
                size={description ? 44 : 36}
                isRound
              />
              {description ? (
                <TitleBlock title={title} description={description} />
              ) : (
                <Text variant="label" style={styles.fill}>
                  {title}
                </Text>
              )}
            </Card>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inlineContent: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    minHeight: 64,
  },
});
