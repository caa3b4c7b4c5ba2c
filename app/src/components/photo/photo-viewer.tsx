import { StatusBar } from "expo-status-bar";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ModalLayer } from "@/components/dialog/modal-layer";
import { Text } from "@/components/display/text";
import { AutosavedTextField } from "@/components/form/autosaved-text-field";
import { IconButton } from "@/components/form/icon-button";
import { SIZE, SPACING } from "@/constants/dimensions";
import { DARK_THEME } from "@/constants/theme";
import { updateCaption } from "@/db/photo-repository";
import { useConfirmation } from "@/hooks/app/useConfirmation";
import { useHikeDetails } from "@/hooks/hike/useHikeDetails";
import { useHikeTrack } from "@/hooks/hike/useHikeTrack";
import { useRecordMutation } from "@/hooks/records/useRecordMutation";
import { useFormatter } from "@/hooks/settings/useFormatter";
import { deletePhoto } from "@/services/photo/delete-photos";
import type { LatLon } from "@/types/geo";
import type { Photo } from "@/types/records";
import { locatePhotos } from "@/utils/photo/position";

import { PhotoMap } from "./photo-map";
import { PhotoPager } from "./photo-pager";

interface Props {
  /** Must not be empty. */
  photos: Photo[];
  initialIndex: number;
  onClose(): void;
}

/** Shows photos in full screen, always on the dark theme; open while it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const insets = useSafeAreaInsets();
  const askConfirmation = useConfirmation();
  const deletion = useRecordMutation(deletePhoto);
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [mapPosition, setMapPosition] = useState<LatLon | null>(null);
  // Deleting the last photo leaves `pageIndex` past the end.
  const index = Math.min(pageIndex, photos.length - 1);
  const photo = photos[index];
  const timeZone = useHikeDetails(photo.hikeId).data?.hike.timeZone;
  const track = useHikeTrack(photo.hikeId).data;
  const [position] = useMemo(() => locatePhotos([photo], track ?? []), [photo, track]);

  function confirmDeletion(): void {
    askConfirmation({
      title: t("photo.delete.title"),
      message: t("photo.delete.message"),
      confirmLabel: t("common.actions.delete"),
      isDestructive: true,
      onConfirm: () => deletion.mutate(photo.id),
    });
  }

  return (
    <>
      <ModalLayer alignment="center" onDismiss={onClose}>
        <ThemeProvider theme={DARK_THEME}>
          <StatusBar style="light" />
          <View style={[StyleSheet.absoluteFill, styles.background]} />
          <View
            role="dialog"
            aria-modal
            aria-label={t("photo.title")}
            aria-hidden={mapPosition !== null}
            style={[styles.viewer, { paddingBottom: insets.bottom }]}
          >
            <View style={styles.header}>
              <IconButton icon="close" label={t("common.actions.close")} onPress={onClose} />
              <View style={styles.titles}>
                <Text role="heading" aria-live="polite" variant="section">
                  {t("photo.position", { number: index + 1, total: photos.length })}
                </Text>
                {photo.takenAt !== null && timeZone !== undefined && (
                  <Text variant="secondary">{formatter.formatDateTime(photo.takenAt, timeZone)}</Text>
                )}
              </View>
              {position && (
                <IconButton
                  icon="map-marker-outline"
                  label={t("photo.showOnMap")}
                  onPress={() => setMapPosition(position)}
                />
              )}
              <IconButton icon="trash-can-outline" label={t("photo.delete.action")} onPress={confirmDeletion} />
            </View>
            {/* The key restarts the list on the current page, which a deletion may have left unrendered. */}
            <PhotoPager key={photos.length} photos={photos} index={index} onIndexChange={setPageIndex} />
            <View style={styles.footer}>
              <AutosavedTextField
                key={photo.id}
                recordId={photo.id}
                storedText={photo.caption}
                writeText={updateCaption}
                label={t("photo.caption")}
                placeholder={t("photo.captionPlaceholder")}
                scrollEnabled
                style={styles.caption}
              />
            </View>
          </View>
        </ThemeProvider>
      </ModalLayer>
      {mapPosition && <PhotoMap position={mapPosition} track={track} onClose={() => setMapPosition(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: DARK_THEME.colors.background },
  // Takes back the space that a modal layer leaves above a sheet.
  viewer: { flex: 1, marginTop: -SPACING.xl },
  header: { flexDirection: "row", alignItems: "center", minHeight: SIZE.header, paddingHorizontal: SPACING.xs },
  titles: { flex: 1 },
  footer: { padding: SPACING.md },
  caption: { minHeight: SIZE.touchTarget, maxHeight: SIZE.textArea },
});
