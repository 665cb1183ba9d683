import { ApiError, getErrorText } from '@shiftlark/api';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import type { PickedFile } from '@/adapters/documents/types';
import { FieldFrame, Icon, Row, Text, Touchable } from '@/components/common';
import { useAdapters } from '@/hooks/common';
import type { Attachments } from '@/hooks/files/useAttachments';
import { createThemedStyles, radii, spacing } from '@/theme';
import { AttachmentRow } from './AttachmentRow';
import { CameraSheet } from './CameraSheet';

interface AttachmentFieldProps {
  attachments: Attachments;
  label: string;
  /** `any` also offers the file picker, for PDFs. */
  format?: 'any' | 'photo';
  hint?: string;
  isOptional?: boolean;
  /** Shown unless a file has an error of its own. */
  errorText?: string;
}

export function AttachmentField({
  attachments,
  format = 'any',
  errorText,
  ...frameProps
}: AttachmentFieldProps) {
  const styles = useStyles();
  const { mediaPicker } = useAdapters();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { items, error, maxCount, addFiles } = attachments;
  const freeCount = maxCount - items.length;

  function addPickedFiles(selection: Promise<PickedFile[]>) {
    selection.then(addFiles, (cause: unknown) =>
      attachments.reportError(new ApiError('file_unreadable', String(cause))),
    );
  }

  const sources = [
    { label: 'Take photo', icon: Camera, onPress: () => setIsCameraOpen(true) },
    {
      label: 'Choose photo',
      icon: ImageIcon,
      onPress: () => addPickedFiles(mediaPicker.pickPhotos(freeCount)),
    },
    ...(format === 'any'
      ? [
          {
            label: 'Choose file',
            icon: FileText,
            onPress: () => addPickedFiles(mediaPicker.pickFiles(freeCount)),
          },
        ]
      : []),
  ];

  return (
    <FieldFrame
      {...frameProps}
      errorText={error ? getErrorText(error) : errorText}
    >
      {items.map((item, index) => (
        <AttachmentRow
          key={item.id}
          attachment={item}
          title={item.name ?? (maxCount > 1 ? `Photo ${index + 1}` : 'Photo')}
          onRetry={attachments.retryUploads}
          onRemove={() => attachments.removeItem(item.id)}
        />
      ))}
      {freeCount > 0 && (
        <Row align="stretch">
          {sources.map(({ label, icon, onPress }) => (
            <Touchable key={label} onPress={onPress} style={styles.source}>
              <Icon icon={icon} color="primary" size={22} />
              <Text
                variant="caption"
                weight="semibold"
                color="primary"
                align="center"
              >
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      )}
      {isCameraOpen && (
        <CameraSheet
          onCapture={(photo) => addFiles([photo])}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  source: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.card,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: tones.primary.tint,
  },
}));
