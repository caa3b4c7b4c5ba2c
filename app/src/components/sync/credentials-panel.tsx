import { useState, type ReactElement } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "@/components/form/form-text-field";
import { Panel } from "@/components/layout/panel";
import type { CloudCredentials } from "@/platform/cloud-store";

interface Props {
  form: UseFormReturn<CloudCredentials>;
  onEdit(): void;
  onSubmit(): void;
}

export function CredentialsPanel({ form: { control, setFocus }, onEdit, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const fieldProps = { control, autoCapitalize: "none", autoCorrect: false, onChange: onEdit } as const;
  return (
    <Panel>
      <FormTextField
        {...fieldProps}
        name="serverUrl"
        label={t("sync.setup.serverUrl")}
        placeholder={t("sync.setup.serverUrlPlaceholder")}
        hint={t("sync.setup.serverUrlHint")}
        inputMode="url"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("username")}
      />
      <FormTextField
        {...fieldProps}
        name="username"
        label={t("sync.setup.username")}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormTextField
        {...fieldProps}
        name="password"
        label={t("sync.setup.password")}
        hint={t("sync.setup.passwordHint")}
        autoComplete="current-password"
        secureTextEntry={!isPasswordVisible}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
        action={{
          icon: isPasswordVisible ? "eye-off-outline" : "eye-outline",
          label: t(isPasswordVisible ? "sync.setup.hidePassword" : "sync.setup.showPassword"),
          onPress: () => setIsPasswordVisible(!isPasswordVisible),
        }}
      />
    </Panel>
  );
}
