import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import type { AuthAdapters } from './auth/types';
import type { ClockAdapters } from './clock/types';
import type { CommonAdapters } from './common/types';
import type { DocumentsAdapters } from './documents/types';
import type { NotificationsAdapters } from './notifications/types';

export type Adapters = AuthAdapters &
  ClockAdapters &
  CommonAdapters &
  DocumentsAdapters &
  NotificationsAdapters;

/** Everything that an entry point passes to `<App>`. */
export interface AppDependencies {
  auth: Auth;
  firestore: Firestore;
  /** Base URL of the Cloud Functions, without a function name. */
  functionsUrl: string;
  /** URL of the employer console. */
  consoleUrl: string;
  adapters: Adapters;
}
