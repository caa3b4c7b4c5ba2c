import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import type { Confirmation } from "@/atoms/confirmation-atom";

import { useAppNavigation } from "./useAppNavigation";
import { useConfirmation } from "./useConfirmation";

/**
 * While `hasUnsavedWork` is true, leaving the calling screen first asks the user whether to discard it.
 * Call the returned function once the work is saved, to leave without the question.
 */
export function useLeaveConfirmation(
  hasUnsavedWork: boolean,
  question: Pick<Confirmation, "title" | "message" | "cancelLabel">,
): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const askConfirmation = useConfirmation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    const confirmLabel = t("common.actions.discard");
    if (isSavedRef.current) leaveScreen();
    else askConfirmation({ ...question, confirmLabel, isDestructive: true, onConfirm: leaveScreen });
  });

  return () => {
    isSavedRef.current = true;
  };
}
