import { useAtom } from "jotai";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { unsavedTextsAtom } from "@/atoms/unsaved-texts-atom";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useToast } from "@/hooks/app/useToast";
import { publishRecordEdit } from "@/services/record-changes";
import type { Database } from "@/types/database";

const SAVE_DELAY_MS = 700;

export interface AutosaveOptions {
  /** Must not change while the caller is mounted. */
  recordId: string;
  storedText: string;
  writeText(db: Database, recordId: string, text: string): void;
}

interface AutosavedText {
  text: string;
  hasFailed: boolean;
  changeText(text: string): void;
  saveText(): void;
}

/**
 * Saves typed text after a pause, when the caller unmounts, and when the app leaves the foreground.
 * It writes only what the user has typed, so an open field does not undo an edit from another device.
 */
export function useAutosavedText({ recordId, storedText, writeText }: AutosaveOptions): AutosavedText {
  const { t } = useTranslation();
  const context = useServiceContext();
  const showToast = useToast();
  const [unsavedTexts, setUnsavedTexts] = useAtom(unsavedTextsAtom);
  const unsavedText = unsavedTexts[recordId];
  const [hasFailed, setHasFailed] = useState(false);
  // `storedText` lags behind a save until its query is refetched; `saved.text` does not.
  const [saved, setSaved] = useState({ storedText, text: storedText });
  if (saved.storedText !== storedText) setSaved({ storedText, text: storedText });

  function setUnsavedText(text: string | undefined): void {
    setUnsavedTexts((texts) => ({ ...texts, [recordId]: text }));
  }

  function saveText(): void {
    const text = context.store.get(unsavedTextsAtom)[recordId];
    if (text === undefined) return;
    try {
      writeText(context.db, recordId, text);
    } catch {
      setHasFailed(true);
      showToast(t("common.status.saveFailed"));
      return;
    }
    setHasFailed(false);
    setSaved({ storedText, text });
    setUnsavedText(undefined);
    void publishRecordEdit(context);
  }

  const handleSaveEvent = useEffectEvent(saveText);

  useEffect(() => {
    if (unsavedText === undefined) return;
    const timer = setTimeout(() => handleSaveEvent(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [unsavedText]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => handleSaveEvent());
    return () => {
      subscription.remove();
      handleSaveEvent();
    };
  }, []);

  return { text: unsavedText ?? saved.text, hasFailed, changeText: setUnsavedText, saveText };
}
