import type { StoredFile } from '@shiftlark/domain/files';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile, Row, Touchable } from '@/components/common';
import { useFileContent, type FileSource } from '@/hooks/files/useFileContent';
import { radii } from '@/theme';
import { DownloadedImage } from './DownloadedImage';
import { FileViewerSheet } from './FileViewer';

const THUMBNAIL_SIZE = 88;

function PhotoThumbnail({ source }: { source: FileSource }) {
  const { data: base64 } = useFileContent(source);
  return (
    <>
      <IconTile icon={ImageIcon} tone="neutral" size={THUMBNAIL_SIZE} />
      {base64 && (
        <DownloadedImage
          base64={base64}
          contentType={source.contentType}
          alt={source.title}
          contentFit="cover"
        />
      )}
    </>
  );
}

interface FileThumbnailsProps {
  files: StoredFile[];
  /** Followed by a number if there are several files. */
  title: string;
  getFileUrl: (file: StoredFile) => Promise<{ fileUrl: string }>;
}

/** A thumbnail per file, which opens the viewer. */
export function FileThumbnails({
  files,
  title,
  getFileUrl,
}: FileThumbnailsProps) {
  const [openSource, setOpenSource] = useState<FileSource | null>(null);
  const sources = files.map((file, index) => ({
    ...file,
    title: files.length > 1 ? `${title} ${index + 1}` : title,
    getFileUrl: () => getFileUrl(file),
  }));
  return (
    <Row wrap>
      {sources.map((source) => (
        <Touchable
          key={source.id}
          aria-label={`Open ${source.title}`}
          onPress={() => setOpenSource(source)}
          style={styles.thumbnail}
        >
          {source.contentType === 'application/pdf' ? (
            <IconTile icon={FileText} size={THUMBNAIL_SIZE} />
          ) : (
            <PhotoThumbnail source={source} />
          )}
        </Touchable>
      ))}
      {openSource && (
        <FileViewerSheet
          source={openSource}
          onClose={() => setOpenSource(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', borderRadius: radii.control },
});
