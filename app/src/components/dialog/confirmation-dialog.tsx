import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { confirmationAtom } from "@/atoms/confirmation-atom";
import { Text } from "@/components/display/text";

import { Dialog } from "./dialog";

/** Shows the question that `useConfirmation` asked. */
export function ConfirmationDialog(): ReactElement | null {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useAtom(confirmationAtom);
  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel, isDestructive, onConfirm } = confirmation;

  function closeDialog(): void {
    setConfirmation(null);
  }

  function handleConfirm(): void {
    closeDialog();
    onConfirm();
  }

  return (
    <Dialog
      title={title}
      onDismiss={closeDialog}
      buttons={[
        { label: cancelLabel ?? t("common.actions.cancel"), variant: "text", onPress: closeDialog },
        { label: confirmLabel, variant: isDestructive ? "danger" : "primary", onPress: handleConfirm },
      ]}
    >
      <Text color="onSurfaceVariant">{message}</Text>
    </Dialog>
  );
}
