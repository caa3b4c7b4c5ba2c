import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/display/badge";
import { LabeledText } from "@/components/display/labeled-text";
import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { SIZE, SPACING } from "@/constants/dimensions";
import { ZONE_COLORS } from "@/constants/map-colors";
import { useOpenWebPage } from "@/hooks/app/useOpenWebPage";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { RestrictionZone } from "@/types/api";
import type { IsoDate } from "@/types/records";
import { describePeriod } from "@/utils/zones/period-text";
import { isZoneValidOn } from "@/utils/zones/validity";

interface Props {
  zone: RestrictionZone;
  date: IsoDate;
}

export function ZoneDetails({ zone, date }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openWebPage = useOpenWebPage();
  const { url } = zone;
  const typeName = t(`zones.types.${zone.type}`);
  const isValid = isZoneValidOn(zone, date);
  return (
    <View style={styles.details}>
      <View style={[styles.heading, { borderColor: ZONE_COLORS[zone.type] }]}>
        <Text role="heading" variant="section">
          {zone.name ?? typeName}
        </Text>
        {zone.name !== null && <Text variant="secondary">{typeName}</Text>}
      </View>
      <View style={styles.badges}>
        <Badge
          tone={isValid ? "danger" : "neutral"}
          label={t(isValid ? "zones.appliesOn" : "zones.doesNotApplyOn", { date: formatter.formatDate(date) })}
        />
        {zone.isBinding !== null && <Badge label={t(zone.isBinding ? "zones.binding" : "zones.recommended")} />}
      </View>
      <LabeledText label={t("zones.rule")} text={zone.rule ?? t("zones.unknownRule")} />
      <LabeledText label={t("zones.period")} text={describePeriod(zone, formatter, t)} />
      <LabeledText label={t("zones.source")} text={t(`zones.sources.${zone.source}`)} />
      {url !== null && (
        <Button
          variant="tonal"
          icon="open-in-new"
          label={t("zones.moreInformation")}
          onPress={() => openWebPage(url)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.md, paddingVertical: SPACING.md },
  heading: { paddingLeft: SPACING.md, borderLeftWidth: SIZE.stripe },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
