import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

interface TextDraftOptions {
  /** Identifies the edited field across mounts, e.g. an item ID and a field name. */
  draftKey: string;
  savedText: string;
  /** A rejection keeps the text unsaved, and the next save retries it. */
  saveText(text: string): Promise<unknown>;
  /** Also saves after this pause in typing. */
  autosaveDelayMs?: number;
}

interface TextDraft {
  inputProps: {
    value: string;
    onChangeText(text: string): void;
    onBlur(): void;
  };
  /** True while the input differs from savedText. */
  isModified: boolean;
  discardDraft(): void;
}

/** Text whose save failed, by draftKey. It outlives the input, and the next one starts with it. */
const rejectedTextByKey = new Map<string, string>();

/**
 * Holds typed text and saves it on blur, on unmount and when the app leaves the foreground.
 * A change of savedText, e.g. from sync, does not replace text that is being typed.
 */
export function useTextDraft({
  draftKey,
  savedText,
  saveText,
  autosaveDelayMs,
}: TextDraftOptions): TextDraft {
  const [draft, setDraft] = useState<{
    text: string;
    isFocused: boolean;
  } | null>(() => {
    const text = rejectedTextByKey.get(draftKey);
    return text === undefined ? null : { text, isFocused: false };
  });
  const unsavedTextRef = useRef(draft?.text ?? null);
  const draftText = draft?.text;

  if (draft && !draft.isFocused && draft.text === savedText) {
    setDraft(null);
  }

  function saveDraft(): void {
    const text = unsavedTextRef.current;
    if (text === null) {
      return;
    }
    unsavedTextRef.current = null;
    saveText(text).then(
      () => rejectedTextByKey.delete(draftKey),
      () => {
        unsavedTextRef.current ??= text;
        rejectedTextByKey.set(draftKey, text);
      },
    );
  }
  const saveLatestDraft = useEffectEvent(saveDraft);

  useEffect(() => {
    if (draftText === undefined || autosaveDelayMs === undefined) {
      return;
    }
    const timer = setTimeout(() => saveLatestDraft(), autosaveDelayMs);
    return () => clearTimeout(timer);
  }, [draftText, autosaveDelayMs]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      saveLatestDraft(),
    );
    return () => {
      subscription.remove();
      saveLatestDraft();
    };
  }, []);

  return {
    inputProps: {
      value: draftText ?? savedText,
      onChangeText(text) {
        unsavedTextRef.current = text;
        setDraft({ text, isFocused: true });
      },
      onBlur() {
        saveDraft();
        setDraft(current => current && { ...current, isFocused: false });
      },
    },
    isModified: draftText !== undefined && draftText !== savedText,
    discardDraft() {
      rejectedTextByKey.delete(draftKey);
      unsavedTextRef.current = null;
      setDraft(null);
    },
  };
}
