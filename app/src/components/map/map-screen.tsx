import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { OVERLAY_COLORS } from "@/constants/colors";
import { MAP_COLORS } from "@/constants/map-colors";
import { useDefaultCamera } from "@/hooks/map/useDefaultCamera";

import { BrowseMap } from "./browse-map";

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const initialCamera = useDefaultCamera();
  if (!initialCamera) {
    return (
      <ActivityIndicator aria-label={t("common.status.loading")} color={OVERLAY_COLORS.route} style={styles.loading} />
    );
  }
  return <BrowseMap initialCamera={initialCamera} />;
}

const styles = StyleSheet.create({
  loading: { flex: 1, backgroundColor: MAP_COLORS.ground },
});
