import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { HikeRow } from "@/components/archive/hike-row";
import { ListEntry } from "@/components/archive/list-entry";
import { DetailTitle } from "@/components/display/detail-title";
import { HikeStatistics } from "@/components/hike/hike-statistics";
import { Panel } from "@/components/layout/panel";
import { VirtualList } from "@/components/layout/virtual-list";
import { SPACING } from "@/constants/dimensions";
import { DAY_MS } from "@/constants/time";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { CollectionDetails } from "@/services/collection/collection-details";
import { formatDateSpan } from "@/utils/hike/period-text";

import { CollectionMap } from "./collection-map";

interface Props {
  /** Must have at least one hike. */
  details: CollectionDetails;
}

export function CollectionContent({ details: { collection, hikes, totals } }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();

  /** Numbers the days of a multi-day hike and the stages of a long trail. */
  function getHeading(index: number): string | undefined {
    if (collection.kind === "longTrail") return t("collection.stage", { number: index + 1 });
    if (collection.kind !== "multiDay") return index === 0 ? t("archive.hikes") : undefined;
    const { localDate } = hikes[index];
    if (index > 0 && localDate === hikes[index - 1].localDate) return undefined;
    return t("collection.day", { number: (Date.parse(localDate) - Date.parse(hikes[0].localDate)) / DAY_MS + 1 });
  }

  const ascentCount = hikes.flatMap((hike) => hike.summitNames).length;
  const facts = [
    t(`collection.kinds.${collection.kind}`),
    t("archive.hikeCount", { count: hikes.length }),
    ascentCount > 0 && t("collection.summitAscents", { count: ascentCount }),
  ];
  return (
    <VirtualList
      data={hikes}
      keyExtractor={(hike) => hike.id}
      renderItem={({ item, index }) => (
        <ListEntry heading={getHeading(index)}>
          <HikeRow hike={item} hasYear onPress={() => navigation.navigate("HikeDetail", { hikeId: item.id })} />
        </ListEntry>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <CollectionMap hikes={hikes} />
          <Panel>
            <DetailTitle
              title={collection.name}
              subtitle={`${facts.filter(Boolean).join(" · ")}\n${formatDateSpan(totals, formatter)}`}
            />
            <Divider />
            <HikeStatistics statistics={totals} />
          </Panel>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
