import { createRejection, nativeModules } from './support/nativeModules';
import { documentPicker } from '@/platform/device/documentPicker';

const native = nativeModules.RNDocumentPicker;
const grantedFile = {
  uri: 'file:///Drive/a.stl',
  name: 'a.stl',
  error: null,
  bookmarkStatus: 'success',
  bookmark: 'Ym9vaw==',
};

it('returns the bookmark and name of each picked file', async () => {
  native.pick.mockResolvedValue([grantedFile]);
  expect(await documentPicker.pickFiles()).toEqual({
    outcome: 'picked',
    selection: [{ bookmark: 'Ym9vaw==', name: 'a.stl' }],
  });
});

it('opens files of any type in place with long-term access', async () => {
  native.pick.mockResolvedValue([grantedFile]);
  await documentPicker.pickFile();
  expect(native.pick).toHaveBeenCalledWith(
    expect.objectContaining({
      mode: 'open',
      requestLongTermAccess: true,
      type: ['public.item'],
    }),
  );
});

it('closes the security scopes that the picker opened', async () => {
  native.pick.mockResolvedValue([grantedFile]);
  await documentPicker.pickFiles();
  expect(native.releaseSecureAccess).toHaveBeenCalledWith([grantedFile.uri]);
});

it.each([
  ['file:///Drive/Scale%201%3A10/', 'Scale 1:10'],
  [
    'content://com.android.externalstorage.documents/tree/primary%3APrints',
    'Prints',
  ],
  [
    'content://com.android.externalstorage.documents/tree/primary%3ADownload%2FToys',
    'Toys',
  ],
])('names the directory %s', async (uri, expectedName) => {
  native.pickDirectory.mockResolvedValue({
    uri,
    bookmarkStatus: 'success',
    bookmark: 'ZGly',
  });
  expect(await documentPicker.pickDirectory()).toMatchObject({
    selection: { name: expectedName },
  });
});

it.each([
  ['OPERATION_CANCELED', 'canceled'],
  ['ASYNC_OP_IN_PROGRESS', 'canceled'],
  ['UNABLE_TO_OPEN_FILE_TYPE', 'refused'],
])('maps the rejection %s to %s', async (code, outcome) => {
  native.pick.mockRejectedValue(createRejection(code));
  expect(await documentPicker.pickFiles()).toEqual({ outcome });
});

it.each([
  [
    'a failed bookmark',
    {
      uri: 'content://a/1',
      name: 'b.stl',
      bookmarkStatus: 'error',
      bookmarkError: 'No persistable permission',
    },
  ],
  [
    'a denied security scope',
    { uri: 'file:///b.stl', name: null, error: 'sourceAccessError' },
  ],
])('refuses a selection with %s', async (_description, deniedFile) => {
  native.pick.mockResolvedValue([grantedFile, deniedFile]);
  expect(await documentPicker.pickFiles()).toEqual({ outcome: 'refused' });
});
