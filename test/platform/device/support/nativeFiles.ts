const METADATA = {
  fileSize: 684,
  modifiedAtMs: 1700000000000.4,
  isDownloaded: true,
};

/** Returns the reply of FileMetadata.swift. */
export function buildIosFile(path) {
  return {
    ...METADATA,
    name: path.split('/').pop(),
    path,
    authority: null,
    documentId: null,
  };
}

/** Returns the reply of DocumentReader.kt. */
export function buildAndroidFile(fields) {
  return {
    ...METADATA,
    name: 'Gear.stl',
    path: null,
    authority: 'com.android.externalstorage.documents',
    ...fields,
  };
}
