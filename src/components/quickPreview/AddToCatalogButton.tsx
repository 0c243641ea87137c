import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import {
  saveIncomingCopy,
  type IncomingModel,
} from '@/automation/incomingFiles';
import { ActionButton, readPickResult } from '@/components/common';
import { useServices } from '@/hooks/useAppRuntime';
import type { PickedDocument } from '@/platform/documentPicker';
import { openImportSheet } from '@/store/importSheet';
import { TemporaryAccessSheet } from './TemporaryAccessSheet';

/** Resolves with a document that the catalog can keep, or with null when there is none yet. */
type FindDocument = () => Promise<PickedDocument | null>;

interface AddToCatalogButtonProps {
  model: IncomingModel;
  /** The import sheet has taken over. */
  onImportOpened(): void;
}

export function AddToCatalogButton({
  model,
  onImportOpened,
}: AddToCatalogButtonProps) {
  const { documentPicker, fileAccess, incomingRequests } = useServices();
  const [isAccessTemporary, setIsAccessTemporary] = useState(false);
  const importDocument = useMutation({
    mutationFn: (findDocument: FindDocument) => findDocument(),
    onSuccess: document => {
      if (document) {
        openImportSheet({ documents: [document] });
        onImportOpened();
      }
    },
  });

  const keepOriginal: FindDocument = async () => {
    const { bookmark } = model.source.reference;
    const isPersistent = await incomingRequests.persistAccess(bookmark);
    setIsAccessTemporary(!isPersistent);
    return isPersistent ? { bookmark, name: model.fileName } : null;
  };

  const pickOriginal: FindDocument = () => {
    setIsAccessTemporary(false);
    return readPickResult(documentPicker.pickFile());
  };

  const saveCopy: FindDocument = async () => {
    setIsAccessTemporary(false);
    const directory = await readPickResult(documentPicker.pickDirectory());
    return directory && saveIncomingCopy(fileAccess, model, directory.bookmark);
  };

  return (
    <>
      <ActionButton
        label="Add to catalog"
        icon={Plus}
        isBusy={importDocument.isPending}
        onPress={() => importDocument.mutate(keepOriginal)}
      />
      {isAccessTemporary && (
        <TemporaryAccessSheet
          onPickFile={() => importDocument.mutate(pickOriginal)}
          onSaveCopy={() => importDocument.mutate(saveCopy)}
          onClose={() => setIsAccessTemporary(false)}
        />
      )}
    </>
  );
}
