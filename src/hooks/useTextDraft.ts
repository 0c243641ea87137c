import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

interface TextDraftOptions {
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

/**
 * Holds typed text and saves it on blur, on unmount and when the app leaves the foreground.
 * A change of savedText, e.g. from sync, does not replace text that is being typed.
 */
export function useTextDraft({
  savedText,
  saveText,
  autosaveDelayMs,
}: TextDraftOptions): TextDraft {
  const [draft, setDraft] = useState<{
    text: string;
    isFocused: boolean;
  } | null>(null);
  const unsavedTextRef = useRef<string | null>(null);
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
    saveText(text).catch(() => {
      unsavedTextRef.current ??= text;
    });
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
      unsavedTextRef.current = null;
      setDraft(null);
    },
  };
}
