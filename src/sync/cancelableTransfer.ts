import type { SyncCall } from '@/platform/syncApi';

/** Runs a transfer that aborts with call.signal or cancelSignal. Only the latter is no failure. */
export async function runCancelableTransfer<Outcome>(
  { token, signal: sessionSignal }: SyncCall,
  cancelSignal: AbortSignal,
  runTransfer: (call: SyncCall) => Promise<Outcome>,
): Promise<Outcome | 'canceled'> {
  // Hermes has no AbortSignal.any.
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  const signals = [sessionSignal, cancelSignal];
  signals.forEach(signal => signal?.addEventListener('abort', abortTransfer));
  if (signals.some(signal => signal?.aborted)) {
    abortTransfer();
  }
  try {
    return await runTransfer({ token, signal: controller.signal });
  } catch (error) {
    if (cancelSignal.aborted) {
      return 'canceled';
    }
    throw error;
  } finally {
    signals.forEach(signal =>
      signal?.removeEventListener('abort', abortTransfer),
    );
  }
}
