import { createContext, useContext } from 'react';

export function createRequiredContext<Value>(name: string) {
  const context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`${name} has no provider`);
    return value;
  }
  return [context, useValue] as const;
}
