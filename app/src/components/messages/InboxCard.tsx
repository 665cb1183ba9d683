import type { Instant } from '@shiftlark/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Card, Column, Row, Text } from '@/components/common';
import { useTimestampFormat } from '@/hooks/common';
import { createThemedStyles, radii, spacing, useIsLargeText } from '@/theme';

interface InboxCardProps {
  leading: ReactNode;
  title: string;
  preview: string;
  /** The line limit of the title and of the preview; 0 removes it. */
  maxLineCount?: number;
  caption?: string;
  at: Instant;
  isUnread: boolean;
  /** Replaces the unread dot with a number. */
  unreadCount?: number;
  onPress: () => void;
}

/** Inserts word joiners, so that a line never breaks inside `09:00–17:00`. */
function joinTimeRanges(text: string): string {
  return text.replace(/(\d–)(?=\d)/g, '$1\u2060');
}

/** A thread, an announcement or a notification in a list. */
export function InboxCard({
  leading,
  title,
  preview,
  maxLineCount = 2,
  caption,
  at,
  isUnread,
  unreadCount,
  onPress,
}: InboxCardProps) {
  const styles = useStyles();
  const timeText = useTimestampFormat().formatDayOrTime(at);
  const unreadText =
    isUnread && (unreadCount ? `${unreadCount} unread` : 'unread');
  const isLargeText = useIsLargeText();
  const timestamp = (
    <Text variant="caption" color={isUnread ? 'primary' : 'secondary'}>
      {timeText}
    </Text>
  );
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={[title, unreadText, preview, caption, timeText]
        .filter(Boolean)
        .join(', ')}
      gap={spacing.md}
      style={styles.content}
    >
      {leading}
      <Column gap={2} fill>
        <Row align="baseline">
          <Text
            weight={isUnread ? 'bold' : 'medium'}
            numberOfLines={maxLineCount}
            fill
          >
            {title}
          </Text>
          {!isLargeText && timestamp}
        </Row>
        <Row align="flex-start">
          <Text
            variant="small"
            color={isUnread ? 'default' : 'secondary'}
            numberOfLines={maxLineCount}
            fill
          >
            {joinTimeRanges(preview)}
          </Text>
          {unreadCount ? (
            <Badge count={unreadCount} style={styles.badge} />
          ) : (
            isUnread && <View style={[styles.badge, styles.dot]} />
          )}
        </Row>
        {caption ? (
          <Text variant="caption" color="secondary" style={styles.caption}>
            {caption}
          </Text>
        ) : null}
        {isLargeText && timestamp}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexDirection: 'row', alignItems: 'flex-start' },
  caption: { marginTop: spacing.xs },
  badge: { backgroundColor: colors.primaryFill },
  dot: { width: 10, height: 10, marginTop: 5, borderRadius: radii.pill },
}));
