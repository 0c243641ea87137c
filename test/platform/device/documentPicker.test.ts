import { createRejection, nativeModules } from './support/nativeModules';
import { Platform } from 'react-native';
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

it('names a directory as its provider does', async () => {
  native.pickDirectory.mockResolvedValue({
    uri: 'content://com.android.providers.downloads.documents/tree/msd%3A1042',
    bookmarkStatus: 'success',
    bookmark: 'ZGly',
  });
  nativeModules.FileAccess.getDirectoryName.mockResolvedValue('Toys');
  expect(await documentPicker.pickDirectory()).toEqual({
    outcome: 'picked',
    selection: { bookmark: 'ZGly', name: 'Toys' },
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

describe('on Android', () => {
  const { takeGrant } = nativeModules.FileGrantsAndroid;

  function pickTwoFiles(usedCount) {
    nativeModules.FileAccess.getGrantCount.mockResolvedValue({
      usedCount,
      maximumCount: 512,
    });
    native.pick.mockResolvedValue([
      { uri: 'content://a/1', name: 'a.stl', type: 'model/stl' },
      { uri: 'content://a/2', name: 'b.stl', type: 'model/stl' },
    ]);
    return documentPicker.pickFiles();
  }

  beforeEach(() => {
    Platform.OS = 'android';
  });

  afterEach(() => {
    Platform.OS = 'ios';
  });

  it('takes the grants of a selection that fits the limit', async () => {
    takeGrant.mockImplementation(async uri => `bookmark of ${uri}`);
    expect(await pickTwoFiles(510)).toEqual({
      outcome: 'picked',
      selection: [
        { bookmark: 'bookmark of content://a/1', name: 'a.stl' },
        { bookmark: 'bookmark of content://a/2', name: 'b.stl' },
      ],
    });
  });

  it('refuses a selection that exceeds the limit', async () => {
    expect(await pickTwoFiles(511)).toEqual({ outcome: 'tooManyFiles' });
  });

  it('takes no grant for a selection that exceeds the limit', async () => {
    await pickTwoFiles(511);
    expect(native.pick.mock.calls[0][0].requestLongTermAccess).toBeFalsy();
    expect(takeGrant).not.toHaveBeenCalled();
  });

  it('refuses a selection whose provider offers no lasting grant', async () => {
    takeGrant.mockResolvedValue(null);
    expect(await pickTwoFiles(0)).toEqual({ outcome: 'refused' });
  });
});
