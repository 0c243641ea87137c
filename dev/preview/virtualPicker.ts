import { createStore } from 'zustand';
import type {
  DocumentPicker,
  PickedDocument,
  PickResult,
} from '@/platform/documentPicker';
import type { VirtualFileSystem } from '../standIns/virtualFileSystem';

export type PickKind = 'file' | 'files' | 'directory';
export type PickAnswer = string[] | 'canceled' | 'refused';

export interface PickRequest {
  kind: PickKind;
  resolve(answer: PickAnswer): void;
}

/** Takes its answer from queuedAnswers, or else from the device panel's dialog. */
export class VirtualPicker implements DocumentPicker {
  readonly queuedAnswers: PickAnswer[] = [];
  readonly requestStore = createStore<{ request: PickRequest | null }>(() => ({
    request: null,
  }));

  constructor(private readonly fileSystem: VirtualFileSystem) {}

  pickFiles = () => this.pickPaths('files', documents => documents);
  pickFile = () => this.pickPaths('file', documents => documents[0]);
  pickDirectory = () => this.pickPaths('directory', documents => documents[0]);

  private async pickPaths<Selection>(
    kind: PickKind,
    getSelection: (documents: PickedDocument[]) => Selection,
  ): Promise<PickResult<Selection>> {
    const answer =
      this.queuedAnswers.shift() ??
      (await new Promise<PickAnswer>(resolve =>
        this.requestStore.setState({ request: { kind, resolve } }),
      ));
    this.requestStore.setState({ request: null });
    if (!Array.isArray(answer)) {
      return { outcome: answer };
    }
    const documents = answer.map(path => this.fileSystem.grantAccess(path));
    return { outcome: 'picked', selection: getSelection(documents) };
  }
}
