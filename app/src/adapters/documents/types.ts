import type { ComponentType, Ref } from 'react';

export interface PickedFile {
  /** A local URI that `fetch` can read. */
  uri: string;
  name?: string | null;
  byteCount?: number;
}

/** A pick resolves to an empty array if the user cancels. */
export interface MediaPicker {
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  pickFiles(maxCount: number): Promise<PickedFile[]>;
  /** Opens the system page where the user grants camera access. */
  openSettings(): Promise<void>;
}

export interface SharedFile {
  /** Must not contain a path separator. */
  fileName: string;
  contentType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface FileSharer {
  /** Opens the system share sheet, which can also save the file. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes every shared, picked and captured file from the app's cache. */
  deleteCachedFiles(): Promise<void>;
}

export type CameraStatus = 'starting' | 'ready' | 'denied' | 'unavailable';

export interface CameraHandle {
  capturePhoto(): Promise<PickedFile | undefined>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  /** Must have a stable identity. */
  onStatusChange: (status: CameraStatus) => void;
}

export interface DocumentsAdapters {
  mediaPicker: MediaPicker;
  fileSharer: FileSharer;
  /** Requests the permission and fills its parent with the rear camera's image. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}
