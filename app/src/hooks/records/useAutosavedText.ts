import { useAtom } from "jotai";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { textDraftsAtom } from "@/atoms/text-drafts-atom";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useToast } from "@/hooks/app/useToast";
import { publishRecordEdit } from "@/services/record-changes";
import type { Database } from "@/types/database";
import { mergeTextDraft, type TextDraft } from "@/utils/record/text-draft";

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
  /** Saves the draft and ends it. */
  finishEditing(): void;
}

/**
 * Saves typed text after a pause, when the caller unmounts, and when the app leaves the foreground.
 * A field that is only open follows an edit from another device; one in which the user is typing keeps both texts.
 */
export function useAutosavedText({ recordId, storedText, writeText }: AutosaveOptions): AutosavedText {
  const { t } = useTranslation();
  const context = useServiceContext();
  const showToast = useToast();
  const [drafts, setDrafts] = useAtom(textDraftsAtom);
  const [hasFailed, setHasFailed] = useState(false);
  // `storedText` lags behind a save until its query is refetched; `saved.text` does not.
  const [saved, setSaved] = useState({ storedText, text: storedText });
  if (saved.storedText !== storedText) setSaved({ storedText, text: storedText });
  const draft = drafts[recordId];

  /** Unlike `draft`, it includes a key press or a save that has not been rendered yet. */
  function getLatestDraft(): TextDraft | undefined {
    return context.store.get(textDraftsAtom)[recordId];
  }

  function setDraft(newDraft: TextDraft | undefined): void {
    setDrafts((previousDrafts) => ({ ...previousDrafts, [recordId]: newDraft }));
  }

  function saveDraft({ isFinished }: { isFinished: boolean }): void {
    const latestDraft = getLatestDraft();
    if (!latestDraft) return;
    const { baseText, text } = latestDraft;
    try {
      if (text !== baseText) storeText(text);
      setHasFailed(false);
      setDraft(isFinished ? undefined : { baseText: text, text });
    } catch {
      setHasFailed(true);
      showToast(t("common.status.saveFailed"));
    }
  }

  function storeText(text: string): void {
    writeText(context.db, recordId, text);
    setSaved({ storedText, text });
    void publishRecordEdit(context);
  }

  const handleSaveEvent = useEffectEvent(saveDraft);
  const rebaseDraft = useEffectEvent((baseText: string) => {
    const latestDraft = getLatestDraft();
    if (latestDraft) setDraft({ baseText, text: mergeTextDraft(latestDraft, baseText) });
  });

  useEffect(() => rebaseDraft(storedText), [storedText]);

  useEffect(() => {
    if (!draft || draft.text === draft.baseText) return;
    const timer = setTimeout(() => handleSaveEvent({ isFinished: false }), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => handleSaveEvent({ isFinished: true }));
    return () => {
      subscription.remove();
      handleSaveEvent({ isFinished: true });
    };
  }, []);

  return {
    text: draft?.text ?? saved.text,
    hasFailed,
    changeText: (text) => setDraft({ baseText: getLatestDraft()?.baseText ?? saved.text, text }),
    finishEditing: () => saveDraft({ isFinished: true }),
  };
}
