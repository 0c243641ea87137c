import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PrintFormValues } from '@contracts/printForm';
import type { ChapterId } from '@/handbook/types';
import type { IncomingFile } from '@/platform/automation';
import type { PickedDocument } from '@/platform/documentPicker';
import type { GridLocation } from '@/store/browseState';

export type LibraryStackParams = {
  Libraries: undefined;
  ItemGrid: GridLocation;
  StackGrid: GridLocation;
};

export type TabParams = {
  LibrariesTab: NavigatorScreenParams<LibraryStackParams> | undefined;
  SearchTab: undefined;
  SettingsTab: undefined;
};

/** Home is the tabs on a phone and the columns on a tablet. Every other route covers it. */
export type AppStackParams = {
  Home: NavigatorScreenParams<TabParams> | undefined;
  ItemDetail: { itemId: string };
  /** Edits the print with printId, or else logs a new one. */
  LogPrint: {
    itemId: string;
    printId?: string;
    prefill?: Partial<Omit<PrintFormValues, 'printedOn'>>;
  };
  Resolver: { itemId: string };
  Duplicates: undefined;
  Viewer: { itemId: string; plateNumber?: number };
  QuickPreview: { file: IncomingFile };
  Tags: undefined;
  EditLibraries: undefined;
  Settings: undefined;
  Handbook: undefined;
  HandbookChapter: { chapterId: ChapterId };
  Licenses: undefined;
  Restore: { document: PickedDocument };
};

export type AppScreenProps<Name extends keyof AppStackParams> =
  NativeStackScreenProps<AppStackParams, Name>;
