import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { Stat } from "@/components/display/stat";
import { Text } from "@/components/display/text";
import { ListRow } from "@/components/layout/list-row";
import { Panel } from "@/components/layout/panel";
import { RowGroup } from "@/components/layout/row-group";
import { Illustration } from "@/components/status/illustration";
import { SIZE } from "@/constants/dimensions";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { LoggedSummit } from "@/types/archive";

interface Props {
  /** Highest first; at least one. */
  summits: LoggedSummit[];
}

export function SummitTotalsPanel({ summits }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const [highest] = summits;
  const ascentCount = summits.reduce((sum, summit) => sum + summit.ascentCount, 0);
  return (
    <Panel>
      <View style={styles.hero}>
        <View style={styles.figures}>
          <Stat variant="hero" label={t("common.tabs.summits")} measure={formatter.formatCount(summits.length)} />
          <Text variant="secondary">{t("summit.totalAscents", { count: ascentCount })}</Text>
        </View>
        <Illustration name="summit" width={SIZE.chart} />
      </View>
      <Divider />
      <RowGroup>
        <ListRow
          icon="trophy-outline"
          tone="highlight"
          title={t("summit.highest")}
          description={highest.name ?? t("summit.unnamed")}
          trailing={<Text variant="figure">{formatter.formatElevation(highest.eleM).text}</Text>}
          onPress={() => navigation.navigate("SummitDetail", { summitId: highest.id })}
        />
      </RowGroup>
    </Panel>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: "row", alignItems: "center" },
  figures: { flex: 1 },
});
