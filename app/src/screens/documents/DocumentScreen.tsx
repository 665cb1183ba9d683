import {
  canDeleteDocument,
  isAwaitingSignature,
  isPersonalKind,
  type UserDocument,
} from '@shiftlark/domain/documents';
import { hasEmploymentEnded } from '@shiftlark/domain/org';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import {
  EmptyState,
  IconButton,
  isAccessError,
  QueryFallbackScreen,
  Screen,
} from '@/components/common';
import { CheckFooter } from '@/components/documents/CheckFooter';
import {
  formatDocumentDate,
  KIND_APPEARANCES,
} from '@/components/documents/document-appearance';
import {
  SignedFooter,
  UnsignedFooter,
} from '@/components/documents/SignatureFooter';
import { FileViewer } from '@/components/files/FileViewer';
import { useApi, useSession, useToday } from '@/hooks/common';
import { useDeleteDocument, useDocument } from '@/hooks/documents/useDocuments';
import {
  closeScreen,
  requestConfirmation,
  type ScreenProps,
} from '@/services/common';

function DeleteButton({ document }: { document: UserDocument }) {
  const deleteDocument = useDeleteDocument();
  async function confirmDeletion() {
    const confirmation = await requestConfirmation({
      title: 'Delete this document?',
      message: `“${document.title}” will be removed for good.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (confirmation)
      deleteDocument.mutate(
        { documentId: document.id },
        { onSuccess: closeScreen },
      );
  }
  return (
    <IconButton
      icon={Trash}
      label="Delete document"
      color="danger"
      isDisabled={deleteDocument.isPending}
      onPress={confirmDeletion}
    />
  );
}

function LoadedDocument({ document }: { document: UserDocument }) {
  const api = useApi();
  const { user } = useSession();
  const today = useToday();
  const [isRead, setIsRead] = useState(false);
  const { id: documentId, kind, title, file, signedAt } = document;

  function renderFooter() {
    if (signedAt)
      return <SignedFooter document={document} signedAt={signedAt} />;
    if (isPersonalKind(kind)) return <CheckFooter document={document} />;
    const canSign =
      isAwaitingSignature(document) &&
      document.userId === user.id &&
      !hasEmploymentEnded(user, today);
    return canSign && <UnsignedFooter document={document} isRead={isRead} />;
  }

  return (
    <Screen
      title={title}
      subtitle={formatDocumentDate(document, today)}
      actions={
        canDeleteDocument(document, user.id, today) &&
        !hasEmploymentEnded(user, today) && <DeleteButton document={document} />
      }
      footer={renderFooter()}
    >
      {file ? (
        <FileViewer
          source={{
            ...file,
            title,
            getFileUrl: () => api.getDocumentFileUrl({ documentId }),
          }}
          onReadChange={setIsRead}
        />
      ) : (
        <EmptyState
          {...KIND_APPEARANCES[kind]}
          title="No copy attached"
          message="This check was recorded without a file."
        />
      )}
    </Screen>
  );
}

export function DocumentScreen({ route }: ScreenProps<'Document'>) {
  const query = useDocument(route.params.documentId);
  // The key resets the read state when a link replaces the document of an open screen.
  if (query.data && !isAccessError(query.error))
    return <LoadedDocument key={query.data.id} document={query.data} />;
  return <QueryFallbackScreen title="Document" query={query} />;
}
