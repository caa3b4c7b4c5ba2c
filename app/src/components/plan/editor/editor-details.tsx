import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ChallengePanel } from "@/components/plan/challenge-panel";
import { GradePanel } from "@/components/plan/grade-panel";
import { RoutePoiPanel } from "@/components/plan/route-poi-panel";
import { SafetyNotice } from "@/components/status/safety-notice";
import { DISABLED_OPACITY, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import type { RouteEditorState } from "@/hooks/plan/useRouteEditor";
import type { LatLon } from "@/types/geo";

import { OptionsPanel } from "./options-panel";
import { WaypointPanel } from "./waypoint-panel";

interface Props {
  editor: RouteEditorState;
  onShowOnMap(position: LatLon): void;
  onStartSet(position: LatLon): void;
}

export function EditorDetails({ editor, onShowOnMap, onStartSet }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { analysis, markers, routing } = editor;
  return (
    <View style={[styles.details, { backgroundColor: colors.background }]}>
      <OptionsPanel editor={editor} />
      {markers.length > 0 && <WaypointPanel editor={editor} onStartSet={onStartSet} />}
      {routing.displayedRoute && (
        <View aria-busy={routing.isPending} style={[styles.results, routing.isPending && styles.outdated]}>
          <GradePanel pathGrades={routing.displayedRoute.pathGrades} />
          <ChallengePanel challenges={analysis.challenges} onShowOnMap={onShowOnMap} />
          <RoutePoiPanel analysis={analysis} onShowOnMap={onShowOnMap} />
          <SafetyNotice />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1, gap: SPACING.md, padding: SPACING.md },
  results: { gap: SPACING.md },
  outdated: { opacity: DISABLED_OPACITY },
});
