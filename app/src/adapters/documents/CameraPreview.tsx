import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps } from './types';

export function CameraPreview({ ref, onStatusChange }: CameraPreviewProps) {
  const [permission] = useCameraPermissions({ request: true });
  const cameraRef = useRef<CameraView>(null);
  const isGranted = permission?.granted;

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => cameraRef.current?.takePictureAsync(),
  }));

  useEffect(() => {
    if (isGranted === false) onStatusChange('denied');
  }, [isGranted, onStatusChange]);

  return (
    isGranted && (
      <CameraView
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        onCameraReady={() => onStatusChange('ready')}
        onMountError={() => onStatusChange('unavailable')}
      />
    )
  );
}
