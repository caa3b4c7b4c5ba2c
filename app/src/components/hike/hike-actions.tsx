import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/form/button";
import { ButtonRow } from "@/components/form/button-row";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useConfirmation } from "@/hooks/app/useConfirmation";
import { useToast } from "@/hooks/app/useToast";
import { useExportGpx } from "@/hooks/gpx/useExportGpx";
import { useRecordMutation } from "@/hooks/records/useRecordMutation";
import { deleteHike } from "@/services/hike/delete-hike";
import { saveImportedRoute } from "@/services/plan/imported-route";
import type { Track } from "@/types/geo";
import type { Hike } from "@/types/records";

interface Props {
  hike: Hike;
  track: Track;
}

export function HikeActions({ hike, track }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  const gpxExport = useExportGpx();
  const routeCreation = useRecordMutation(saveImportedRoute);
  const deletion = useRecordMutation(deleteHike);

  function planAgain(): void {
    routeCreation.mutate(
      { name: hike.name, segments: track },
      { onSuccess: (routeId) => navigation.navigate("RouteDetail", { routeId }) },
    );
  }

  function handleDeleted(): void {
    showToast(t("hike.delete.done"));
    navigation.goBack();
  }

  function confirmDeletion(): void {
    askConfirmation({
      title: t("hike.delete.title"),
      message: t("hike.delete.message", { name: hike.name }),
      confirmLabel: t("common.actions.delete"),
      isDestructive: true,
      onConfirm: () => deletion.mutate(hike.id, { onSuccess: handleDeleted }),
    });
  }

  return (
    <>
      <ButtonRow
        buttons={[
          {
            label: t("common.actions.exportGpx"),
            icon: "export-variant",
            variant: "tonal",
            isLoading: gpxExport.isPending,
            onPress: () => gpxExport.mutate({ hikeId: hike.id }),
          },
          {
            label: t("hike.planAgain"),
            icon: "compass-outline",
            variant: "tonal",
            isDisabled: hike.distanceM === 0,
            isLoading: routeCreation.isPending,
            onPress: planAgain,
          },
        ]}
      />
      <Button
        label={t("hike.delete.action")}
        icon="trash-can-outline"
        variant="dangerTonal"
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
}
