import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/layout/list-row";
import { Panel } from "@/components/layout/panel";
import { RowGroup } from "@/components/layout/row-group";
import { Screen } from "@/components/layout/screen";
import { ScrollContent } from "@/components/layout/scroll-content";
import { AlertsPanel } from "@/components/recording/alerts-panel";
import { SyncPanel } from "@/components/sync/sync-panel";
import type { ScreenProps } from "@/types/navigation";

import { DataPanel } from "./data-panel";
import { DisplayPanel } from "./display-panel";

export function SettingsScreen({ navigation }: ScreenProps<"SettingsHome">): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.tabs.settings")}>
      <ScrollContent>
        <AlertsPanel />
        <SyncPanel />
        <DataPanel />
        <DisplayPanel />
        <Panel>
          <RowGroup>
            <ListRow
              icon="information-outline"
              title={t("settings.about.title")}
              description={t("settings.about.description")}
              onPress={() => navigation.navigate("About")}
            />
          </RowGroup>
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
