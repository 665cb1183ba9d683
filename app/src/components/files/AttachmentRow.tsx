import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  ProgressBar,
  Text,
} from '@/components/common';
import type { Attachment } from '@/services/files/attachment-queue';
import { spacing } from '@/theme';

const PREVIEW_SIZE = 52;

const STATUS_STYLES = {
  preparing: { label: 'Preparing…', color: 'secondary' },
  uploaded: { label: 'Uploaded', color: 'success' },
  failed: { label: 'Not uploaded', color: 'danger' },
} as const;

interface AttachmentRowProps {
  attachment: Attachment;
  title: string;
  onRetry: () => void;
  onRemove: () => void;
}

export function AttachmentRow({
  attachment: { file, status, uploadedFraction },
  title,
  onRetry,
  onRemove,
}: AttachmentRowProps) {
  return (
    <Card gap={spacing.xs} style={styles.row}>
      {file?.previewUri ? (
        <Image
          source={file.previewUri}
          accessibilityLabel={`Preview of ${title}`}
          cachePolicy="none"
          style={styles.preview}
        />
      ) : (
        <IconTile
          icon={FileText}
          tone={file ? 'primary' : 'neutral'}
          size={PREVIEW_SIZE}
        />
      )}
      <Column gap={spacing.xs} fill style={styles.text}>
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </Text>
        {status === 'uploading' ? (
          <ProgressBar
            label={`Uploading ${title}`}
            fraction={uploadedFraction}
          />
        ) : (
          <Text variant="caption" color={STATUS_STYLES[status].color}>
            {STATUS_STYLES[status].label}
          </Text>
        )}
      </Column>
      {status === 'failed' && (
        <Button label="Retry" variant="text" size="small" onPress={onRetry} />
      )}
      <IconButton
        icon={X}
        label={`Remove ${title}`}
        color="secondary"
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: spacing.sm,
  },
  text: { marginLeft: spacing.sm },
});
