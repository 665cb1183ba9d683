import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** A uuid that is constant while the component is mounted, so that a retried create makes one record. */
export function useUuid(): string {
  return useState(() => randomUUID())[0];
}
