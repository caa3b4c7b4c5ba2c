import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { ButtonRow } from "@/components/form/button-row";
import { Panel } from "@/components/layout/panel";
import { Screen } from "@/components/layout/screen";
import { ScrollContent } from "@/components/layout/scroll-content";
import { Illustration } from "@/components/status/illustration";
import { Notice } from "@/components/status/notice";
import { SIZE, SPACING } from "@/constants/dimensions";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useSyncSetup } from "@/hooks/sync/useSyncSetup";
import type { CloudAccount } from "@/platform/cloud-store";

import { CredentialsPanel } from "./credentials-panel";
import { SyncErrorNotice } from "./sync-error-notice";

const BUTTONS = [
  { action: "test", variant: "tonal" },
  { action: "connect", variant: "primary" },
] as const;

interface Props {
  account: CloudAccount | null;
}

export function SyncSetupForm({ account }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { form, pendingAction, testResult, submitForm, clearTestResult, confirmRemoval } = useSyncSetup(account);
  const footer = (
    <>
      {testResult === "passed" && (
        <Notice tone="success" title={t("sync.setup.passed.title")} message={t("sync.setup.passed.message")} />
      )}
      {testResult && testResult !== "passed" && <SyncErrorNotice code={testResult} />}
      <ButtonRow
        buttons={BUTTONS.map(({ action, variant }) => ({
          variant,
          label: t(`sync.setup.${action}`),
          isLoading: pendingAction === action,
          isDisabled: pendingAction !== null,
          onPress: () => submitForm(action),
        }))}
      />
    </>
  );
  return (
    <Screen title={t("sync.setup.title")} onBack={navigation.goBack} footer={footer}>
      <ScrollContent>
        <Panel style={styles.introduction}>
          <Illustration name="sync" width={SIZE.smallIllustration} />
          <View style={styles.texts}>
            <Text variant="section">{t("sync.setup.headline")}</Text>
            <Text variant="secondary">{t("sync.setup.introduction")}</Text>
          </View>
        </Panel>
        <CredentialsPanel form={form} onEdit={clearTestResult} onSubmit={() => submitForm("connect")} />
        <Notice tone="info" icon="lock-outline" message={t("sync.setup.privacy")} />
        {account && (
          <Button variant="dangerTonal" icon="logout" label={t("sync.setup.remove.button")} onPress={confirmRemoval} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  texts: { flex: 1, gap: SPACING.xs },
});
