import { READ_URL_LIFETIME_MIN } from '@shiftlark/domain/files';
import { addMinutes } from '@shiftlark/domain/time';
import type { OrgContext } from '../context';

export function getFilePath({ org }: OrgContext, fileId: string): string {
  return `orgs/${org.id}/files/${fileId}`;
}

/** Issues a short-lived read URL. The caller must have checked access to the record that contains `file`. */
export function createFileUrl(
  context: OrgContext,
  file: { id: string },
): Promise<string> {
  return context.services.fileStore.createReadUrl(
    getFilePath(context, file.id),
    addMinutes(context.now, READ_URL_LIFETIME_MIN),
  );
}
