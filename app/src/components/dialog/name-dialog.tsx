import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { z } from "zod";

import { FormTextField } from "@/components/form/form-text-field";
import { createNameSchema } from "@/utils/record/name-schema";

import { Dialog } from "./dialog";

interface Props {
  title: string;
  initialName: string;
  isSaving?: boolean;
  /** The caller closes the dialog once the name is saved, so that a failure keeps the typed text. */
  onSave(name: string): void;
  onCancel(): void;
}

export function NameDialog({ title, initialName, isSaving, onSave, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: createNameSchema(t) })),
    defaultValues: { name: initialName },
  });
  const submitForm = (): void => void handleSubmit(({ name }) => onSave(name))();
  return (
    <Dialog
      title={title}
      // Only Cancel discards typed text.
      onDismiss={formState.isDirty ? Keyboard.dismiss : onCancel}
      buttons={[
        { label: t("common.actions.cancel"), variant: "text", onPress: onCancel },
        { label: t("common.actions.save"), isLoading: isSaving, onPress: submitForm },
      ]}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("common.form.name")}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </Dialog>
  );
}
