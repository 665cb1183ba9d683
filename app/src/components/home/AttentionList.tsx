import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ExpandableSection } from '@/components/common';
import { openLink } from '@/services/common';
import type { AttentionItem } from './attention-items';

const EMPTY_ROW = {
  title: 'You’re all caught up',
  icon: CircleCheck,
  tone: 'success',
} as const;

export function AttentionList({ items }: { items: AttentionItem[] }) {
  const rows = items.map(({ link, ...row }) => ({
    ...row,
    onPress: () => openLink(link),
  }));
  return (
    <ExpandableSection
      title="Needs your attention"
      rows={rows.length > 0 ? rows : [EMPTY_ROW]}
    />
  );
}
