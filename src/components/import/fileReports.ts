import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import FileX from 'lucide-react-native/icons/file-x';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash-2';
import { getFileName } from '@/catalog/paths';
import { describeFileError } from '@/importer/errorMessages';
import type { SkippedFile } from '@/importer/foundFiles';
import type { ImportState } from '@/importer/importState';
import type { ColorName } from '@/theme';
import type { FileListEntry } from './FileList';

const PREVIEW_NAME_COUNT = 2;

/** The files of a run that share an outcome other than a plain import. */
export interface FileReport {
  title: string;
  icon: LucideIcon;
  color: ColorName;
  entries: FileListEntry[];
}

/** Returns the reports that have files. */
export function listFileReports(state: ImportState): FileReport[] {
  const selectSkippedFiles = (reason: SkippedFile['reason']) =>
    state.skippedFiles.filter(file => file.reason === reason);
  const unreadableEntries = state.unreadableFiles.map(file => ({
    ...file,
    remark: describeFileError(file.errorCode),
  }));

  const reports: FileReport[] = [
    {
      title: 'Missing files relinked',
      icon: Link,
      color: 'accent',
      entries: state.linkedFiles,
    },
    {
      title: 'Already in your catalog',
      icon: Copy,
      color: 'secondaryText',
      entries: state.duplicateFiles,
    },
    {
      title: 'Skipped: not 3D models',
      icon: FileX,
      color: 'warning',
      entries: selectSkippedFiles('unsupportedFormat'),
    },
    {
      title: 'Skipped: not found',
      icon: FileX,
      color: 'warning',
      entries: selectSkippedFiles('notFound'),
    },
    {
      title: 'Skipped: couldn’t be opened, try again later',
      icon: FileX,
      color: 'warning',
      entries: selectSkippedFiles('readFailed'),
    },
    {
      title: 'Skipped: deleted or merged earlier',
      icon: Trash,
      color: 'secondaryText',
      entries: selectSkippedFiles('deletedFromCatalog'),
    },
    {
      title: 'Added, but can’t be read',
      icon: FileWarning,
      color: 'danger',
      entries: unreadableEntries,
    },
  ];
  return reports.filter(report => report.entries.length > 0);
}

/** Returns e.g. "README.txt, photo.jpg, …". */
export function previewFileNames(entries: FileListEntry[]): string {
  const names = entries
    .slice(0, PREVIEW_NAME_COUNT)
    .map(entry => getFileName(entry.path));
  return [...names, ...(entries.length > names.length ? ['…'] : [])].join(', ');
}
