import type {
  CloudIdentity,
  IdentityProvider,
} from '@/platform/identityProvider';
import { showToast } from '@/store/toast';

/** Shows the system sheet. Returns null when it grants no identity, and tells the user why. */
export async function requestIdentity(
  identityProvider: IdentityProvider,
): Promise<CloudIdentity | null> {
  const result = await identityProvider.requestIdentity();
  if (result.outcome === 'noAccount') {
    showToast({
      tone: 'warning',
      message:
        'This device has no cloud account. Sign in to one in the device’s settings, then try again.',
    });
  }
  return result.outcome === 'granted' ? result.identity : null;
}
