import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DetailTitle } from "@/components/display/detail-title";
import { GradeButton } from "@/components/display/grade-button";
import { DateRow } from "@/components/form/date-row";
import { Panel } from "@/components/layout/panel";
import { RowGroup } from "@/components/layout/row-group";
import { ScrollContent } from "@/components/layout/scroll-content";
import { ChallengePanel } from "@/components/plan/challenge-panel";
import { DaylightRow } from "@/components/plan/daylight-row";
import { GradePanel } from "@/components/plan/grade-panel";
import { RoutePoiPanel } from "@/components/plan/route-poi-panel";
import { RouteProfile } from "@/components/plan/route-profile";
import { RouteStats } from "@/components/plan/route-stats";
import { SnapNotice } from "@/components/plan/snap-notice";
import { Notice } from "@/components/status/notice";
import { SafetyNotice } from "@/components/status/safety-notice";
import { ZoneWarnings } from "@/components/zones/zone-warnings";
import { SPACING } from "@/constants/dimensions";
import { useToday } from "@/hooks/app/useToday";
import { useRouteAnalysis } from "@/hooks/plan/useRouteAnalysis";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { LatLon } from "@/types/geo";
import type { IsoDate, PlannedRoute } from "@/types/records";
import { createWaypointMarkers } from "@/utils/map-style/waypoint-overlay";
import { getEffectiveDate } from "@/utils/plan/draft";
import { rateRoute } from "@/utils/plan/grades";
import { calculateSnaps } from "@/utils/plan/waypoints";

import { RouteMap } from "./route-map";

interface Props {
  route: PlannedRoute;
  onDateChange(date: IsoDate): void;
}

export function RouteDetailContent({ route, onDateChange }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { geometry, waypoints, plannedDate } = route;
  const date = getEffectiveDate(plannedDate, useToday());
  const analysis = useRouteAnalysis(route, date);
  const [focusedPosition, setFocusedPosition] = useState<LatLon | null>(null);
  const markers = useMemo(
    () => createWaypointMarkers(waypoints, calculateSnaps(waypoints, geometry)),
    [waypoints, geometry],
  );
  const subtitleParts = [
    formatter.formatDate(plannedDate, date === plannedDate ? "weekday" : "medium"),
    t(route.isRoundTrip ? "plan.roundTrip" : "plan.oneWay"),
    ...(route.source === "imported" ? [t("plan.imported")] : []),
  ];

  return (
    <ScrollContent>
      <RouteMap
        route={route}
        challenges={analysis.challenges}
        markers={markers}
        zoneDate={date}
        focusedPosition={focusedPosition}
        onCloseFocus={() => setFocusedPosition(null)}
      />
      <Panel>
        <View style={styles.heading}>
          <View style={styles.titles}>
            <DetailTitle title={route.name} subtitle={subtitleParts.join(" · ")} />
          </View>
          <GradeButton {...rateRoute(route.pathGrades)} />
        </View>
        <RouteStats route={route} />
        <ZoneWarnings check={analysis.zoneCheck} subject="route" />
        <RouteProfile route={route} analysis={analysis} />
        <SnapNotice markers={markers} />
        {date !== plannedDate && (
          <Notice
            tone="info"
            icon="calendar-clock"
            title={t("plan.detail.datePassedTitle")}
            message={t("plan.detail.datePassedMessage")}
            action={{ label: t("plan.detail.planForToday"), onPress: () => onDateChange(date) }}
          />
        )}
      </Panel>
      <SafetyNotice />
      <Panel>
        <RowGroup>
          <DateRow title={t("plan.options.date")} value={plannedDate} onChange={onDateChange} />
          <DaylightRow route={route} date={date} />
        </RowGroup>
      </Panel>
      <GradePanel pathGrades={route.pathGrades} />
      <ChallengePanel challenges={analysis.challenges} onShowOnMap={setFocusedPosition} />
      <RoutePoiPanel analysis={analysis} onShowOnMap={setFocusedPosition} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm },
  titles: { flex: 1 },
});
