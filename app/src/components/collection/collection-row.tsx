import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/display/badge";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { ThumbnailCard } from "@/components/display/thumbnail-card";
import { PhotoThumbnail } from "@/components/photo/photo-thumbnail";
import { RADIUS, SIZE } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import type { CollectionSummary } from "@/types/archive";

import { COLLECTION_ICONS } from "./collection-icons";

interface Props {
  collection: CollectionSummary;
  onPress(): void;
}

export function CollectionRow({ collection: { name, kind, totals, coverPhotoId }, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const thumbnail = coverPhotoId ? (
    <PhotoThumbnail photoId={coverPhotoId} />
  ) : (
    <View style={[styles.tile, { backgroundColor: colors.infoContainer }]}>
      <Icon name={COLLECTION_ICONS[kind]} size="xl" color="primary" />
    </View>
  );
  return (
    <ThumbnailCard
      thumbnail={thumbnail}
      title={name}
      figures={totals.hikeCount > 0 ? { ...totals, durationS: totals.movingTimeS } : null}
      onPress={onPress}
    >
      <Text variant="secondary">{t("archive.hikeCount", { count: totals.hikeCount })}</Text>
      <Badge tone="info" icon={COLLECTION_ICONS[kind]} label={t(`collection.kinds.${kind}`)} />
    </ThumbnailCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.thumbnail,
    height: SIZE.thumbnail,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS,
  },
});
