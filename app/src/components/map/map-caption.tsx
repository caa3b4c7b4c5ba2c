import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { OVERLAY_COLORS } from "@/constants/colors";
import { RADIUS, SIZE, SPACING } from "@/constants/dimensions";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { MapViewport } from "@/types/map";
import { calculateScaleBar } from "@/utils/format/scale-bar";

interface Props {
  viewport: MapViewport | null;
}

/** The scale bar and the attribution. */
export function MapCaption({ viewport }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const scaleBar = viewport && calculateScaleBar(viewport, SIZE.scaleBar, formatter);
  return (
    <View testID="map-caption" style={styles.caption}>
      {scaleBar && (
        <View accessible role="img" aria-label={t("map.scaleLabel", { distance: scaleBar.label })} style={styles.scale}>
          <View style={[styles.bar, { width: scaleBar.width }]} />
          <Text variant="caption" allowFontScaling={false} style={styles.text}>
            {scaleBar.label}
          </Text>
        </View>
      )}
      <Text variant="caption" allowFontScaling={false} style={styles.text}>
        {t("map.attribution")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { padding: SPACING.xs, borderRadius: RADIUS, backgroundColor: OVERLAY_COLORS.textBackground },
  scale: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  bar: { height: SIZE.progressBar, borderWidth: SIZE.border, borderTopWidth: 0, borderColor: OVERLAY_COLORS.text },
  text: { color: OVERLAY_COLORS.text },
});
