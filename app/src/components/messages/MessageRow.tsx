import type { Message } from '@shiftlark/domain/messages';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { Button, Column, Icon, Row, Text } from '@/components/common';
import { useSession, useTimestampFormat } from '@/hooks/common';
import { useSendMessage } from '@/hooks/messages/useOutbox';
import { requestConfirmation } from '@/services/common';
import {
  removeOutboxEntry,
  type OutboxEntry,
} from '@/services/messages/outbox';
import { spacing } from '@/theme';
import { MessageBubble } from './MessageBubble';

const DELIVERY_DISPLAYS = {
  sending: { label: 'Sending', icon: Clock },
  failed: { label: 'Not sent', icon: CircleAlert },
  sent: { label: 'Sent', icon: Check },
  read: { label: 'Read', icon: CheckCheck },
};

function getDeliveryStatus(message: Message | OutboxEntry) {
  if ('status' in message) return message.status;
  return message.readAt ? 'read' : 'sent';
}

async function confirmDeletion(messageId: string) {
  const confirmation = await requestConfirmation({
    title: 'Delete this message?',
    message: 'It hasn’t been sent.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (confirmation) removeOutboxEntry(messageId);
}

interface MessageRowProps {
  message: Message | OutboxEntry;
  peerName: string;
  isLatest: boolean;
}

export function MessageRow({ message, peerName, isLatest }: MessageRowProps) {
  const isOwn = message.senderId === useSession().user.id;
  const sendMessage = useSendMessage();
  const { formatTime, formatDayOrTime } = useTimestampFormat();
  const status = getDeliveryStatus(message);
  const { label, icon } = DELIVERY_DISPLAYS[status];
  const timeText = formatTime(message.sentAt);
  const readAt = 'readAt' in message && message.readAt;

  return (
    <Column gap={spacing.xs}>
      <MessageBubble isOwn={isOwn} text={message.body}>
        <Row
          accessible
          role="img"
          aria-label={`${isOwn ? label : `From ${peerName}`}, ${timeText}`}
          gap={spacing.xs}
          justify="flex-end"
        >
          <Text
            variant="caption"
            weight="regular"
            color={isOwn ? 'onFill' : 'secondary'}
            isTabular
          >
            {timeText}
          </Text>
          {isOwn && <Icon icon={icon} color="onFill" size={14} />}
        </Row>
      </MessageBubble>
      {status === 'failed' ? (
        <Row justify="flex-end" gap={spacing.xs} wrap>
          <Text variant="label" color="danger" role="alert">
            {label}
          </Text>
          <Button
            variant="text"
            size="small"
            label="Delete"
            onPress={() => confirmDeletion(message.id)}
          />
          <Button
            variant="tonal"
            size="small"
            label="Send again"
            onPress={() => sendMessage(message)}
          />
        </Row>
      ) : (
        isOwn &&
        isLatest && (
          <Text variant="caption" color="secondary" align="right">
            {readAt ? `${label} · ${formatDayOrTime(readAt)}` : label}
          </Text>
        )
      )}
    </Column>
  );
}
