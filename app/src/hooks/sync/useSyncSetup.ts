import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useConfirmation } from "@/hooks/app/useConfirmation";
import { useLeaveConfirmation } from "@/hooks/app/useLeaveConfirmation";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useRecordMutation } from "@/hooks/records/useRecordMutation";
import type { CloudAccount, CloudCredentials } from "@/platform/cloud-store";
import { connectAccount, removeAccount, testConnection } from "@/services/sync/sync-setup";
import { getSyncErrorCode, type SyncErrorCode } from "@/services/sync/sync-state";
import { createCredentialsSchema } from "@/utils/sync/credentials-schema";

/** Both test the connection; "connect" then stores the account and turns sync on. */
type SubmitAction = "test" | "connect";

interface SyncSetup {
  form: UseFormReturn<CloudCredentials>;
  pendingAction: SubmitAction | null;
  /** Of the last connection test, until a field changes. */
  testResult: SyncErrorCode | "passed" | null;
  submitForm(action: SubmitAction): void;
  clearTestResult(): void;
  confirmRemoval(): void;
}

export function useSyncSetup(account: CloudAccount | null): SyncSetup {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const askConfirmation = useConfirmation();
  const form = useForm<CloudCredentials>({
    resolver: zodResolver(createCredentialsSchema(t)),
    // The stored password is left out: the form could show it, or send it to an edited address.
    defaultValues: { serverUrl: account?.serverUrl ?? "", username: account?.username ?? "", password: "" },
  });
  const markSaved = useLeaveConfirmation(form.formState.isDirty, {
    title: t("sync.setup.discard.title"),
    message: t("sync.setup.discard.message"),
  });
  const connectionTest = useMutation({
    mutationFn: (input: { credentials: CloudCredentials; action: SubmitAction }) =>
      testConnection(context, input.credentials),
  });
  const connection = useRecordMutation(connectAccount);
  const removal = useRecordMutation(removeAccount);

  function leaveScreen(): void {
    markSaved();
    navigation.goBack();
  }

  function submitForm(action: SubmitAction): void {
    // Not called once the user has left the screen or changed a field.
    function handleTestSuccess(testedAccount: CloudAccount): void {
      if (action === "connect") connection.mutate(testedAccount, { onSuccess: leaveScreen });
    }

    void form.handleSubmit((credentials) => {
      Keyboard.dismiss();
      connectionTest.mutate({ credentials, action }, { onSuccess: handleTestSuccess });
    })();
  }

  function confirmRemoval(): void {
    askConfirmation({
      title: t("sync.setup.remove.title"),
      message: t("sync.setup.remove.message"),
      confirmLabel: t("sync.setup.remove.confirm"),
      isDestructive: true,
      onConfirm: () => removal.mutate(undefined, { onSuccess: leaveScreen }),
    });
  }

  const lastAction = connectionTest.variables?.action ?? null;
  const successResult = connectionTest.isSuccess && lastAction === "test" ? "passed" : null;
  return {
    form,
    pendingAction: connectionTest.isPending || connection.isPending ? lastAction : null,
    testResult: connectionTest.isError ? getSyncErrorCode(connectionTest.error) : successResult,
    submitForm,
    clearTestResult: connectionTest.reset,
    confirmRemoval,
  };
}
