import type { UserDocument } from '@shiftlark/domain/documents';
import { formatDateWithYear, toLocalDate } from '@shiftlark/domain/time';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { Button, Notice, Text } from '@/components/common';
import { useApi, useTimezone } from '@/hooks/common';
import { FileViewerSheet } from '../files/FileViewer';
import { SignSheet } from './SignSheet';

export function UnsignedFooter({
  document,
  isRead,
}: {
  document: UserDocument;
  isRead: boolean;
}) {
  const [isSigning, setIsSigning] = useState(false);
  return (
    <>
      <Text
        variant="small"
        color="secondary"
        align="center"
        accessibilityLiveRegion="polite"
      >
        {isRead ? 'You’ve reached the end' : 'Read to the end to sign'}
      </Text>
      <Button
        label="Sign"
        isDisabled={!isRead}
        onPress={() => setIsSigning(true)}
      />
      {isSigning && (
        <SignSheet document={document} onClose={() => setIsSigning(false)} />
      )}
    </>
  );
}

export function SignedFooter({
  document,
  signedAt,
}: {
  document: UserDocument;
  signedAt: string;
}) {
  const api = useApi();
  const signedDate = toLocalDate(signedAt, useTimezone());
  const [isCertificateOpen, setIsCertificateOpen] = useState(false);
  return (
    <>
      <Notice
        tone="success"
        icon={Lock}
        title={`Signed on ${formatDateWithYear(signedDate)}`}
        message={`Read-only · \u2068${document.signedName}\u2069`}
        action={{
          label: 'Certificate',
          onPress: () => setIsCertificateOpen(true),
        }}
      />
      {isCertificateOpen && (
        <FileViewerSheet
          source={{
            id: `${document.id}-certificate`,
            title: `Signing certificate – ${document.title}`,
            contentType: 'application/pdf',
            getFileUrl: () =>
              api.getSigningCertificateUrl({ documentId: document.id }),
          }}
          onClose={() => setIsCertificateOpen(false)}
        />
      )}
    </>
  );
}
