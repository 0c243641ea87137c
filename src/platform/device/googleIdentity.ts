import type { IdentityProvider } from '../identityProvider';
import { getRejectionCode } from './rejections';
import NativeGoogleIdentity from './specs/NativeGoogleIdentityAndroid';

/** Hermes provides atob, which React Native's types leave out. */
declare function atob(base64: string): string;

/** Reads the JWT's sub claim without verifying it; the server verifies the token. */
function getSubject(identityToken: string): string {
  const base64 = identityToken
    .split('.')[1]
    .replaceAll('-', '+')
    .replaceAll('_', '/');
  const paddedBase64 = base64.padEnd(Math.ceil(base64.length / 4) * 4, '=');
  return JSON.parse(atob(paddedBase64)).sub;
}

export function createGoogleIdentity(
  webClientId: string | null,
): IdentityProvider {
  return {
    async requestIdentity() {
      if (!NativeGoogleIdentity || !webClientId) {
        throw new Error('Sync on Android needs googleWebClientId in app.json');
      }
      try {
        const identityToken =
          await NativeGoogleIdentity.requestIdentityToken(webClientId);
        const accountId = getSubject(identityToken);
        return { outcome: 'granted', identity: { accountId, identityToken } };
      } catch (error) {
        const code = getRejectionCode(error);
        if (code === 'canceled' || code === 'noAccount') {
          return { outcome: code };
        }
        throw error;
      }
    },

    // Credential Manager cannot tell without showing its sheet.
    isSignedOut: async () => false,
  };
}
