import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Text } from "@/components/display/text";
import { ListRow } from "@/components/layout/list-row";
import { Panel } from "@/components/layout/panel";
import { SPACING } from "@/constants/dimensions";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { LoggedSummit } from "@/types/archive";

interface Props {
  summit: LoggedSummit;
}

export function SummitRow({ summit }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  return (
    <Panel style={styles.panel}>
      <ListRow
        icon="image-filter-hdr"
        tone="highlight"
        title={summit.name ?? t("summit.unnamed")}
        description={`${t("summit.ascentCount", { count: summit.ascentCount })} · ${formatter.formatDate(summit.lastDate)}`}
        trailing={<Text variant="section">{formatter.formatElevation(summit.eleM).text}</Text>}
        onPress={() => navigation.navigate("SummitDetail", { summitId: summit.id })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: SPACING.xs, paddingVertical: SPACING.xs },
});
