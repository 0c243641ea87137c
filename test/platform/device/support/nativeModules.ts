/**
 * Replaces only the native side, so that the adapters run through the libraries' own JavaScript.
 * Import it first. Every method of every module is a mock function.
 */

function createLazyObject(createValue) {
  return new Proxy(
    {},
    { get: (values, name) => (values[name] ??= createValue()) },
  );
}

export const nativeModules = createLazyObject(() => createLazyObject(jest.fn));

nativeModules.ReactNativeFs.getConstants = () => ({
  CachesDirectoryPath: '/app/cache',
  DocumentDirectoryPath: '/app/files',
});

jest.doMock('react-native', () => ({
  Platform: { OS: 'ios' },
  TurboModuleRegistry: {
    get: name => nativeModules[name],
    getEnforcing: name => nativeModules[name],
  },
}));

afterEach(() => jest.resetAllMocks());

export function createRejection(code, message = code) {
  return Object.assign(new Error(message), { code });
}
