import { BottomSheet } from '@/components/common';
import type { FileSource } from '@/hooks/files/useFileContent';
import { PdfViewer, type PdfViewerProps } from './PdfViewer';
import { PhotoViewer } from './PhotoViewer';

export function FileViewer(props: PdfViewerProps) {
  const { source } = props;
  return source.contentType === 'application/pdf' ? (
    <PdfViewer key={source.id} {...props} />
  ) : (
    <PhotoViewer key={source.id} source={source} />
  );
}

export function FileViewerSheet({
  source,
  onClose,
}: {
  source: FileSource;
  onClose: () => void;
}) {
  return (
    <BottomSheet isFullHeight title={source.title} onClose={onClose}>
      <FileViewer source={source} />
    </BottomSheet>
  );
}
