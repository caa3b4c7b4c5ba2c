import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useConfirmation } from "@/hooks/app/useConfirmation";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useToast } from "@/hooks/app/useToast";
import { addPhotos, type PhotoProgress, type PhotoSource } from "@/services/photo/add-photos";

interface AddPhotosActions {
  takePhoto(): void;
  pickPhotos(): void;
  /** Skips the photos that are not stored yet. */
  cancelAdding(): void;
  isAdding: boolean;
  /** Null until the user has chosen the photos. */
  progress: PhotoProgress | null;
}

/** Adds photos to a hike, and tells the user of a denied permission or a failure. */
export function useAddPhotos(hikeId: string): AddPhotosActions {
  const { t } = useTranslation();
  const context = useServiceContext();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  const abortControllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<PhotoProgress | null>(null);
  const { photoPicker, systemSettings } = context.platform;

  function explainCameraPermission(): void {
    askConfirmation({
      title: t("photo.cameraDenied.title"),
      message: t("photo.cameraDenied.message"),
      confirmLabel: t("common.actions.openSettings"),
      onConfirm: () => void systemSettings.openAppSettings(),
    });
  }

  const { mutate, isPending } = useMutation({
    async mutationFn(source: PhotoSource) {
      if (source === "camera" && !(await photoPicker.requestCameraPermission())) return explainCameraPermission();
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      const { failedCount } = await addPhotos(context, { hikeId, source, signal, onProgress: setProgress });
      if (failedCount > 0) showToast(t("photo.addFailed", { count: failedCount }));
    },
    onError: (_error, source) => showToast(t(`photo.openFailed.${source}`)),
    onSettled: () => setProgress(null),
  });

  return {
    takePhoto: () => mutate("camera"),
    pickPhotos: () => mutate("library"),
    cancelAdding: () => abortControllerRef.current?.abort(),
    isAdding: isPending,
    progress,
  };
}
