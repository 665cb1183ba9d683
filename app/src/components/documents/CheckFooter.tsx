import {
  getExpiryStatus,
  isPersonalKind,
  type UserDocument,
} from '@shiftlark/domain/documents';
import { formatDateWithYear, toLocalDate } from '@shiftlark/domain/time';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Button, Notice } from '@/components/common';
import { useAvailableScreens, useSession, useToday } from '@/hooks/common';
import { replaceScreen } from '@/services/common';
import { CheckSheet } from './CheckSheet';

/** The check status of a personal document, with the actions of its owner or their manager. */
export function CheckFooter({ document }: { document: UserDocument }) {
  const { user, org } = useSession();
  const today = useToday();
  const screens = useAvailableScreens();
  const [isChecking, setIsChecking] = useState(false);
  const { kind, title, source, expiresAt, checkedAt, checkedBy } = document;
  const isRenewalDue =
    document.userId === user.id &&
    expiresAt !== null &&
    getExpiryStatus(expiresAt, today) !== 'valid';

  return (
    <>
      {checkedAt ? (
        <Notice
          tone="success"
          title={`Checked by ${checkedBy?.name}`}
          message={formatDateWithYear(toLocalDate(checkedAt, org.timezone))}
        />
      ) : screens.has('Compliance') ? (
        <Button label="Mark as checked" onPress={() => setIsChecking(true)} />
      ) : (
        <Notice
          tone="warning"
          icon={Clock}
          title="Awaiting check"
          message="Your manager may ask to see the original."
        />
      )}
      {isRenewalDue && isPersonalKind(kind) && screens.has('AddDocument') && (
        <Button
          label="Add a new version"
          onPress={() =>
            replaceScreen('AddDocument', {
              kind,
              title: source === 'employee' ? title : undefined,
            })
          }
        />
      )}
      {isChecking && (
        <CheckSheet document={document} onClose={() => setIsChecking(false)} />
      )}
    </>
  );
}
