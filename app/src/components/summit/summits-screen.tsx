import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FirstHikePrompt } from "@/components/archive/first-hike-prompt";
import { Screen } from "@/components/layout/screen";
import { ListSkeleton } from "@/components/status/list-skeleton";
import { QueryContent } from "@/components/status/query-content";
import { useSummitLog } from "@/hooks/summit/useSummitLog";

import { SummitList } from "./summit-list";
import { SummitLogNotices } from "./summit-log-notices";

export function SummitsScreen(): ReactElement {
  const { t } = useTranslation();
  const logQuery = useSummitLog();
  return (
    <Screen title={t("common.tabs.summits")}>
      <QueryContent query={logQuery} skeleton={<ListSkeleton />}>
        {(log) => (
          <>
            <SummitLogNotices log={log} />
            {log.summits.length > 0 ? (
              <SummitList log={log} />
            ) : (
              <FirstHikePrompt
                illustration="summit"
                title={t("summit.empty.title")}
                message={t("summit.empty.message")}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
