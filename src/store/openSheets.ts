import { create } from 'zustand';

interface OpenSheet {
  /** Closes the sheet, after a confirmation if it holds typed text. */
  requestClose(): void;
}

export const useOpenSheets = create<{ sheets: OpenSheet[] }>(() => ({
  sheets: [],
}));

/** Lists sheet as open until the returned function is called. */
export function registerOpenSheet(sheet: OpenSheet): () => void {
  useOpenSheets.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  return () =>
    useOpenSheets.setState(({ sheets }) => ({
      sheets: sheets.filter(other => other !== sheet),
    }));
}

export function closeOpenSheets(): void {
  useOpenSheets.getState().sheets.forEach(sheet => sheet.requestClose());
}
