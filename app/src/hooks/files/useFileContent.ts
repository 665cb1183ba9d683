import { createFileName, type FileContentType } from '@shiftlark/domain/files';
import { useQuery } from '@tanstack/react-query';
import { useAdapters } from '@/hooks/common';
import { showError } from '@/services/common';
import { downloadFile } from '@/services/files/read-file';

export interface FileSource {
  id: string;
  title: string;
  contentType: FileContentType;
  getFileUrl: () => Promise<{ fileUrl: string }>;
}

/** The content of `source` as Base64, in memory only. Files are immutable, so the key is outside every area. */
export function useFileContent({ id, getFileUrl }: FileSource) {
  return useQuery({
    queryKey: ['files', id],
    queryFn: async () => downloadFile((await getFileUrl()).fileUrl),
    staleTime: Infinity,
    refetchOnReconnect: true,
    gcTime: 60_000,
  });
}

export function useShareFile(source: FileSource) {
  const { fileSharer } = useAdapters();
  const { data: content } = useFileContent(source);
  const { title, contentType } = source;
  return {
    canShare: content !== undefined,
    shareFile: () =>
      content &&
      fileSharer
        .shareFile({
          fileName: createFileName(title, contentType),
          contentType,
          content,
          encoding: 'base64',
        })
        .catch(showError),
  };
}
