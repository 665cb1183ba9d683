import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LinkableScreenParams } from '@shiftlark/domain/common';
import { createStore } from './store';

declare global {
  /** The params of every signed-in screen. Each file in `navigation/areas` merges in its own. */
  interface AppScreenParams extends LinkableScreenParams {
    ChangePassword: undefined;
  }
}

export type ScreenName = keyof AppScreenParams;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  Pick<AppScreenParams, ScreenName>,
  Name
>;

type ScreenArguments<Name extends ScreenName> =
  undefined extends AppScreenParams[Name]
    ? [name: Name, params?: AppScreenParams[Name]]
    : [name: Name, params: AppScreenParams[Name]];

/** Any `ScreenLink`, or a link to a screen that only the app knows. */
export interface AppLink {
  screen: ScreenName;
  params?: object;
}

export const TAB_NAMES = ['Home', 'Rota', 'Clock', 'Messages', 'More'] as const;

export const navigationRef = createNavigationContainerRef<ParamListBase>();

export const pendingLinkStore = createStore<AppLink | null>(null);

export function isTabName(name: string): boolean {
  return TAB_NAMES.some((tabName) => tabName === name);
}

export function navigateToLink({ screen, params }: AppLink): void {
  navigationRef.dispatch(
    isTabName(screen)
      ? CommonActions.navigate('Tabs', { screen, params }, { pop: true })
      : CommonActions.navigate(screen, params),
  );
}

export function openScreen<Name extends ScreenName>(
  ...[screen, params]: ScreenArguments<Name>
): void {
  navigateToLink({ screen, params });
}

/** Replaces the top stack screen. `name` must not be a tab. */
export function replaceScreen<Name extends ScreenName>(
  ...[name, params]: ScreenArguments<Name>
): void {
  navigationRef.dispatch(StackActions.replace(name, params));
}

export function closeScreen(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

/** Opens `link` once a user is signed in and the app is unlocked. A screen that is unavailable to the user is ignored. */
export function openLink(link: AppLink): void {
  pendingLinkStore.setState(link);
}
