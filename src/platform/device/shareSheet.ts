import Share from 'react-native-share';
import type { ShareSheet } from '../system';
import { getPrivateUri } from './privatePaths';

/** Android chooses the receiving apps by MIME type and has none registered for the model formats. */
const MIME_TYPES: Record<string, string | undefined> = {
  '3mf': 'model/3mf',
  csv: 'text/csv',
  json: 'application/json',
  obj: 'model/obj',
  stl: 'model/stl',
  usdz: 'model/vnd.usdz+zip',
};

/** On Android, react-native-share can expose only private paths below `cache/`. */
export const shareSheet: ShareSheet = {
  async shareFile(privatePath) {
    const extension = privatePath.slice(privatePath.lastIndexOf('.') + 1);
    await Share.open({
      url: getPrivateUri(privatePath),
      type: MIME_TYPES[extension.toLowerCase()] ?? 'application/octet-stream',
      failOnCancel: false,
    });
  },
};
