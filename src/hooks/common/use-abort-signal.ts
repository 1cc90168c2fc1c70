import { useEffect, useRef } from 'react';

/** Creates the signal of a screen's one transfer, which is aborted when the screen unmounts. */
export function useAbortSignal() {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    createSignal() {
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    abortTransfer: () => controllerRef.current?.abort(),
  };
}
