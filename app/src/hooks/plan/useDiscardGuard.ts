import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useConfirmation } from "@/hooks/app/useConfirmation";

/** Asks before the editor closes with `hasEdits`. Call the returned function once they are saved. */
export function useDiscardGuard(hasEdits: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const askConfirmation = useConfirmation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasEdits, ({ data: { action } }) => {
    if (isSavedRef.current) {
      navigation.dispatch(action);
      return;
    }
    askConfirmation({
      title: t("plan.editor.discardTitle"),
      message: t("plan.editor.discardMessage"),
      confirmLabel: t("common.actions.discard"),
      cancelLabel: t("plan.editor.keepEditing"),
      isDestructive: true,
      onConfirm: () => navigation.dispatch(action),
    });
  });

  return () => {
    isSavedRef.current = true;
  };
}
