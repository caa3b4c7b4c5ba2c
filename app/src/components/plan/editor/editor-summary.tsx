import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RouteProfile } from "@/components/plan/route-profile";
import { SnapNotice } from "@/components/plan/snap-notice";
import { Notice } from "@/components/status/notice";
import { Skeleton } from "@/components/status/skeleton";
import { SkeletonBlock } from "@/components/status/skeleton-block";
import { ZoneWarnings } from "@/components/zones/zone-warnings";
import { DISABLED_OPACITY, SIZE, SPACING } from "@/constants/dimensions";
import type { RouteEditorState } from "@/hooks/plan/useRouteEditor";
import type { LatLon } from "@/types/geo";
import { hasStart } from "@/utils/plan/waypoints";

import { AlternativeNotice } from "./alternative-notice";
import { RoutingFailureNotice } from "./routing-failure-notice";
import { StartFromPositionButton } from "./start-from-position-button";

interface Props {
  editor: RouteEditorState;
  onStartSet(position: LatLon): void;
}

/** The next step, the reason why there is no route, or the route's warnings and profile. */
export function EditorSummary({ editor, onStartSet }: Props): ReactElement {
  const { t } = useTranslation();
  const { draft, routing, analysis, markers } = editor;

  if (!hasStart(draft.waypoints)) {
    return (
      <View style={styles.summary}>
        <Notice tone="info" icon="gesture-tap" title={t("plan.editor.startHint")} />
        <StartFromPositionButton editor={editor} onStartSet={onStartSet} />
      </View>
    );
  }
  if (draft.waypoints.length === 1) {
    return (
      <View style={styles.summary}>
        <Notice
          tone="info"
          icon="gesture-tap"
          title={t("plan.editor.destinationHint")}
          message={t("plan.editor.gestureHint")}
        />
      </View>
    );
  }
  if (routing.failure) {
    return (
      <View style={styles.summary}>
        <RoutingFailureNotice editor={editor} failure={routing.failure} />
      </View>
    );
  }
  if (!routing.displayedRoute) {
    return (
      <Skeleton style={styles.summary}>
        <SkeletonBlock height={SIZE.iconTile} />
        <SkeletonBlock height={SIZE.touchTarget} />
        <SkeletonBlock height={SIZE.compactChart} />
      </Skeleton>
    );
  }
  return (
    <View aria-busy={routing.isPending} style={[styles.summary, routing.isPending && styles.outdated]}>
      <ZoneWarnings check={analysis.zoneCheck} subject="route" />
      <SnapNotice markers={markers} />
      <AlternativeNotice editor={editor} />
      <RouteProfile route={routing.displayedRoute} analysis={analysis} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  outdated: { opacity: DISABLED_OPACITY },
});
