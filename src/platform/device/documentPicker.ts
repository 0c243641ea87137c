import {
  errorCodes,
  isErrorWithCode,
  pick,
  pickDirectory,
  releaseSecureAccess,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type {
  DocumentPicker,
  PickedDocument,
  PickResult,
} from '../documentPicker';
import NativeFileAccess from './specs/NativeFileAccess';
import NativeFileGrants from './specs/NativeFileGrantsAndroid';

const DEFAULT_NAME = 'Untitled';

/** When iOS denies access, the reply has neither a bookmark nor a bookmarkStatus. */
interface PickerReply {
  uri: string;
  name?: string | null;
  bookmark?: string | null;
}

type DocumentsResult = PickResult<PickedDocument[]>;

async function toResult(replies: PickerReply[]): Promise<DocumentsResult> {
  // The picker leaves each security scope open on iOS; from here on the bookmark gives access.
  await releaseSecureAccess(replies.map(reply => reply.uri));
  const documents = replies.flatMap(({ name, bookmark }) =>
    bookmark ? [{ bookmark, name: name ?? DEFAULT_NAME }] : [],
  );
  return documents.length > 0 && documents.length === replies.length
    ? { outcome: 'picked', selection: documents }
    : { outcome: 'refused' };
}

function toFailureResult(error: unknown): DocumentsResult {
  if (!isErrorWithCode(error)) {
    throw error;
  }
  // IN_PROGRESS follows a second tap while the first picker is still open.
  const isCanceled =
    error.code === errorCodes.OPERATION_CANCELED ||
    error.code === errorCodes.IN_PROGRESS;
  return { outcome: isCanceled ? 'canceled' : 'refused' };
}

/** Past maximumCount, Android revokes the oldest grants, which cataloged files depend on. */
async function takeGrants(replies: PickerReply[]): Promise<DocumentsResult> {
  const { usedCount, maximumCount } = await NativeFileAccess.getGrantCount();
  if (maximumCount !== null && usedCount + replies.length > maximumCount) {
    return { outcome: 'tooManyFiles' };
  }
  const grantedReplies = replies.map(async reply => ({
    ...reply,
    bookmark: await NativeFileGrants?.takeGrant(reply.uri),
  }));
  return toResult(await Promise.all(grantedReplies));
}

function showFilePicker(
  allowMultiSelection: boolean,
): Promise<DocumentsResult> {
  // MIME types and UTIs of model formats are unreliable, so callers filter by extension.
  const options = {
    mode: 'open',
    type: types.allFiles,
    allowMultiSelection,
  } as const;
  // On Android, requestLongTermAccess would take every grant before they can be counted.
  return Platform.OS === 'android'
    ? pick(options).then(takeGrants)
    : pick({ ...options, requestLongTermAccess: true }).then(toResult);
}

async function showDirectoryPicker(): Promise<DocumentsResult> {
  const reply: PickerReply = await pickDirectory({
    requestLongTermAccess: true,
  });
  // The reply has no name, and the URI of a cloud directory ends with an opaque ID.
  const name =
    reply.bookmark && (await NativeFileAccess.getDirectoryName(reply.bookmark));
  return toResult([{ ...reply, name }]);
}

function selectFirst(result: DocumentsResult): PickResult<PickedDocument> {
  return result.outcome === 'picked'
    ? { outcome: 'picked', selection: result.selection[0] }
    : result;
}

export const documentPicker: DocumentPicker = {
  pickFiles: () => showFilePicker(true).catch(toFailureResult),
  pickFile: () =>
    showFilePicker(false).catch(toFailureResult).then(selectFirst),
  pickDirectory: () =>
    showDirectoryPicker().catch(toFailureResult).then(selectFirst),
};
