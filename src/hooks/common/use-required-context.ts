import { type Context, use } from 'react';

export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${name} has no provider above this component`);
  return value;
}
