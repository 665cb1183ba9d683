import type { AdminSession } from '../services/auth/load-auth-state';
import { createRequiredContext } from './create-required-context';

export const [SessionContext, useSession] =
  createRequiredContext<AdminSession>('SessionContext');
