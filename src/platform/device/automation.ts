import type {
  EntityIndex,
  IncomingRequest,
  IncomingRequests,
} from '../automation';
import NativeEntityIndex from './specs/NativeEntityIndexIOS';
import NativeIncomingRequests from './specs/NativeIncomingRequests';

export const incomingRequests: IncomingRequests = {
  dequeueRequests: () =>
    NativeIncomingRequests.dequeueRequests() as Promise<IncomingRequest[]>,

  subscribe(listener) {
    const subscription = NativeIncomingRequests.onRequestQueued(listener);
    return () => subscription.remove();
  },

  persistAccess: bookmark => NativeIncomingRequests.persistAccess(bookmark),
};

/** Returns null on Android, whose shortcuts pass names and need no index. */
export function createEntityIndex(): EntityIndex | null {
  const nativeIndex = NativeEntityIndex;
  return nativeIndex
    ? {
        publishEntities: entities =>
          nativeIndex.publishEntities(JSON.stringify(entities)),
      }
    : null;
}
