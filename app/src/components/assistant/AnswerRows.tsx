import type {
  AnswerRow,
  AssistantQuery,
} from '@shiftlark/domain/assistant-chat';
import type { ScreenLink } from '@shiftlark/domain/common';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import {
  BottomSheet,
  Button,
  Column,
  Icon,
  Text,
  Touchable,
} from '@/components/common';
import { openLink } from '@/services/common';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';

const INLINE_ROW_COUNT = 4;

interface AnswerRowViewProps extends AnswerRow {
  onOpenLink: (link: ScreenLink) => void;
}

function AnswerRowView({
  title,
  detail,
  value,
  link,
  onOpenLink,
}: AnswerRowViewProps) {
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
    <Touchable onPress={() => onOpenLink(link)} style={styles.row}>
      {content}
      <Icon icon={ChevronRight} size={16} />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** Further rows open in a sheet, because an inverted list would push them above the viewport. */
export function AnswerRows({
  question,
  answer,
  rows,
  omittedRowCount,
}: AssistantQuery) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The button is as tall as one row.
  const isTruncated = rows.length > INLINE_ROW_COUNT + 1;
  const rowViews = rows.map((row, index) => (
    <AnswerRowView
      key={index}
      {...row}
      onOpenLink={(link) => {
        setIsSheetOpen(false);
        openLink(link);
      }}
    />
  ));
  if (!isTruncated) return <View>{rowViews}</View>;
  return (
    <View>
      {rowViews.slice(0, INLINE_ROW_COUNT)}
      <Button
        variant="text"
        size="small"
        label={`Show ${rows.length - INLINE_ROW_COUNT} more`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          title={answer}
          subtitle={question}
          onClose={() => setIsSheetOpen(false)}
        >
          <View>{rowViews}</View>
          {omittedRowCount > 0 && (
            <Text variant="small" color="secondary">
              And {omittedRowCount} more. Add a name or a site to narrow it
              down.
            </Text>
          )}
        </BottomSheet>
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
