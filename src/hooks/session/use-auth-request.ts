import { useEffect, useEffectEvent, useState } from 'react';

interface RequestState {
  status: 'idle' | 'pending' | 'success' | 'error';
  error?: unknown;
}

/** Tracks a request where no user may be signed in, and so `useMutation` has no query client. */
export function useAuthRequest(
  sendRequest: () => Promise<unknown>,
  { startsOnMount = false } = {},
) {
  const [state, setState] = useState<RequestState>({ status: startsOnMount ? 'pending' : 'idle' });
  const sendCurrentRequest = useEffectEvent(sendRequest);

  useEffect(() => {
    if (state.status !== 'pending') return;
    sendCurrentRequest().then(
      () => setState({ status: 'success' }),
      (error: unknown) => setState({ status: 'error', error }),
    );
  }, [state.status]);

  return { ...state, startRequest: () => setState({ status: 'pending' }) };
}
