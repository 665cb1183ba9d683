import type { FeatureName, RequiredRole } from '@shiftlark/domain/org';
import type { ComponentType } from 'react';
import type { AppDependencies } from '@/adapters/types';
import type { ScreenEntryPoints } from '@/contexts/available-screens';
import type { SignOutStep } from '@/services/auth/sign-out-steps';
import type { ScreenName, ScreenProps } from '@/services/common';

export interface ScreenAccess {
  role?: RequiredRole;
  /** The screen is available if any of these features is enabled. */
  features?: FeatureName[];
  /** Keeps the screen available after the user's leaving date. */
  allowsLeaver?: boolean;
}

export interface ScreenDefinition<Props>
  extends ScreenAccess, ScreenEntryPoints {
  component: ComponentType<Props>;
  /** The deep-link path after `shiftlark://`, such as `shifts/:shiftId`. */
  path?: string;
}

export interface AreaDefinition extends SignOutStep {
  screens: { [Name in ScreenName]?: ScreenDefinition<ScreenProps<Name>> };
  /** Runs while a current employee is signed in, also while the app is locked. */
  useSignedInEffects?: () => void;
  /** Also runs `useSignedInEffects` after the user's leaving date. */
  allowsLeaver?: boolean;
  /** Called once at bundle load, also when the system starts the app without a UI. */
  defineBackgroundTasks?: (dependencies: AppDependencies) => void;
}
