import type { AuthClient } from '@shiftlark/api';
import type { Auth } from 'firebase/auth';
import { createRequiredContext } from './create-required-context';

export const [ServicesContext, useServices] = createRequiredContext<{
  auth: Auth;
  authClient: AuthClient;
  functionsUrl: string;
}>('ServicesContext');
