import { useEffect, useState } from 'react';

export type AsyncResult<Value> =
  | { readonly status: 'pending' }
  | { readonly status: 'rejected'; readonly retry: () => void }
  | { readonly status: 'fulfilled'; readonly value: Value };

const PENDING = { status: 'pending' } as const;

/** Runs `load` on mount and whenever its identity changes. */
export function useAsyncResult<Value>(load: () => Promise<Value>): AsyncResult<Value> {
  const [settled, setSettled] = useState<{ load: typeof load; result: AsyncResult<Value> }>();
  const result = settled?.load === load ? settled.result : PENDING;

  useEffect(() => {
    if (result !== PENDING) return undefined;
    let isCurrent = true;
    const storeResult = (outcome: AsyncResult<Value>) => {
      if (isCurrent) setSettled({ load, result: outcome });
    };
    load().then(
      (value) => storeResult({ status: 'fulfilled', value }),
      () => storeResult({ status: 'rejected', retry: () => setSettled(undefined) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, result]);

  return result;
}
