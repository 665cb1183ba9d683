import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useApi, useStore } from '@/hooks/common';
import { createAttachmentQueue } from '@/services/files/attachment-queue';
import { prepareFile } from '@/services/files/prepare-file';

export type Attachments = ReturnType<typeof useAttachments>;

/** The state of an `AttachmentField`. A form's submit handler awaits `completeUploads`. */
export function useAttachments({ maxCount }: { maxCount: number }) {
  const api = useApi();
  const [{ store, ...queue }] = useState(() =>
    createAttachmentQueue({ api, maxCount, prepareFile, createId: randomUUID }),
  );
  return { ...queue, ...useStore(store) };
}
