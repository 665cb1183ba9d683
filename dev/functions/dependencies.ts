import { randomUUID } from 'node:crypto';
import { createSmtpMailer } from '@shiftlark/functions/adapters/smtp-mailer';
import type { Dependencies } from '@shiftlark/functions/context';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createDiskFileStore } from '../disk-file-store';
import { CONSOLE_PATH, DEV_PROJECT_ID } from '../gateway-contract';
import { createFakePushSender } from '../push-fake';
import { LOOPBACK_HOST, type Profile } from '../runner/profile';

/** Requires the environment that `applyProfileEnvironment` sets. */
export function createDevDependencies(profile: Profile): Dependencies {
  const app = initializeApp({ projectId: DEV_PROJECT_ID }, randomUUID());
  return {
    auth: getAuth(app),
    firestore: getFirestore(app),
    mailer: createSmtpMailer({
      smtpUrl: `smtp://${LOOPBACK_HOST}:${profile.ports.smtp}`,
      fromAddress: 'no-reply@shiftlark.example',
    }),
    pushSender: createFakePushSender(profile),
    fileStore: createDiskFileStore(profile),
    config: {
      managerCodeSecret: 'local-manager-code-secret',
      consoleUrl: profile.gatewayUrl + CONSOLE_PATH,
    },
    getCurrentTime: () => new Date().toISOString(),
  };
}
