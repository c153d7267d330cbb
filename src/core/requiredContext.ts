import { createContext, useContext } from 'react';

/** A provider, and a hook whose callers need not check for a missing value. */
export function requiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`${name} is used outside its provider`);
    return value;
  }

  return [Context.Provider, useValue] as const;
}
