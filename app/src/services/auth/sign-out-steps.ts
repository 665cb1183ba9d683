import type { Adapters } from '@/adapters/types';
import { applyTimeout } from '../common/timeout';
import type { ActiveSession } from './stored-session';

const CLEANUP_TIMEOUT_MS = 5000;

export interface SignOutContext extends ActiveSession {
  adapters: Adapters;
}

/** Both functions also run on a forced sign-out, where `api` calls can fail. */
export interface SignOutStep {
  /** Runs before the user confirms. A returned text is shown in the confirmation, or on the sign-in screen if forced. */
  prepareSignOut?: (context: SignOutContext) => Promise<string | null>;
  /** Runs after the signed-in screens unmount and before the token is discarded. Errors are ignored. */
  cleanUpSession?: (context: SignOutContext) => Promise<unknown>;
}

export async function collectSignOutWarnings(
  steps: SignOutStep[],
  context: SignOutContext,
): Promise<string[]> {
  const results = await Promise.allSettled(
    steps.map(async (step) => step.prepareSignOut?.(context)),
  );
  return results.flatMap((result) =>
    result.status === 'fulfilled' && result.value ? [result.value] : [],
  );
}

export async function runSessionCleanup(
  steps: SignOutStep[],
  context: SignOutContext,
): Promise<void> {
  const runStep = async (step: SignOutStep) => step.cleanUpSession?.(context);
  await Promise.allSettled(
    steps.map((step) => applyTimeout(runStep(step), CLEANUP_TIMEOUT_MS)),
  );
}
