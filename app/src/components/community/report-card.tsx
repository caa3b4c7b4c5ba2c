import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/display/icon";
import { IconTile } from "@/components/display/icon-tile";
import { Text } from "@/components/display/text";
import type { ButtonProps } from "@/components/form/button";
import { ButtonRow } from "@/components/form/button-row";
import { Touchable } from "@/components/form/touchable";
import { Panel } from "@/components/layout/panel";
import { SIZE, SPACING } from "@/constants/dimensions";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { Report } from "@/types/api";

interface Props {
  report: Report;
  isDownloading: boolean;
  onOpen(): void;
  onDownload(): void;
  onCancelDownload(): void;
}

export function ReportCard({ report, isDownloading, onOpen, onDownload, onCancelDownload }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { title, region, date, author, gpxUrl } = report;
  const byline = [date && formatter.formatDate(date), author && t("community.author", { author })].filter(Boolean);
  const buttons: ButtonProps[] = [
    {
      variant: "tonal",
      icon: "map-marker-path",
      label: t("community.useAsRoute"),
      isLoading: isDownloading,
      onPress: onDownload,
    },
  ];
  if (isDownloading) buttons.push({ variant: "text", label: t("common.actions.cancel"), onPress: onCancelDownload });

  return (
    <Panel style={styles.card}>
      <Touchable role="link" accessibilityHint={t("community.readReport")} onPress={() => onOpen()} style={styles.link}>
        <IconTile icon={gpxUrl ? "map-outline" : "text-long"} tone={gpxUrl ? "info" : "neutral"} />
        <View style={styles.texts}>
          <Text variant="section" numberOfLines={3}>
            {title}
          </Text>
          {region !== null && <Text variant="secondary">{region}</Text>}
          {byline.length > 0 && <Text variant="secondary">{byline.join(" · ")}</Text>}
        </View>
        <Icon name="open-in-new" size="md" color="outline" />
      </Touchable>
      {gpxUrl !== null && <ButtonRow buttons={buttons} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  link: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md, minHeight: SIZE.touchTarget },
  texts: { flex: 1 },
});
