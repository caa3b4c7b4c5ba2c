import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/status/notice";
import type { RouteEditorState } from "@/hooks/plan/useRouteEditor";
import { useFormatter } from "@/hooks/settings/useFormatter";

interface Props {
  editor: RouteEditorState;
}

/** Offers a much shorter way that the maximum grade excludes. Renders nothing if there is none. */
export function AlternativeNotice({ editor: { draft, routing, setOptions } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!routing.route?.harderAlternative) return null;
  const { grade, distanceM } = routing.route.harderAlternative;
  const distance = formatter.formatDistance(routing.route.distanceM - distanceM).text;
  return (
    <Notice
      tone="info"
      icon="directions-fork"
      title={t("plan.alternative.title", { maxGrade: draft.maxGrade })}
      message={t("plan.alternative.message", { grade, distance })}
      action={{ label: t("plan.failure.allowGrade", { grade }), onPress: () => setOptions({ maxGrade: grade }) }}
    />
  );
}
