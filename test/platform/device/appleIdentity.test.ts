import { createRejection } from './support/nativeModules';
import { appleAuth } from '@invertase/react-native-apple-authentication';
import { appleIdentity } from '@/platform/device/appleIdentity';

// The constants are those of the library's AppleAuthModule.js.
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Error: { UNKNOWN: '1000', CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    State: { REVOKED: 0, AUTHORIZED: 1, NOT_FOUND: 2 },
    performRequest: jest.fn(),
    getCredentialStateForUser: jest.fn(),
  },
}));

describe('requestIdentity', () => {
  beforeEach(() => {
    appleAuth.performRequest.mockResolvedValue({
      user: '001.abc',
      identityToken: 'jwt',
      email: null,
    });
  });

  it('returns the user and the token', async () => {
    expect(await appleIdentity.requestIdentity()).toEqual({
      outcome: 'granted',
      identity: { accountId: '001.abc', identityToken: 'jwt' },
    });
  });

  it('asks for no name or email address', async () => {
    await appleIdentity.requestIdentity();
    expect(appleAuth.performRequest.mock.calls[0][0].requestedScopes).toEqual(
      [],
    );
  });

  it.each([
    ['1001', 'canceled'],
    ['1000', 'noAccount'],
  ])('maps error %s to %s', async (code, outcome) => {
    appleAuth.performRequest.mockRejectedValue(createRejection(code));
    expect(await appleIdentity.requestIdentity()).toEqual({ outcome });
  });
});

describe('isSignedOut', () => {
  it.each([
    [0, true],
    [1, false],
    [2, true],
  ])('maps state %d to %s', async (state, expected) => {
    appleAuth.getCredentialStateForUser.mockResolvedValue(state);
    expect(await appleIdentity.isSignedOut('001.abc')).toBe(expected);
  });

  it.each([
    ['1000', true],
    ['-1009', false],
  ])('maps error %s to %s', async (code, expected) => {
    appleAuth.getCredentialStateForUser.mockRejectedValue(
      createRejection(code),
    );
    expect(await appleIdentity.isSignedOut('001.abc')).toBe(expected);
  });
});
