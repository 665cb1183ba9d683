import type {
  DocumentCategory,
  UserDocument,
} from '@shiftlark/domain/documents';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi, useApiMutation, usePagedQuery } from '@/hooks/common';
import { openScreen } from '@/services/common';

export const DOCUMENT_AREAS = ['documents', 'compliance'] as const;

function getDocumentKey(documentId: string) {
  return ['documents', 'detail', documentId];
}

export function useDocuments(category: DocumentCategory) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['documents', 'list', category],
    fetchPage: (cursor) => api.listDocuments({ category, cursor }),
  });
}

export function useDocument(documentId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getDocumentKey(documentId),
    queryFn: () => api.getDocument({ documentId }),
    staleTime: 0,
  });
}

export function useCacheDocument() {
  const queryClient = useQueryClient();
  return (document: UserDocument) =>
    queryClient.setQueryData(getDocumentKey(document.id), document);
}

/** Opens a listed document from the cache, so that its download starts without waiting for `getDocument`. */
export function useOpenDocument() {
  const cacheDocument = useCacheDocument();
  return (document: UserDocument) => {
    cacheDocument(document);
    openScreen('Document', { documentId: document.id });
  };
}

export function useAddDocument() {
  return useApiMutation({
    mutationFn: useApi().addDocument,
    areas: DOCUMENT_AREAS,
    successText: 'Document added',
  });
}

export function useDeleteDocument() {
  return useApiMutation({
    mutationFn: useApi().deleteDocument,
    areas: DOCUMENT_AREAS,
    successText: 'Document deleted',
  });
}

export function useSignDocument() {
  return useApiMutation({
    mutationFn: useApi().signDocument,
    areas: DOCUMENT_AREAS,
    successText: 'Document signed',
    onSuccess: useCacheDocument(),
  });
}
