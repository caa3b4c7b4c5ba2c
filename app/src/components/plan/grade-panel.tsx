import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { PathGrade } from "@/types/api";
import { calculateGradeShares } from "@/utils/plan/grades";

import { GradeShareRow } from "./grade-share-row";

interface Props {
  pathGrades: PathGrade[];
}

/** A smaller ungraded share would read as "0%". */
const MIN_DISPLAYED_FRACTION = 0.01;

export function GradePanel({ pathGrades }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const shares = calculateGradeShares(pathGrades);
  const ungradedShare = shares.find(({ grade }) => grade === null);
  if (shares.length === 0) return null;
  return (
    <Panel title={t("plan.grades.title")}>
      {shares.map((share) => (
        <GradeShareRow key={share.grade ?? "ungraded"} share={share} />
      ))}
      {ungradedShare && (
        <Text variant="secondary">
          {shares.length === 1
            ? t("plan.grades.allUngraded")
            : t("plan.grades.ungradedShare", {
                percent: formatter.formatPercent(Math.max(MIN_DISPLAYED_FRACTION, ungradedShare.fraction)),
              })}
        </Text>
      )}
    </Panel>
  );
}
