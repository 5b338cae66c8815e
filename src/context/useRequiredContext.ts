import {type Context, useContext} from 'react';

export function useRequiredContext<T>(
  context: Context<T | null>,
  providerName: string,
): T {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`Context value is null: no ancestor is ${providerName}`);
  }
  return value;
}
