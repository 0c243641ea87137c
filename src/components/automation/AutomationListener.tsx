import { useEffect, useEffectEvent } from 'react';
import { startEntityPublisher } from '@/automation/entityPublisher';
import { listenForRequests } from '@/automation/requestListener';
import type { Destination, RequestResult } from '@/automation/runRequest';
import { DEFAULT_LIBRARY_ICON_NAME } from '@/components/libraries/libraryIcons';
import { useAppRuntime } from '@/hooks/useAppRuntime';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { openConvertSheet } from '@/store/convertSheet';
import { openImportSheet } from '@/store/importSheet';
import { openLibraryEditor } from '@/store/libraryEditor';
import { closeOpenSheets } from '@/store/openSheets';
import { showToast } from '@/store/toast';

/** Runs links, Siri and Shortcuts actions and incoming files, and shows where each one leads. */
export function AutomationListener() {
  const { catalog, services } = useAppRuntime();
  const navigation = useAppNavigation();

  function openDestination(destination: Destination): void {
    switch (destination.kind) {
      case 'convertSheet':
        return openConvertSheet(destination);
      case 'libraryEditor':
        return openLibraryEditor(destination);
      case 'importSheet':
        return openImportSheet(destination);
    }
    // An open sheet would cover the screen.
    closeOpenSheets();
    // A covered viewer would keep its WebView and mesh in memory.
    navigation.closeViewer();
    switch (destination.kind) {
      case 'search':
        return navigation.openSearch(destination.searchText);
      case 'item':
        return navigation.openItem(destination.itemId);
      case 'library':
        return navigation.openScope({
          kind: 'library',
          libraryId: destination.libraryId,
        });
      case 'printForm':
        return navigation.navigate('LogPrint', {
          itemId: destination.itemId,
          prefill: destination.prefill,
        });
      case 'quickPreview':
        return navigation.navigate('QuickPreview', { file: destination.file });
    }
  }

  const showResult = useEffectEvent((result: RequestResult) => {
    openDestination(result);
    if (result.notice) {
      showToast({ tone: 'info', message: result.notice });
    }
  });

  useEffect(() => {
    const { incomingRequests, clock } = services;
    return listenForRequests(
      incomingRequests,
      { catalog, clock, libraryIcon: DEFAULT_LIBRARY_ICON_NAME },
      {
        onResult: result => showResult(result),
        onError: message => showToast({ tone: 'error', message }),
      },
    );
  }, [catalog, services]);

  useEffect(() => {
    if (services.entityIndex) {
      return startEntityPublisher(catalog, services.entityIndex);
    }
  }, [catalog, services]);

  return null;
}
