import type {
  AnswerRow,
  AssistantAnswer,
} from '@shiftlark/domain/assistant-chat';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Column, Icon, Text, Touchable } from '@/components/common';
import { openLink } from '@/services/common';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';

const COLLAPSED_ROW_COUNT = 4;

function AnswerRowView({ title, detail, value, link }: AnswerRow) {
  const styles = useStyles();
  const content = (
    <>
      <Column gap={0} fill>
        <Text variant="label">{title}</Text>
        {detail ? (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text
          variant="label"
          weight="semibold"
          align="right"
          isTabular
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
    </>
  );
  return link ? (
    <Touchable onPress={() => openLink(link)} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} size={16} />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

export function AnswerRows({
  rows,
  omittedRowCount,
}: Pick<AssistantAnswer, 'rows' | 'omittedRowCount'>) {
  const styles = useStyles();
  // The button is as tall as one row.
  const [isExpanded, setIsExpanded] = useState(
    rows.length <= COLLAPSED_ROW_COUNT + 1,
  );
  return (
    <View>
      {rows
        .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT)
        .map((row, index) => (
          <AnswerRowView key={index} {...row} />
        ))}
      {!isExpanded && (
        <Button
          variant="text"
          size="small"
          label={`Show ${rows.length - COLLAPSED_ROW_COUNT} more`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && omittedRowCount > 0 && (
        <View style={styles.row}>
          <Text variant="small" color="secondary">
            And {omittedRowCount} more
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  value: { maxWidth: '45%' },
}));
