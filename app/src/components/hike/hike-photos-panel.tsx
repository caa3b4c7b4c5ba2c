import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/dialog/action-sheet";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { PhotoGrid } from "@/components/photo/photo-grid";
import { ProgressBar } from "@/components/status/progress-bar";
import { useAddPhotos } from "@/hooks/photo/useAddPhotos";
import type { Photo } from "@/types/records";

interface Props {
  hikeId: string;
  photos: Photo[];
}

export function HikePhotosPanel({ hikeId, photos }: Props): ReactElement {
  const { t } = useTranslation();
  const { takePhoto, pickPhotos, cancelAdding, isAdding, progress } = useAddPhotos(hikeId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Panel
      title={t("photo.title")}
      action={
        progress
          ? { label: t("common.actions.cancel"), onPress: cancelAdding }
          : {
              label: t("photo.add"),
              icon: "camera-plus-outline",
              isLoading: isAdding,
              onPress: () => setIsSheetOpen(true),
            }
      }
    >
      {photos.length > 0 && <PhotoGrid photos={photos} />}
      {photos.length === 0 && !progress && <Text variant="secondary">{t("photo.empty")}</Text>}
      {progress && (
        <>
          <Text variant="secondary">
            {t("photo.adding", { number: progress.processedCount + 1, total: progress.totalCount })}
          </Text>
          <ProgressBar fraction={progress.processedCount / progress.totalCount} label={t("photo.add")} />
        </>
      )}
      {isSheetOpen && (
        <ActionSheet
          title={t("photo.add")}
          actions={[
            { title: t("photo.pick"), icon: "image-multiple-outline", onPress: pickPhotos },
            { title: t("photo.take"), icon: "camera-outline", onPress: takePhoto },
          ]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Panel>
  );
}
