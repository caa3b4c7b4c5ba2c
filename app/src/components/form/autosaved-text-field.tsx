import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAutosavedText, type AutosaveOptions } from "@/hooks/records/useAutosavedText";

import { TextField, type TextFieldProps } from "./text-field";

type Props = AutosaveOptions & Pick<TextFieldProps, "label" | "placeholder" | "scrollEnabled" | "style">;

/** A multi-line field for one text of a record. It has no Save button and no visible label. */
export function AutosavedTextField({ recordId, storedText, writeText, ...fieldProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { text, hasFailed, changeText, finishEditing } = useAutosavedText({ recordId, storedText, writeText });
  return (
    <TextField
      // iOS scrolls the screen to the caret only if the field itself does not scroll.
      scrollEnabled={false}
      {...fieldProps}
      isLabelHidden
      multiline
      value={text}
      error={hasFailed ? t("common.status.saveFailed") : undefined}
      onChangeText={changeText}
      onBlur={finishEditing}
    />
  );
}
