import { parseConfig } from '../../server/config';

const PROVIDER = {
  issuer: 'https://issuer.example',
  jwksUrl: 'https://issuer.example/keys',
  audience: 'meshfolio',
};
const VARIABLES = {
  DATABASE_URL: 'postgres://localhost/meshfolio',
  IDENTITY_PROVIDERS: JSON.stringify([PROVIDER]),
  MEDIA_DIRECTORY: 'media',
};

it('listens on loopback port 8080 by default', () => {
  expect(parseConfig({ ...VARIABLES, PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8080,
  });
});

it.each(Object.keys(VARIABLES))('requires %s', name => {
  expect(() => parseConfig({ ...VARIABLES, [name]: undefined })).toThrow(
    `${name}: required`,
  );
});

it.each([
  ['PORT', 'http'],
  ['DATABASE_URL', 'localhost'],
  ['MEDIA_QUOTA_BYTES', '-1'],
  ['IDENTITY_PROVIDERS', '[{'],
  ['IDENTITY_PROVIDERS', '[]'],
  ['IDENTITY_PROVIDERS', JSON.stringify([PROVIDER, PROVIDER])],
])('names %s when it is %s', (name, value) => {
  expect(() => parseConfig({ ...VARIABLES, [name]: value })).toThrow(name);
});

it.each([
  ['audience', undefined],
  ['jwksUrl', 'keys'],
  ['jwksUrl', 'http://issuer.example/keys'],
])("names a provider's %s when it is %s", (field, value) => {
  const IDENTITY_PROVIDERS = JSON.stringify([{ ...PROVIDER, [field]: value }]);
  expect(() => parseConfig({ ...VARIABLES, IDENTITY_PROVIDERS })).toThrow(
    `IDENTITY_PROVIDERS.0.${field}`,
  );
});
