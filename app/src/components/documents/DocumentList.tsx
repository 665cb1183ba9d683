import { groupBy, sortBy } from '@shiftlark/domain/common';
import {
  formatTaxYear,
  isAwaitingSignature,
  selectCurrentDocuments,
  DOCUMENT_KIND_LABELS,
  KINDS_BY_CATEGORY,
  type DocumentCategory,
  type UserDocument,
} from '@shiftlark/domain/documents';
import { QueryList, Section, type EmptyStateProps } from '@/components/common';
import { useDocuments } from '@/hooks/documents/useDocuments';
import { KIND_APPEARANCES } from './document-appearance';
import { DocumentCard } from './DocumentCard';

const EMPTY_STATES: Record<DocumentCategory, EmptyStateProps> = {
  payslips: {
    ...KIND_APPEARANCES.payslip,
    title: 'No payslips yet',
    message: 'We’ll let you know when your employer sends one.',
  },
  contracts: {
    ...KIND_APPEARANCES.contract,
    title: 'No contracts or policies yet',
    message: 'Anything your employer asks you to read or sign will be here.',
  },
  mine: {
    ...KIND_APPEARANCES.right_to_work,
    title: 'No documents yet',
    message:
      'Keep your right-to-work proof, DBS certificate and training certificates here.',
  },
};

const SECTION_TITLES = {
  ...DOCUMENT_KIND_LABELS,
  contract: 'Contracts',
  policy: 'Policies',
};

function getSectionTitle(document: UserDocument): string {
  if (document.kind === 'payslip')
    return `Tax year ${formatTaxYear(document.issuedAt)}`;
  return isAwaitingSignature(document)
    ? 'Needs your signature'
    : SECTION_TITLES[document.kind];
}

export function DocumentList({ category }: { category: DocumentCategory }) {
  const query = useDocuments(category);
  const documents = sortBy(query.data ?? [], (document) =>
    isAwaitingSignature(document)
      ? -1
      : KINDS_BY_CATEGORY[category].indexOf(document.kind),
  );
  const currentDocuments = new Set(selectCurrentDocuments(documents));
  return (
    <QueryList
      query={query}
      items={[...groupBy(documents, getSectionTitle)].flat(2)}
      empty={EMPTY_STATES[category]}
      getKey={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      initialRowCount={9}
      renderItem={(item) =>
        typeof item === 'string' ? (
          <Section title={item} />
        ) : (
          <DocumentCard
            document={item}
            isReplaced={!currentDocuments.has(item)}
          />
        )
      }
    />
  );
}
