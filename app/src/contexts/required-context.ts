import { createContext, use } from 'react';

/** Returns a context without a default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(contextName: string) {
  const Context = createContext<Value | null>(null);
  function useRequiredValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${contextName} has no provider`);
    return value;
  }
  return [Context, useRequiredValue] as const;
}
