import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/dialog/action-sheet";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { RowGroup } from "@/components/layout/row-group";
import { PeakDataAge } from "@/components/offline/peak-data-age";
import { PendingDetectionNotice } from "@/components/summit/pending-detection-notice";
import { confirmAscent } from "@/db/ascent-repository";
import { useRecordMutation } from "@/hooks/records/useRecordMutation";
import type { HikeDetails } from "@/services/hike/hike-details";

import { HikeAscentRow } from "./hike-ascent-row";

interface Props {
  details: HikeDetails;
}

export function HikeSummitsPanel({ details: { hike, ascents, isDetectionPending } }: Props): ReactElement {
  const { t } = useTranslation();
  const [isRestoreSheetOpen, setIsRestoreSheetOpen] = useState(false);
  const restoration = useRecordMutation(({ db }, ascentId: string) => confirmAscent(db, ascentId));
  const listedAscents = ascents.filter((ascent) => !ascent.deleted);
  const removedAscents = ascents.filter((ascent) => ascent.deleted);

  const restoreAction = {
    label: t("summit.removed.action", { count: removedAscents.length }),
    onPress: () => setIsRestoreSheetOpen(true),
  };
  return (
    <Panel title={t("common.tabs.summits")} action={removedAscents.length > 0 ? restoreAction : undefined}>
      {listedAscents.length > 0 && (
        <RowGroup>
          {listedAscents.map((ascent) => (
            <HikeAscentRow key={ascent.id} hike={hike} ascent={ascent} />
          ))}
        </RowGroup>
      )}
      {isDetectionPending && <PendingDetectionNotice hikeIds={[hike.id]} />}
      {!isDetectionPending && listedAscents.length === 0 && <Text variant="secondary">{t("summit.noneOnHike")}</Text>}
      {!isDetectionPending && <PeakDataAge hike={hike} />}
      {isRestoreSheetOpen && (
        <ActionSheet
          title={t("summit.removed.title")}
          actions={removedAscents.map(({ id, summit }) => ({
            title: t("summit.removed.restore", { name: summit.name ?? t("summit.unnamed") }),
            icon: "restore",
            onPress: () => restoration.mutate(id),
          }))}
          onClose={() => setIsRestoreSheetOpen(false)}
        />
      )}
    </Panel>
  );
}
