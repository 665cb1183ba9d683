import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getMessaging } from 'firebase-admin/messaging';
import { getStorage } from 'firebase-admin/storage';
import { createCloudStorageFileStore } from '../adapters/cloud-storage-file-store';
import { createPlatformPushSender } from '../adapters/platform-push-sender';
import { createSmtpMailer } from '../adapters/smtp-mailer';
import type { Dependencies } from '../context';
import { readPublicSettings, readSmtpUrl } from './settings';

export function createProductionDependencies({
  managerCodeSecret,
  apnsKey,
  getCurrentTime,
}: {
  managerCodeSecret: string;
  apnsKey: string;
  getCurrentTime: Dependencies['getCurrentTime'];
}): Dependencies {
  const { consoleUrl, filesBucket, mailFromAddress, apns } =
    readPublicSettings();
  const mailer = createSmtpMailer({
    smtpUrl: readSmtpUrl(),
    fromAddress: mailFromAddress,
  });
  const app = initializeApp();
  return {
    auth: getAuth(app),
    firestore: getFirestore(app),
    mailer,
    pushSender: createPlatformPushSender({
      apns: apns && { ...apns, key: apnsKey },
      fcm: getMessaging(app),
    }),
    fileStore: createCloudStorageFileStore(getStorage(app).bucket(filesBucket)),
    config: { managerCodeSecret, consoleUrl },
    getCurrentTime,
  };
}
