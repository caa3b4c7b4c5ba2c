import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NameDialog } from "@/components/dialog/name-dialog";
import { Sheet } from "@/components/dialog/sheet";
import { StatGrid } from "@/components/display/stat-grid";
import { ListRow } from "@/components/layout/list-row";
import { RowGroup } from "@/components/layout/row-group";
import { updateAreaRow } from "@/db/offline-area-repository";
import { useConfirmation } from "@/hooks/app/useConfirmation";
import { useAreaMutation } from "@/hooks/offline/useAreaMutation";
import { useFormatter } from "@/hooks/settings/useFormatter";
import { cancelDownload, deleteOfflineArea, updateOfflineArea } from "@/services/offline/offline-areas";
import type { OfflineArea } from "@/types/offline";
import { toLocalDate } from "@/utils/date/local-date";
import { createMeasure, MISSING_MEASURE } from "@/utils/format/formatter";
import { isDownloaded } from "@/utils/offline/area-bounds";

import { AreaMap } from "./area-map";
import { AreaNotices } from "./area-notices";
import { formatExtent } from "./area-texts";

interface Props {
  area: OfflineArea;
  onClose(): void;
}

/** An area's outline, figures and actions. */
export function AreaSheet({ area, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const askConfirmation = useConfirmation();
  const update = useAreaMutation(updateOfflineArea);
  const cancellation = useAreaMutation(cancelDownload);
  const deletion = useAreaMutation(deleteOfflineArea);
  const renaming = useAreaMutation(({ db }, name: string) => updateAreaRow(db, area.id, { name }));
  const [isRenaming, setIsRenaming] = useState(false);
  const boxes = useMemo(() => [area.bbox], [area.bbox]);
  const date = area.downloadedAt === null ? null : formatter.formatDate(toLocalDate(area.downloadedAt));

  function confirmDeletion(): void {
    onClose();
    askConfirmation({
      title: t("offline.deleteTitle"),
      message: t("offline.deleteMessage", { name: area.name }),
      confirmLabel: t("common.actions.delete"),
      isDestructive: true,
      onConfirm: () => deletion.mutate(area.id),
    });
  }

  if (isRenaming) {
    return (
      <NameDialog
        title={t("common.actions.rename")}
        initialName={area.name}
        isSaving={renaming.isPending}
        onSave={(name) => renaming.mutate(name, { onSuccess: onClose })}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet title={area.name} onClose={onClose}>
      <AreaNotices area={area} />
      <AreaMap boxes={boxes} />
      <StatGrid
        stats={[
          { label: t("offline.stats.size"), measure: formatter.formatFileSize(date ? area.sizeBytes : null) },
          { label: t("offline.stats.extent"), measure: formatExtent(area.bbox, formatter) },
          { label: t("offline.stats.date"), measure: date ? createMeasure(date, "") : MISSING_MEASURE },
        ]}
      />
      <RowGroup>
        {area.status === "ready" && (
          <ListRow icon="refresh" title={t("offline.update")} trailing={null} onPress={() => update.mutate(area.id)} />
        )}
        {area.status === "failed" && isDownloaded(area) && (
          <ListRow
            icon="undo"
            title={t("offline.discardUpdate")}
            trailing={null}
            onPress={() => cancellation.mutate(area.id)}
          />
        )}
        <ListRow
          icon="rename-outline"
          title={t("common.actions.rename")}
          trailing={null}
          onPress={() => setIsRenaming(true)}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t("common.actions.delete")}
          trailing={null}
          onPress={confirmDeletion}
        />
      </RowGroup>
    </Sheet>
  );
}
