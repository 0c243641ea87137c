import { createRejection, nativeModules } from './support/nativeModules';
import { createGoogleIdentity } from '@/platform/device/googleIdentity';

const native = nativeModules.GoogleIdentityAndroid;
const provider = createGoogleIdentity('web-client');

it('uses the subject of the token as accountId', async () => {
  const claims = { sub: '1089', name: 'Ünï ???>>>' };
  const identityToken = `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.c2ln`;
  native.requestIdentityToken.mockResolvedValue(identityToken);
  expect(await provider.requestIdentity()).toEqual({
    outcome: 'granted',
    identity: { accountId: '1089', identityToken },
  });
});

it.each(['canceled', 'noAccount'])(
  'reports the rejection %s as an outcome',
  async code => {
    native.requestIdentityToken.mockRejectedValue(createRejection(code));
    expect(await provider.requestIdentity()).toEqual({ outcome: code });
  },
);

it('passes on any other failure', async () => {
  native.requestIdentityToken.mockRejectedValue(createRejection('failed'));
  await expect(provider.requestIdentity()).rejects.toThrow('failed');
});

it('names the missing configuration', async () => {
  await expect(createGoogleIdentity(null).requestIdentity()).rejects.toThrow(
    'googleWebClientId',
  );
});
