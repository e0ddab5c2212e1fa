import { type Context, createContext, use } from 'react';

/** A context and the hook that reads it, for values that have no sensible default. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${name} is not available here.`);
    return value;
  }
  return [context, useValue];
}
