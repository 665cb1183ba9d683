import type { UserDocument } from '@shiftlark/domain/documents';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {
  Card,
  Column,
  Icon,
  IconTile,
  Row,
  StatusPill,
  Text,
} from '@/components/common';
import { useToday } from '@/hooks/common';
import { useOpenDocument } from '@/hooks/documents/useDocuments';
import { spacing } from '@/theme';
import {
  formatDocumentDate,
  getDocumentStatus,
  KIND_APPEARANCES,
} from './document-appearance';

interface DocumentCardProps {
  document: UserDocument;
  isReplaced: boolean;
  canOpen?: boolean;
}

export function DocumentCard({
  document,
  isReplaced,
  canOpen = true,
}: DocumentCardProps) {
  const today = useToday();
  const openDocument = useOpenDocument();
  const status = getDocumentStatus(document, today, isReplaced);
  return (
    <Card
      tone={status?.tone}
      onPress={canOpen ? () => openDocument(document) : undefined}
    >
      <Row gap={spacing.md}>
        <IconTile {...KIND_APPEARANCES[document.kind]} />
        <Column gap={2} fill>
          <Text variant="heading">{document.title}</Text>
          <Row justify="space-between" gap={spacing.xs} wrap>
            <Text variant="small" color="secondary">
              {formatDocumentDate(document, today)}
            </Text>
            {status && <StatusPill {...status} />}
          </Row>
        </Column>
        {canOpen && !status && <Icon icon={ChevronRight} size={18} />}
      </Row>
    </Card>
  );
}
