import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/dialog/sheet";
import { StatGrid } from "@/components/display/stat-grid";
import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { useAreaMutation } from "@/hooks/offline/useAreaMutation";
import { useDefaultAreaName } from "@/hooks/offline/useDefaultAreaName";
import { useDownloadEstimate } from "@/hooks/offline/useDownloadEstimate";
import { useFormatter } from "@/hooks/settings/useFormatter";
import { addOfflineArea } from "@/services/offline/offline-areas";
import type { BoundingBox } from "@/types/geo";

import { AreaMap } from "./area-map";
import { formatExtent } from "./area-texts";
import { DownloadRefusalNotice } from "./download-refusal-notice";

interface Props {
  /** Must be memoized. */
  bbox: BoundingBox;
  /** By default the area is named after its highest peak. */
  name?: string;
  /** Called after `onClose`. */
  onQueued?(): void;
  onClose(): void;
}

/** Shows the outline and the estimated size of a new area, and starts its download. */
export function DownloadSheet({ bbox, name, onQueued, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const defaultName = useDefaultAreaName(bbox);
  const estimate = useDownloadEstimate(bbox);
  const addition = useAreaMutation(addOfflineArea);
  const boxes = useMemo(() => [bbox], [bbox]);

  function handleQueued(): void {
    onClose();
    onQueued?.();
  }

  return (
    <Sheet
      title={t("offline.download.title")}
      onClose={onClose}
      footer={
        <Button
          icon="download"
          label={t(estimate.isLoading ? "offline.download.estimating" : "offline.download.start")}
          isLoading={estimate.isLoading || addition.isPending}
          isDisabled={estimate.refusal !== null}
          onPress={() => addition.mutate({ name: name ?? defaultName, bbox }, { onSuccess: handleQueued })}
        />
      }
    >
      {estimate.refusal && <DownloadRefusalNotice refusal={estimate.refusal} onRetry={estimate.retry} />}
      <AreaMap boxes={boxes} />
      <StatGrid
        stats={[
          { label: t("offline.stats.estimate"), measure: formatter.formatFileSize(estimate.sizeBytes) },
          { label: t("offline.stats.extent"), measure: formatExtent(bbox, formatter) },
          { label: t("offline.stats.free"), measure: formatter.formatFileSize(estimate.freeBytes) },
        ]}
      />
      {!estimate.refusal && <Text variant="secondary">{t("offline.download.contents")}</Text>}
    </Sheet>
  );
}
