import type { StyleSpecification } from "@maplibre/maplibre-react-native";
import { useMemo } from "react";

import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useIsOnline } from "@/hooks/connection/useIsOnline";
import { useSetting } from "@/hooks/settings/useSetting";
import { getGlyphsUrl } from "@/services/map/glyphs";
import { createMapStyle } from "@/utils/map-style/map-style";
import { TILES_DIRECTORY } from "@/utils/offline/tile-paths";

/** A source has one URL template, so the whole style switches between the server's tiles and the downloaded ones. */
export function useMapStyle(): StyleSpecification {
  const { apiUrl, documents } = useServiceContext().platform;
  const { relief, slope } = useSetting("mapLayers");
  const units = useSetting("units");
  const glyphsUrl = getGlyphsUrl(documents);
  const tilesUrl = useIsOnline() ? `${apiUrl}/tiles` : documents.rootUrl + TILES_DIRECTORY;
  return useMemo(
    () => createMapStyle({ tilesUrl, glyphsUrl, units, relief, slope }),
    [tilesUrl, glyphsUrl, units, relief, slope],
  );
}
