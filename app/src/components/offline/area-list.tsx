import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatGrid } from "@/components/display/stat-grid";
import { Panel } from "@/components/layout/panel";
import { ScrollContent } from "@/components/layout/scroll-content";
import { useStorageUsage } from "@/hooks/offline/useStorageUsage";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { OfflineArea } from "@/types/offline";

import { AreaCard } from "./area-card";
import { AreaMap } from "./area-map";
import { AreaSheet } from "./area-sheet";

interface Props {
  /** At least one. */
  areas: OfflineArea[];
}

export function AreaList({ areas }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const usage = useStorageUsage();
  const boxes = useMemo(() => areas.map(({ bbox }) => bbox), [areas]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedArea = areas.find(({ id }) => id === selectedId);
  return (
    <ScrollContent>
      <AreaMap boxes={boxes} />
      <Panel>
        <StatGrid
          stats={[
            { label: t("offline.stats.used"), measure: formatter.formatFileSize(usage?.usedBytes ?? null) },
            { label: t("offline.stats.count"), measure: formatter.formatCount(areas.length) },
            { label: t("offline.stats.free"), measure: formatter.formatFileSize(usage?.freeBytes ?? null) },
          ]}
        />
      </Panel>
      {areas.map((area) => (
        <AreaCard key={area.id} area={area} onPress={() => setSelectedId(area.id)} />
      ))}
      {selectedArea && <AreaSheet area={selectedArea} onClose={() => setSelectedId(null)} />}
    </ScrollContent>
  );
}
