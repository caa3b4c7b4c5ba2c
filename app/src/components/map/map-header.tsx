import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RADIUS, SIZE, SPACING } from "@/constants/dimensions";

import { ExpandedMap, type MapContentProps } from "./expanded-map";
import { MapButton } from "./map-button";
import { TopoMap } from "./topo-map";

interface Props extends MapContentProps {
  height?: number;
}

/** On a small phone, this leaves room for the figures below the map. */
const MAX_WINDOW_SHARE = 0.31;

/** A fixed map inside scrolling content, with a button that opens it in full screen. */
export function MapHeader({ height = SIZE.mapHeader, ...contentProps }: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const maxHeight = Math.round(useWindowDimensions().height * MAX_WINDOW_SHARE);
  return (
    <View style={[styles.header, { height, maxHeight }]}>
      <TopoMap {...contentProps} isInteractive={false} />
      <View style={styles.button}>
        <MapButton icon="arrow-expand" label={t("map.expand")} onPress={() => setIsExpanded(true)} />
      </View>
      {isExpanded && <ExpandedMap {...contentProps} onClose={() => setIsExpanded(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderRadius: RADIUS, overflow: "hidden" },
  button: { position: "absolute", top: SPACING.sm, right: SPACING.sm },
});
