import { createContext } from 'react';
import type { LockService } from '@/services/auth/lock-service';
import { createRequiredContext } from './required-context';

/** True while the signed-in screens are hidden behind Unlock or enrolment. */
export const IsLockedContext = createContext(false);

export const [LockServiceContext, useLockService] =
  createRequiredContext<LockService>('LockServiceContext');
