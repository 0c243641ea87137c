import {
  errorCodes,
  isErrorWithCode,
  pick,
  pickDirectory,
  releaseSecureAccess,
  types,
} from '@react-native-documents/picker';
import type {
  DocumentPicker,
  PickedDocument,
  PickResult,
} from '../documentPicker';

/** When iOS denies access, the reply has neither a bookmark nor a bookmarkStatus. */
interface PickerReply {
  uri: string;
  name?: string | null;
  bookmark?: string;
}

/** A directory's reply has no name. An Android tree URI ends with "volume:path/name", escaped. */
function getNameFromUri(uri: string): string {
  const separator = uri.startsWith('content:') ? /[/:]/ : '/';
  return decodeURIComponent(uri).split(separator).filter(Boolean).pop() ?? uri;
}

function toDocuments(replies: PickerReply[]): PickedDocument[] {
  return replies.flatMap(({ uri, name, bookmark }) =>
    bookmark ? [{ bookmark, name: name ?? getNameFromUri(uri) }] : [],
  );
}

async function runPicker(
  showPicker: () => Promise<PickerReply[]>,
): Promise<PickResult<PickedDocument[]>> {
  let replies: PickerReply[];
  try {
    replies = await showPicker();
  } catch (error) {
    if (!isErrorWithCode(error)) {
      throw error;
    }
    // IN_PROGRESS follows a second tap while the first picker is still open.
    const isCanceled =
      error.code === errorCodes.OPERATION_CANCELED ||
      error.code === errorCodes.IN_PROGRESS;
    return { outcome: isCanceled ? 'canceled' : 'refused' };
  }
  // The picker leaves each security scope open on iOS; from here on the bookmark gives access.
  await releaseSecureAccess(replies.map(reply => reply.uri));
  const documents = toDocuments(replies);
  return documents.length > 0 && documents.length === replies.length
    ? { outcome: 'picked', selection: documents }
    : { outcome: 'refused' };
}

function selectFirst(
  result: PickResult<PickedDocument[]>,
): PickResult<PickedDocument> {
  return result.outcome === 'picked'
    ? { outcome: 'picked', selection: result.selection[0] }
    : result;
}

/** MIME types and UTIs of model formats are unreliable, so callers filter by extension. */
function showFilePicker(allowMultiSelection: boolean): Promise<PickerReply[]> {
  return pick({
    mode: 'open',
    requestLongTermAccess: true,
    type: types.allFiles,
    allowMultiSelection,
  });
}

async function showDirectoryPicker(): Promise<PickerReply[]> {
  return [await pickDirectory({ requestLongTermAccess: true })];
}

export const documentPicker: DocumentPicker = {
  pickFiles: () => runPicker(() => showFilePicker(true)),
  pickFile: () => runPicker(() => showFilePicker(false)).then(selectFirst),
  pickDirectory: () => runPicker(showDirectoryPicker).then(selectFirst),
};
