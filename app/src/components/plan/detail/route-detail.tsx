import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/dialog/action-sheet";
import { NameDialog } from "@/components/dialog/name-dialog";
import { Button } from "@/components/form/button";
import { Screen } from "@/components/layout/screen";
import { RouteDownloadBar } from "@/components/offline/route-download-bar";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useConfirmation } from "@/hooks/app/useConfirmation";
import { useExportGpx } from "@/hooks/gpx/useExportGpx";
import { useDeleteRoute, useUpdateRoute } from "@/hooks/plan/useRouteMutations";
import { useStartRecording } from "@/hooks/recording/useStartRecording";
import type { PlannedRoute } from "@/types/records";

import { RouteDetailContent } from "./route-detail-content";

interface Props {
  route: PlannedRoute;
}

/** A saved route's screen, with its actions. */
export function RouteDetail({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const askConfirmation = useConfirmation();
  const startRecording = useStartRecording();
  const gpxExport = useExportGpx();
  const update = useUpdateRoute(route.id);
  const deletion = useDeleteRoute(route.id);
  const [openModal, setOpenModal] = useState<"actions" | "rename" | null>(null);
  const closeModal = (): void => setOpenModal(null);

  function confirmDeletion(): void {
    askConfirmation({
      title: t("plan.detail.deleteTitle"),
      message: t("plan.detail.deleteMessage", { name: route.name }),
      confirmLabel: t("common.actions.delete"),
      isDestructive: true,
      onConfirm: () => deletion.mutate(undefined, { onSuccess: () => navigation.goBack() }),
    });
  }

  return (
    <Screen
      title={t("plan.detail.title")}
      onBack={navigation.goBack}
      actions={[
        {
          icon: "pencil-outline",
          label: t(route.source === "imported" ? "plan.detail.editCopy" : "common.actions.edit"),
          onPress: () => navigation.navigate("RouteEditor", { routeId: route.id }),
        },
        {
          icon: "export-variant",
          label: t("common.actions.exportGpx"),
          isDisabled: gpxExport.isPending,
          onPress: () => gpxExport.mutate({ routeId: route.id }),
        },
        { icon: "dots-vertical", label: t("common.actions.more"), onPress: () => setOpenModal("actions") },
      ]}
      footer={
        <>
          <RouteDownloadBar route={route} />
          <Button
            variant="record"
            icon="record-circle-outline"
            label={t("plan.detail.startRecording")}
            onPress={() => startRecording(route.id)}
          />
        </>
      }
    >
      <RouteDetailContent route={route} onDateChange={(plannedDate) => update.mutate({ plannedDate })} />
      {openModal === "actions" && (
        <ActionSheet
          title={route.name}
          onClose={closeModal}
          actions={[
            { icon: "rename-outline", title: t("common.actions.rename"), onPress: () => setOpenModal("rename") },
            { icon: "trash-can-outline", tone: "danger", title: t("common.actions.delete"), onPress: confirmDeletion },
          ]}
        />
      )}
      {openModal === "rename" && (
        <NameDialog
          title={t("common.actions.rename")}
          initialName={route.name}
          isSaving={update.isPending}
          onSave={(name) => update.mutate({ name }, { onSuccess: closeModal })}
          onCancel={closeModal}
        />
      )}
    </Screen>
  );
}
