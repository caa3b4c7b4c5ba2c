import { useRef, type ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ModalLayer } from "@/components/dialog/modal-layer";
import type { MapViewHandle } from "@/platform/map-view";

import { FullScreenMap } from "./full-screen-map";
import type { TopoMapProps } from "./topo-map";

export type MapContentProps = Pick<TopoMapProps, "initialCamera" | "lineOverlays" | "markerOverlays" | "zoneDate">;

interface Props extends MapContentProps {
  onClose(): void;
}

export function ExpandedMap({ onClose, ...contentProps }: Props): ReactElement {
  const mapRef = useRef<MapViewHandle>(null);
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer alignment="center" onDismiss={onClose}>
      <FullScreenMap {...contentProps} mapRef={mapRef} bottomInset={insets.bottom} onBack={onClose} />
    </ModalLayer>
  );
}
