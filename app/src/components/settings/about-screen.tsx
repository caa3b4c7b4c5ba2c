import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { ListRow } from "@/components/layout/list-row";
import { Panel } from "@/components/layout/panel";
import { RowGroup } from "@/components/layout/row-group";
import { Screen } from "@/components/layout/screen";
import { ScrollContent } from "@/components/layout/scroll-content";
import { Illustration } from "@/components/status/illustration";
import { SafetyNotice } from "@/components/status/safety-notice";
import { SPACING } from "@/constants/dimensions";
import { useOpenWebPage } from "@/hooks/app/useOpenWebPage";
import type { ScreenProps } from "@/types/navigation";

const PRIVACY_TOPICS = [
  { key: "sync", icon: "lock-outline" },
  { key: "map", icon: "map-outline" },
  { key: "routing", icon: "map-marker-path" },
  { key: "weather", icon: "weather-lightning" },
  { key: "search", icon: "magnify" },
] as const;

const CREDITS = [
  { key: "map", url: "https://www.openstreetmap.org/copyright" },
  { key: "elevation", url: "https://dataspace.copernicus.eu" },
  { key: "zones", url: "https://www.geo.admin.ch" },
  { key: "weather", url: "https://open-meteo.com" },
  { key: "reports", url: "https://www.camptocamp.org" },
] as const;

export function AboutScreen({ navigation }: ScreenProps<"About">): ReactElement {
  const { t } = useTranslation();
  const openWebPage = useOpenWebPage();
  return (
    <Screen title={t("settings.about.title")} onBack={navigation.goBack}>
      <ScrollContent>
        <Panel style={styles.identity}>
          <Illustration name="cairn" />
          <Text variant="title">{t("settings.appName")}</Text>
          <Text variant="secondary">{t("settings.about.version", { version: Constants.expoConfig?.version })}</Text>
        </Panel>
        <SafetyNotice />
        <Panel title={t("settings.about.privacyTitle")}>
          <RowGroup>
            {PRIVACY_TOPICS.map(({ key, icon }) => (
              <ListRow
                key={key}
                icon={icon}
                title={t(`settings.about.privacy.${key}.title`)}
                description={t(`settings.about.privacy.${key}.text`)}
              />
            ))}
          </RowGroup>
        </Panel>
        <Panel title={t("settings.about.creditsTitle")}>
          <RowGroup>
            {CREDITS.map(({ key, url }) => (
              <ListRow
                key={key}
                title={t(`settings.about.credits.${key}.title`)}
                description={t(`settings.about.credits.${key}.text`)}
                trailing={<Icon name="open-in-new" size="md" color="outline" />}
                onPress={() => openWebPage(url)}
              />
            ))}
          </RowGroup>
        </Panel>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: SPACING.xs },
});
