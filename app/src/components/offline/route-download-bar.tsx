import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/form/button";
import { useOfflineAreas } from "@/hooks/offline/useOfflineAreas";
import type { PlannedRoute } from "@/types/records";
import { calculateRouteAreaBounds, findCoveringArea, isInQueue } from "@/utils/offline/area-bounds";

import { AreaSheet } from "./area-sheet";
import { DownloadProgress } from "./download-progress";
import { DownloadSheet } from "./download-sheet";
import { RouteAreaRow } from "./route-area-row";

interface Props {
  route: PlannedRoute;
}

/** Offers to download a route's area, or shows the state of the area that covers it. */
export function RouteDownloadBar({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const area = findCoveringArea(useOfflineAreas().data ?? [], route.previewLine);
  const bbox = useMemo(() => calculateRouteAreaBounds(route.geometry), [route.geometry]);
  const [openSheet, setOpenSheet] = useState<"download" | "area" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      {!area && (
        <Button
          variant="tonal"
          icon="download"
          label={t("offline.download.title")}
          onPress={() => setOpenSheet("download")}
        />
      )}
      {area && isInQueue(area) && <DownloadProgress area={area} />}
      {area && !isInQueue(area) && <RouteAreaRow area={area} onPress={() => setOpenSheet("area")} />}
      {openSheet === "download" && <DownloadSheet bbox={bbox} name={route.name} onClose={closeSheet} />}
      {openSheet === "area" && area && <AreaSheet area={area} onClose={closeSheet} />}
    </>
  );
}
