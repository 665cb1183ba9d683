import AsyncStorage from '@react-native-async-storage/async-storage';

interface VersionedStorageOptions<Value> {
  key: string;
  version: number;
  /** Converts a value of another version. Without it, such a value reads as `null`. */
  migrateValue?: (value: unknown, storedVersion: number) => Value | null;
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
  migrateValue,
}: VersionedStorageOptions<Value>) {
  return {
    /** Returns `null` if `key` is absent or its content is not JSON. */
    async readValue(): Promise<Value | null> {
      const record = parseRecord(await AsyncStorage.getItem(key));
      if (!record) return null;
      return record.version === version
        ? (record.value as Value)
        : (migrateValue?.(record.value, record.version) ?? null);
    },
    writeValue: (value: Value) =>
      AsyncStorage.setItem(key, JSON.stringify({ version, value })),
    removeValue: () => AsyncStorage.removeItem(key),
  };
}
