import {
  useNavigation,
  useRoute,
  type NavigationProp,
} from '@react-navigation/native';

/** State kept in the route param `key`, so that a link to an open screen updates it. */
export function useRouteState<Value>(
  key: string,
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const navigation =
    useNavigation<NavigationProp<Record<string, Record<string, unknown>>>>();
  const params = useRoute().params as
    Record<string, Value | undefined> | undefined;
  return [
    params?.[key] ?? defaultValue,
    (value) => navigation.setParams({ [key]: value }),
  ];
}
