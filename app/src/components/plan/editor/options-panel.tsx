import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DateRow } from "@/components/form/date-row";
import { SegmentedControl } from "@/components/form/segmented-control";
import { SwitchRow } from "@/components/form/switch-row";
import { ListRow } from "@/components/layout/list-row";
import { Panel } from "@/components/layout/panel";
import { RowGroup } from "@/components/layout/row-group";
import { DaylightRow } from "@/components/plan/daylight-row";
import { GRADES } from "@/constants/grades";
import type { RouteEditorState } from "@/hooks/plan/useRouteEditor";
import { getToday } from "@/utils/date/local-date";

interface Props {
  editor: RouteEditorState;
}

const GRADE_OPTIONS = GRADES.map((grade) => ({ value: grade, label: grade }));

export function OptionsPanel({ editor: { draft, routing, setOptions } }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel>
      <RowGroup>
        <SwitchRow
          icon="autorenew"
          title={t("plan.roundTrip")}
          description={t("plan.options.roundTripDescription")}
          value={draft.isRoundTrip}
          onChange={(isRoundTrip) => setOptions({ isRoundTrip })}
        />
        <DateRow
          title={t("plan.options.date")}
          value={draft.plannedDate}
          minimumDate={getToday()}
          onChange={(plannedDate) => setOptions({ plannedDate })}
        />
        {routing.displayedRoute && <DaylightRow route={routing.displayedRoute} date={draft.plannedDate} />}
        <ListRow
          icon="hiking"
          title={t("plan.options.maxGrade")}
          description={t(`common.grade.${draft.maxGrade}.name`)}
        />
      </RowGroup>
      <SegmentedControl
        label={t("plan.options.maxGrade")}
        options={GRADE_OPTIONS}
        value={draft.maxGrade}
        onChange={(maxGrade) => setOptions({ maxGrade })}
      />
    </Panel>
  );
}
