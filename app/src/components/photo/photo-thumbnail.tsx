import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, type DimensionValue } from "react-native";

import { RADIUS, SIZE } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { getThumbnailPath } from "@/utils/record/photo-paths";

interface Props {
  photoId: string;
  width?: DimensionValue;
}

/** A decorative square; the control around it needs a label. */
export function PhotoThumbnail({ photoId, width = SIZE.thumbnail }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { documents } = useServiceContext().platform;
  return (
    <Image
      source={{ uri: documents.getUri(getThumbnailPath(photoId)) }}
      recyclingKey={photoId}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      accessibilityLabel=""
      style={[styles.image, { width, backgroundColor: colors.surfaceVariant }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1, borderRadius: RADIUS },
});
