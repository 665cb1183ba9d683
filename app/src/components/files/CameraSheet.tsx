import Camera from 'lucide-react-native/icons/camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  CameraHandle,
  CameraStatus,
  PickedFile,
} from '@/adapters/documents/types';
import { BottomSheet, Button, EmptyState } from '@/components/common';
import { useAdapters } from '@/hooks/common';
import { showError } from '@/services/common';
import { radii, spacing } from '@/theme';

interface CameraSheetProps {
  onCapture: (photo: PickedFile) => void;
  onClose: () => void;
}

export function CameraSheet({ onCapture, onClose }: CameraSheetProps) {
  const { CameraPreview, mediaPicker } = useAdapters();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus | 'capturing'>('starting');

  async function capturePhoto() {
    setStatus('capturing');
    const photo = await cameraRef.current
      ?.capturePhoto()
      .catch(() => undefined);
    if (!photo) return setStatus('unavailable');
    onCapture({ uri: photo.uri });
    onClose();
  }

  function openSettings() {
    onClose();
    return mediaPicker.openSettings().catch(showError);
  }

  if (status === 'denied' || status === 'unavailable') {
    const isDenied = status === 'denied';
    return (
      <BottomSheet title="Take photo" onClose={onClose}>
        <EmptyState
          icon={Camera}
          tone="neutral"
          title={
            isDenied ? 'Camera access is off' : 'The camera isn’t available'
          }
          message={`${isDenied ? 'Allow it in Settings' : 'Try again'}, or choose a photo you’ve already taken.`}
          action={
            isDenied
              ? { label: 'Open Settings', onPress: openSettings }
              : undefined
          }
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      isFullHeight
      title="Take photo"
      onClose={onClose}
      footer={
        <Button
          label="Capture"
          icon={Camera}
          size="large"
          isDisabled={status === 'starting'}
          isLoading={status === 'capturing'}
          onPress={capturePhoto}
        />
      }
    >
      <View style={styles.preview}>
        <CameraPreview ref={cameraRef} onStatusChange={setStatus} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    overflow: 'hidden',
    margin: spacing.screen,
    marginTop: 0,
    borderRadius: radii.group,
  },
});
