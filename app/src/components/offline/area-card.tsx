import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/display/badge";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { Panel } from "@/components/layout/panel";
import { SIZE, SPACING } from "@/constants/dimensions";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { OfflineArea } from "@/types/offline";

import { getDisplayedStatus, STATUS_APPEARANCES } from "./area-appearance";
import { AreaNotices } from "./area-notices";
import { formatAreaSummary } from "./area-texts";

interface Props {
  area: OfflineArea;
  onPress(): void;
}

export function AreaCard({ area, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const status = getDisplayedStatus(area);
  return (
    <Panel style={styles.card}>
      <Touchable style={styles.summary} onPress={() => onPress()}>
        <View style={styles.texts}>
          <Text variant="section" numberOfLines={2}>
            {area.name}
          </Text>
          <View style={styles.lastLine}>
            <Badge {...STATUS_APPEARANCES[status]} label={t(`offline.status.${status}`)} />
            <Text variant="secondary">{formatAreaSummary(area, formatter)}</Text>
          </View>
        </View>
        <Icon name="chevron-right" color="outline" />
      </Touchable>
      <AreaNotices area={area} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, minHeight: SIZE.row },
  texts: { flex: 1, gap: SPACING.xs },
  lastLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm, rowGap: SPACING.xs },
});
