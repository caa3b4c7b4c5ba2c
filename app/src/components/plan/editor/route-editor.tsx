import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NameDialog } from "@/components/dialog/name-dialog";
import { MAP_ZOOM } from "@/constants/map";
import { useEditorCamera } from "@/hooks/plan/useEditorCamera";
import { useEditorSave } from "@/hooks/plan/useEditorSave";
import { useRouteEditor } from "@/hooks/plan/useRouteEditor";
import type { MapViewHandle } from "@/platform/map-view";
import type { LatLon } from "@/types/geo";
import type { CameraTarget } from "@/types/map";
import type { PlannedRoute } from "@/types/records";
import { createDraft, createDraftFromRoute } from "@/utils/plan/draft";

import { EditorDetails } from "./editor-details";
import { EditorHeader } from "./editor-header";
import { EditorMap } from "./editor-map";
import { calculateMaxCollapsedHeight, EditorSheet } from "./editor-sheet";
import { EditorSummary } from "./editor-summary";

interface Props {
  savedRoute: PlannedRoute | null;
  destination?: LatLon & { name: string | null };
  defaultCamera: CameraTarget;
  size: { width: number; height: number };
}

export function RouteEditor({ savedRoute, destination, defaultCamera, size }: Props): ReactElement {
  const { t } = useTranslation();
  const mapRef = useRef<MapViewHandle>(null);
  const editor = useRouteEditor(() => (savedRoute ? createDraftFromRoute(savedRoute) : createDraft(destination)));
  const save = useEditorSave(editor, savedRoute);
  const camera = useEditorCamera({
    mapRef,
    size,
    coveredHeight: calculateMaxCollapsedHeight(size.height),
    initialPoints: savedRoute?.geometry ?? (destination ? [destination] : []),
    geometry: editor.routing.displayedRoute?.geometry,
  });
  const [isExpanded, setIsExpanded] = useState(false);
  const [collapsedHeight, setCollapsedHeight] = useState(0);

  function showOnMap(position: LatLon, zoom: number): void {
    setIsExpanded(false);
    camera.centerOn(position, zoom);
  }

  const showStart = (position: LatLon): void => showOnMap(position, MAP_ZOOM.surroundings);

  return (
    <>
      <EditorMap
        mapRef={mapRef}
        editor={editor}
        initialCamera={camera.initialCamera ?? defaultCamera}
        bottomInset={collapsedHeight}
        onLocate={camera.centerOn}
      />
      <EditorSheet
        availableHeight={size.height}
        isExpanded={isExpanded}
        onExpandedChange={setIsExpanded}
        onCollapsedHeightChange={setCollapsedHeight}
        header={<EditorHeader editor={editor} save={save} isExpanded={isExpanded} onExpandedChange={setIsExpanded} />}
        summary={<EditorSummary editor={editor} onStartSet={showStart} />}
        details={
          <EditorDetails
            editor={editor}
            onShowOnMap={(position) => showOnMap(position, MAP_ZOOM.closeUp)}
            onStartSet={showStart}
          />
        }
      />
      {save.isNaming && (
        <NameDialog
          title={t("plan.editor.saveTitle")}
          initialName={save.suggestedName}
          isSaving={save.isPending}
          onSave={save.saveAs}
          onCancel={save.cancelNaming}
        />
      )}
    </>
  );
}
