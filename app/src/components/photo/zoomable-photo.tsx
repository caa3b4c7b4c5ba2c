import { Zoomable } from "@likashefqet/react-native-image-zoom";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useServiceContext } from "@/hooks/app/useServiceContext";
import type { Photo } from "@/types/records";
import { getPhotoPath, getThumbnailPath } from "@/utils/record/photo-paths";

interface Props {
  photo: Photo;
  width: number;
  height: number;
}

export function ZoomablePhoto({ photo, width, height }: Props): ReactElement {
  const { t } = useTranslation();
  const { documents } = useServiceContext().platform;
  return (
    <View style={[styles.page, { width, height }]}>
      <Zoomable isDoubleTapEnabled>
        <Image
          source={{ uri: documents.getUri(getPhotoPath(photo.id)) }}
          placeholder={{ uri: documents.getUri(getThumbnailPath(photo.id)) }}
          contentFit="contain"
          placeholderContentFit="contain"
          cachePolicy="none"
          accessible
          accessibilityLabel={photo.caption || t("photo.untitled")}
          style={StyleSheet.absoluteFill}
        />
      </Zoomable>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: "hidden" },
});
