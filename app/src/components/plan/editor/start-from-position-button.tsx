import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/form/button";
import { useLocateUser } from "@/hooks/location/useLocateUser";
import type { RouteEditorState } from "@/hooks/plan/useRouteEditor";
import type { LatLon } from "@/types/geo";
import { prependStart } from "@/utils/plan/waypoints";

interface Props {
  editor: RouteEditorState;
  onStartSet(position: LatLon): void;
}

export function StartFromPositionButton({ editor, onStartSet }: Props): ReactElement {
  const { t } = useTranslation();
  // A mutation drops the position if the button is gone by then, as when the user has tapped a start meanwhile.
  const lookup = useMutation({ mutationFn: useLocateUser() });

  function setStart(position: LatLon | null): void {
    if (!position) return;
    editor.editWaypoints((waypoints) => prependStart(waypoints, { lat: position.lat, lon: position.lon }));
    onStartSet(position);
  }

  return (
    <Button
      variant="tonal"
      icon="crosshairs-gps"
      label={t("plan.editor.startFromPosition")}
      isLoading={lookup.isPending}
      onPress={() => lookup.mutate(undefined, { onSuccess: setStart })}
    />
  );
}
