import {
  getExpiryStatus,
  isAwaitingCheck,
  isAwaitingSignature,
  isPersonalKind,
  type DocumentKind,
  type UserDocument,
} from '@shiftlark/domain/documents';
import { formatDateWithYear, type LocalDate } from '@shiftlark/domain/time';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import PoundSterling from 'lucide-react-native/icons/pound-sterling';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { Tone } from '@/theme';

export const KIND_APPEARANCES: Record<
  DocumentKind,
  { icon: LucideIcon; tone: Tone }
> = {
  payslip: { icon: PoundSterling, tone: 'success' },
  contract: { icon: FilePenLine, tone: 'primary' },
  policy: { icon: BookOpen, tone: 'violet' },
  right_to_work: { icon: IdCard, tone: 'primary' },
  dbs: { icon: ShieldCheck, tone: 'violet' },
  other: { icon: FileText, tone: 'neutral' },
};

/** `isReplaced` is true if a newer document of the same kind exists. */
export function getDocumentStatus(
  document: UserDocument,
  today: LocalDate,
  isReplaced = false,
): { label: string; tone: Tone } | null {
  const expiryStatus =
    document.expiresAt && getExpiryStatus(document.expiresAt, today);
  if (document.kind === 'payslip') return null;
  if (isAwaitingSignature(document))
    return { label: 'To sign', tone: 'warning' };
  if (!isReplaced && expiryStatus === 'expired')
    return { label: 'Expired', tone: 'danger' };
  if (isAwaitingCheck(document))
    return { label: 'Awaiting check', tone: 'warning' };
  if (isReplaced && expiryStatus && expiryStatus !== 'valid')
    return { label: 'Replaced', tone: 'neutral' };
  if (expiryStatus === 'expiring')
    return { label: 'Expiring soon', tone: 'warning' };
  if (document.signedAt) return { label: 'Signed', tone: 'success' };
  return document.checkedAt ? { label: 'Checked', tone: 'success' } : null;
}

export function formatDocumentDate(
  { kind, issuedAt, expiresAt }: UserDocument,
  today: LocalDate,
): string {
  if (expiresAt)
    return `${expiresAt < today ? 'Expired' : 'Expires'} ${formatDateWithYear(expiresAt)}`;
  if (kind === 'payslip') return `Pay date ${formatDateWithYear(issuedAt)}`;
  return `${isPersonalKind(kind) ? 'Added' : 'Issued'} ${formatDateWithYear(issuedAt)}`;
}
