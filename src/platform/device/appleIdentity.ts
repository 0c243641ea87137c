import { appleAuth } from '@invertase/react-native-apple-authentication';
import type { IdentityProvider } from '../identityProvider';
import { getRejectionCode } from './rejections';

export const appleIdentity: IdentityProvider = {
  async requestIdentity() {
    try {
      const { user, identityToken } = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [],
      });
      if (!identityToken) {
        throw new Error('The Apple credential has no identityToken');
      }
      return {
        outcome: 'granted',
        identity: { accountId: user, identityToken },
      };
    } catch (error) {
      switch (getRejectionCode(error)) {
        case appleAuth.Error.CANCELED:
          return { outcome: 'canceled' };
        // iOS has no specific code for a device without an Apple Account.
        case appleAuth.Error.UNKNOWN:
          return { outcome: 'noAccount' };
        default:
          throw error;
      }
    }
  },

  async isSignedOut(accountId) {
    try {
      const state = await appleAuth.getCredentialStateForUser(accountId);
      return (
        state === appleAuth.State.REVOKED || state === appleAuth.State.NOT_FOUND
      );
    } catch (error) {
      // iOS attaches this error to NOT_FOUND, and the library then rejects instead of resolving.
      // Any other error, such as a network failure, says nothing about the account.
      return getRejectionCode(error) === appleAuth.Error.UNKNOWN;
    }
  },
};
