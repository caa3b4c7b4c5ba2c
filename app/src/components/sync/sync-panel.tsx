import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/form/button";
import { SwitchRow } from "@/components/form/switch-row";
import { ListRow } from "@/components/layout/list-row";
import { Panel } from "@/components/layout/panel";
import { RowGroup } from "@/components/layout/row-group";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useToast } from "@/hooks/app/useToast";
import { useCloudAccount } from "@/hooks/sync/useCloudAccount";
import { requestSync } from "@/services/sync/sync-runner";
import { disableSync, enableSync } from "@/services/sync/sync-setup";
import { syncStateAtom } from "@/services/sync/sync-state";

import { SyncDetails } from "./sync-details";
import { SyncStatusRow } from "./sync-status-row";

/** The sync switch and status, shown in the Settings tab. */
export function SyncPanel(): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const account = useCloudAccount().data;
  const state = useAtomValue(syncStateAtom);

  function openSetup(): void {
    navigation.navigate("SyncSetup");
  }

  function toggleSync(isOn: boolean): void {
    if (isOn && !account) openSetup();
    else (isOn ? enableSync(context) : disableSync(context)).catch(() => showToast(t("common.status.saveFailed")));
  }

  return (
    <Panel title={t("sync.title")}>
      <RowGroup>
        <SwitchRow
          icon={state.enabled ? "cloud-sync-outline" : "cloud-off-outline"}
          title={t("sync.switch.title")}
          description={t(state.enabled ? "sync.switch.on" : "sync.switch.off")}
          value={state.enabled}
          onChange={toggleSync}
        />
        {account && (
          <ListRow
            icon="account-key-outline"
            title={new URL(account.serverUrl).hostname}
            description={t("sync.signedInAs", { username: account.username })}
            onPress={openSetup}
          />
        )}
        {state.status !== "off" && <SyncStatusRow activity={state} lastSyncAt={state.lastSyncAt} />}
      </RowGroup>
      {state.status !== "off" && (
        <>
          <SyncDetails activity={state} onOpenSetup={openSetup} />
          <Button
            variant="tonal"
            icon="sync"
            label={t("sync.syncNow")}
            isLoading={state.status === "syncing"}
            onPress={() => void requestSync(context)}
          />
        </>
      )}
    </Panel>
  );
}
