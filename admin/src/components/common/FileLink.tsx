import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { showError } from '../../hooks/common/useAction';

interface FileLinkProps {
  getFileUrl: () => Promise<{ fileUrl: string }>;
  children: ReactNode;
}

/** Opens a file in a new tab. Its URL is requested on each click, because it expires. */
export function FileLink({ getFileUrl, children }: FileLinkProps) {
  async function openFile(): Promise<void> {
    // Pop-up blockers allow window.open only before the first await.
    const tab = window.open();
    try {
      const { fileUrl } = await getFileUrl();
      tab?.location.replace(fileUrl);
    } catch (error) {
      tab?.close();
      showError(error);
    }
  }
  return (
    <Anchor
      component="button"
      type="button"
      size="sm"
      fw={500}
      ta="left"
      style={{ overflowWrap: 'anywhere' }}
      onClick={() => void openFile()}
    >
      {children}
    </Anchor>
  );
}
