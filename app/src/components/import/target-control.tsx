import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/form/segmented-control";
import type { ImportTarget } from "@/services/import/import-types";

interface Props {
  value: ImportTarget;
  onChange(target: ImportTarget): void;
}

const TARGETS = ["hike", "route"] as const;

export function TargetControl({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const options = TARGETS.map((target) => ({ value: target, label: t(`gpx.target.${target}`) }));
  return <SegmentedControl label={t("gpx.target.label")} options={options} value={value} onChange={onChange} />;
}
