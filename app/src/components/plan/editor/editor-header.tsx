import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SheetHandle } from "@/components/dialog/sheet-handle";
import { GradeButton } from "@/components/display/grade-button";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { Touchable } from "@/components/form/touchable";
import { RouteStats } from "@/components/plan/route-stats";
import { DISABLED_OPACITY, SIZE, SPACING } from "@/constants/dimensions";
import type { EditorSave } from "@/hooks/plan/useEditorSave";
import type { RouteEditorState } from "@/hooks/plan/useRouteEditor";
import { useFormatter } from "@/hooks/settings/useFormatter";
import { rateRoute } from "@/utils/plan/grades";

interface Props {
  editor: RouteEditorState;
  save: EditorSave;
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
}

export function EditorHeader({ editor: { draft, routing }, save, isExpanded, onExpandedChange }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { route, displayedRoute, isPending } = routing;
  const options = [
    formatter.formatDate(draft.plannedDate, "weekday"),
    t(draft.isRoundTrip ? "plan.roundTrip" : "plan.oneWay"),
  ];
  return (
    <View style={styles.header}>
      <SheetHandle />
      <View style={styles.titleRow}>
        <Touchable
          aria-label={t(isExpanded ? "plan.editor.collapse" : "plan.editor.expand")}
          aria-expanded={isExpanded}
          onPress={() => onExpandedChange(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="section" numberOfLines={1}>
            {isPending ? t("plan.editor.routing") : save.title}
          </Text>
          <View style={styles.optionsRow}>
            <Text variant="unit" color="primary" style={styles.options}>
              {options.join(" · ")}
            </Text>
            <Icon name={isExpanded ? "chevron-down" : "chevron-up"} size="md" color="primary" />
          </View>
        </Touchable>
        {route && <GradeButton {...rateRoute(route.pathGrades)} />}
        <Button
          label={t("common.actions.save")}
          isDisabled={!route}
          isLoading={isPending || save.isPending}
          onPress={save.requestSave}
        />
      </View>
      {displayedRoute && (
        <View aria-live="polite" style={isPending && styles.outdated}>
          <RouteStats route={displayedRoute} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, marginTop: -SPACING.xs },
  toggle: { flex: 1, justifyContent: "center", minHeight: SIZE.touchTarget },
  optionsRow: { flexDirection: "row", alignItems: "center" },
  options: { flexShrink: 1 },
  outdated: { opacity: DISABLED_OPACITY },
});
