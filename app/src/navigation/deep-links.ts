import { getStateFromPath } from '@react-navigation/native';
import { idSchema } from '@shiftlark/domain/common';
import { isValidDate } from '@shiftlark/domain/time';
import type { AppLink, ScreenName } from '@/services/common';

function isValidParam([key, value]: [string, unknown]): boolean {
  if (typeof value !== 'string') return false;
  if (/date$/i.test(key)) return isValidDate(value);
  return !key.endsWith('Id') || idSchema.isValidSync(value);
}

/**
 * Returns `null` if `url` matches no path of `config` or has a malformed param.
 * React Navigation caches the compiled paths by the identity of `config`.
 */
export function parseDeepLink(
  url: string,
  config: { screens: Record<string, string> },
): AppLink | null {
  const path = url.replace(/^(https?:\/\/[^/]*|[\w+.-]+:\/\/)/, '');
  try {
    const route = getStateFromPath(path, config)?.routes[0];
    if (!route || !Object.entries(route.params ?? {}).every(isValidParam))
      return null;
    return { screen: route.name as ScreenName, params: route.params };
  } catch {
    // `getStateFromPath` throws on malformed percent-encoding.
    return null;
  }
}
