import AsyncStorage from '@react-native-async-storage/async-storage';

interface VersionedStorageOptions {
  key: string;
  version: number;
}

function parseRecord(
  json: string | null,
): { version: number; value: unknown } | null {
  try {
    return JSON.parse(json ?? 'null') as {
      version: number;
      value: unknown;
    } | null;
  } catch {
    return null;
  }
}

/** Stores `{ version, value }` as JSON in AsyncStorage. Each method rejects on an I/O error. */
export function createVersionedStorage<Value>({
  key,
  version,
}: VersionedStorageOptions) {
  return {
    /** Returns `null` if `key` is absent, or its content is not JSON or has another `version`. */
    async readValue(): Promise<Value | null> {
      const record = parseRecord(await AsyncStorage.getItem(key));
      return record?.version === version ? (record.value as Value) : null;
    },
    writeValue: (value: Value) =>
      AsyncStorage.setItem(key, JSON.stringify({ version, value })),
    removeValue: () => AsyncStorage.removeItem(key),
  };
}
