import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { DARK_COLORS } from "@/constants/colors";
import { RADIUS, SPACING } from "@/constants/dimensions";
import type { Photo } from "@/types/records";

import { PhotoThumbnail } from "./photo-thumbnail";
import { PhotoViewer } from "./photo-viewer";

interface Props {
  /** Must not be empty. */
  photos: Photo[];
}

const COLUMN_COUNT = 3;
const MAX_TILE_COUNT = 9;

/** The first photos as tiles, each of which opens the viewer on all of them. */
export function PhotoGrid({ photos }: Props): ReactElement {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const hiddenCount = photos.length - MAX_TILE_COUNT;
  return (
    <View style={styles.grid}>
      {photos.slice(0, MAX_TILE_COUNT).map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={`${t("photo.position", { number: index + 1, total: photos.length })} ${photo.caption}`.trim()}
          onPress={() => setOpenIndex(index)}
          style={styles.tile}
        >
          <PhotoThumbnail photoId={photo.id} width="100%" />
          {hiddenCount > 0 && index === MAX_TILE_COUNT - 1 && (
            <View style={[StyleSheet.absoluteFill, styles.overflow]}>
              <Text variant="figure" color="snow">{`+${hiddenCount}`}</Text>
            </View>
          )}
        </Touchable>
      ))}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const TILE_PADDING = SPACING.xs / 2;

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -TILE_PADDING },
  // Rounded down, so that a rounding error cannot wrap the last column.
  tile: { width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`, padding: TILE_PADDING },
  overflow: {
    alignItems: "center",
    justifyContent: "center",
    margin: TILE_PADDING,
    borderRadius: RADIUS,
    backgroundColor: DARK_COLORS.backdrop,
  },
});
