import CircleCheck from 'lucide-react-native/icons/circle-check';
import { openLink } from '@/services/common';
import { ListGroup, ListRow, Section } from '../common';
import type { AttentionItem } from './attention-items';

export function AttentionList({ items }: { items: AttentionItem[] }) {
  return (
    <Section title="Needs your attention">
      <ListGroup>
        {items.map(({ link, ...rowProps }, index) => (
          <ListRow key={index} {...rowProps} onPress={() => openLink(link)} />
        ))}
        {items.length === 0 && (
          <ListRow
            title="You’re all caught up"
            icon={CircleCheck}
            tone="success"
          />
        )}
      </ListGroup>
    </Section>
  );
}
