import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/status/notice";
import type { ZoneCheck } from "@/hooks/map-data/useZoneCheck";
import { useFormatter } from "@/hooks/settings/useFormatter";
import { joinZoneNames } from "@/utils/zones/names";

import { ZoneSheet } from "./zone-sheet";

interface Props {
  check: ZoneCheck;
  subject: "route" | "hike";
}

/** Names the zones that `check` found. It reports a clear way only when every source was checked. */
export function ZoneWarnings({ check: { zones, freshness, date, retry }, subject }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const retryAction = { label: t("common.actions.retry"), onPress: retry };

  if (!freshness) return <Notice tone="neutral" icon="shield-search" message={t("zones.check.checking")} />;
  return (
    <>
      {zones.length > 0 && (
        <Notice
          tone={subject === "route" ? "danger" : "warning"}
          icon="alert-outline"
          title={t(`zones.check.${subject}`, { count: zones.length })}
          message={joinZoneNames(zones, t)}
          action={{ label: t("common.actions.details"), onPress: () => setIsSheetOpen(true) }}
        />
      )}
      {freshness.state === "checked" && zones.length === 0 && (
        <Notice
          tone="success"
          icon="shield-check-outline"
          message={t("zones.check.clear", { date: formatter.formatDate(date) })}
        />
      )}
      {freshness.state === "cached" && (
        <Notice
          tone="warning"
          icon="history"
          title={t("zones.check.cached", { date: formatter.formatDateTime(freshness.checkedAt) })}
          message={t("zones.check.cachedMessage")}
          action={retryAction}
        />
      )}
      {freshness.state === "unchecked" && (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          title={t("zones.check.unchecked")}
          message={t("zones.check.uncheckedMessage")}
          action={retryAction}
        />
      )}
      {isSheetOpen && <ZoneSheet zones={zones} date={date} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
