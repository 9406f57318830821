import { useState } from 'react';
import { describeRequestFailure, type RequestFailure } from '@/services/api/describeRequestFailure';

interface RequestState {
  isPending: boolean;
  /** Describes the rejection of the last request, until the next one starts. */
  failure: RequestFailure | undefined;
  /** Never rejects. It does nothing while an earlier request is pending. */
  runRequest: (sendRequest: () => Promise<void>) => Promise<void>;
}

/** Tracks a server call that the user has to wait for. */
export function useRequest(): RequestState {
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<RequestFailure>();

  async function runRequest(sendRequest: () => Promise<void>): Promise<void> {
    if (isPending) return;
    setFailure(undefined);
    setIsPending(true);
    await sendRequest().catch((error: unknown) => setFailure(describeRequestFailure(error)));
    setIsPending(false);
  }

  return { isPending, failure, runRequest };
}
