import { useReducer, useState, type ChangeEvent } from 'react';
import { useStore } from 'zustand';
import type { PreviewDevice } from './previewDevice';

const MAX_ROW_COUNT = 300;

function listDirectories(filePaths: string[]): string[] {
  const directoryPaths = filePaths.flatMap(path =>
    [...path.matchAll(/(?!^)\//g)].map(slash => path.slice(0, slash.index)),
  );
  return [...new Set(['/Cloud Drive', ...directoryPaths])];
}

/** The device's file browser: answers the app's pickers, and moves, deletes or evicts files. */
export function DevicePanel({
  device: { fileSystem, services },
}: {
  device: PreviewDevice;
}) {
  const { request } = useStore(services.documentPicker.requestStore);
  const [isBrowsing, setIsBrowsing] = useState(false);
  const [, refreshRows] = useReducer((revision: number) => revision + 1, 0);

  if (!request && !isBrowsing) {
    return <button onClick={() => setIsBrowsing(true)}>Device files</button>;
  }

  const filePaths = [...fileSystem.files.keys()];
  const pathsByKind = {
    file: filePaths,
    files: filePaths,
    directory: listDirectories(filePaths),
  };
  const paths = request
    ? pathsByKind[request.kind]
    : [...pathsByKind.directory, ...filePaths];

  function addComputerFiles({ target }: ChangeEvent<HTMLInputElement>): void {
    const addedPaths = [...(target.files ?? [])].map(file => {
      const path = `/Downloads/${file.webkitRelativePath || file.name}`;
      fileSystem.writeFile(path, file, file.lastModified);
      return path;
    });
    const directoryPath = addedPaths[0].split('/', 3).join('/');
    request?.resolve(
      request.kind === 'directory' ? [directoryPath] : addedPaths,
    );
    refreshRows();
  }

  function closeDialog(): void {
    request?.resolve('canceled');
    setIsBrowsing(false);
    // Leaving the file browser returns the app to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <dialog ref={dialog => dialog?.showModal()} onCancel={closeDialog}>
      {request?.kind !== 'directory' && (
        <p>
          <label>
            Files from this computer{' '}
            <input
              type="file"
              multiple={request?.kind !== 'file'}
              onChange={addComputerFiles}
            />
          </label>
        </p>
      )}
      {(!request || request.kind === 'directory') && (
        <p>
          <label>
            Folder from this computer{' '}
            <input
              type="file"
              {...{ webkitdirectory: '' }}
              onChange={addComputerFiles}
            />
          </label>
        </p>
      )}
      <ul onClick={refreshRows}>
        {paths
          .sort()
          .slice(0, MAX_ROW_COUNT)
          .map(path => (
            <li key={path}>
              <span>{path}</span>
              {request ? (
                <button onClick={() => request.resolve([path])}>Pick</button>
              ) : (
                <>
                  <button
                    onClick={() => {
                      const destinationPath = prompt('Move to', path);
                      if (destinationPath && destinationPath !== path) {
                        fileSystem.movePath(path, destinationPath);
                      }
                    }}
                  >
                    Move
                  </button>
                  <button
                    onClick={() => {
                      services.incomingRequests.sendFile(path);
                      closeDialog();
                    }}
                  >
                    Open with
                  </button>
                  <button onClick={() => fileSystem.evictPath(path)}>
                    Evict
                  </button>
                  <button onClick={() => fileSystem.deletePath(path)}>
                    Delete
                  </button>
                </>
              )}
            </li>
          ))}
      </ul>
      <footer>
        <button onClick={closeDialog}>Close</button>
        {request && (
          <button onClick={() => request.resolve('refused')}>
            Refuse access
          </button>
        )}
      </footer>
    </dialog>
  );
}
