import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { z } from "zod";

import { Dialog } from "@/components/dialog/dialog";
import { FormTextField } from "@/components/form/form-text-field";
import { PickerField } from "@/components/form/picker-field";
import type { CollectionFields } from "@/db/collection-repository";
import { useRecordMutation } from "@/hooks/records/useRecordMutation";
import type { Database } from "@/types/database";
import { createNameSchema } from "@/utils/record/name-schema";

interface Props<Result> {
  /** Omitted for a new collection. */
  collection?: CollectionFields;
  writeFields(db: Database, fields: CollectionFields): Result;
  /** Called after `onClose`. */
  onSaved?(result: Result): void;
  onClose(): void;
}

const KINDS = ["multiDay", "trip", "longTrail", "other"] as const;

export function CollectionDialog<Result>({ collection, writeFields, onSaved, onClose }: Props<Result>): ReactElement {
  const { t } = useTranslation();
  const saving = useRecordMutation(({ db }, fields: CollectionFields) => writeFields(db, fields));
  const { control, handleSubmit, formState } = useForm<CollectionFields>({
    resolver: zodResolver(z.object({ name: createNameSchema(t), kind: z.enum(KINDS) })),
    defaultValues: { name: collection?.name ?? "", kind: collection?.kind ?? "multiDay" },
  });

  function handleSaved(result: Result): void {
    onClose();
    onSaved?.(result);
  }

  const submitForm = handleSubmit((fields) => saving.mutate(fields, { onSuccess: handleSaved }));
  return (
    <Dialog
      title={t(collection ? "collection.edit" : "collection.create")}
      onDismiss={formState.isDirty ? Keyboard.dismiss : onClose}
      buttons={[
        { label: t("common.actions.cancel"), variant: "text", onPress: onClose },
        { label: t("common.actions.save"), isLoading: saving.isPending, onPress: () => void submitForm() },
      ]}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("common.form.name")}
        autoFocus={!collection}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <PickerField
            label={t("collection.kind")}
            options={KINDS.map((value) => ({ value, label: t(`collection.kinds.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Dialog>
  );
}
