import type { Org, User } from '@shiftlark/domain/org';
import {
  toLocalDate,
  type Instant,
  type LocalDate,
} from '@shiftlark/domain/time';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { FileStore } from './adapters/file-store';
import type { Mailer } from './adapters/mailer';
import type { PushSender } from './adapters/push-sender';
import { createOrgDatabase, type OrgDatabase } from './db/org-database';

export interface ServerConfig {
  /** HMAC key of manager codes. */
  managerCodeSecret: string;
  /** Public URL of the employer console, with a trailing slash. Invitations link to it. */
  consoleUrl: string;
}

/** What an entry point passes to `createFunctions`. */
export interface Dependencies {
  auth: Auth;
  firestore: Firestore;
  mailer: Mailer;
  pushSender: PushSender;
  fileStore: FileStore;
  config: ServerConfig;
  getCurrentTime: () => Instant;
}

/** One operation in one organisation. It has no access to the root database. */
export interface OrgContext {
  db: OrgDatabase;
  org: Org;
  now: Instant;
  /** The date of `now` in the organisation's time zone. */
  today: LocalDate;
  /** The caller; `null` for the scheduled function, triggers and the operator. */
  user: User | null;
  services: Omit<Dependencies, 'firestore' | 'getCurrentTime'>;
}

export interface RequestContext extends OrgContext {
  user: User;
}

export function createOrgContext(
  { firestore, getCurrentTime, ...services }: Dependencies,
  org: Org,
): OrgContext {
  const now = getCurrentTime();
  return {
    db: createOrgDatabase(firestore, org.id),
    org,
    now,
    today: toLocalDate(now, org.timezone),
    user: null,
    services,
  };
}
