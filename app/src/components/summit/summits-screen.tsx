import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FirstHikePrompt } from "@/components/archive/first-hike-prompt";
import { Screen } from "@/components/layout/screen";
import { ListSkeleton } from "@/components/status/list-skeleton";
import { QueryContent } from "@/components/status/query-content";
import { SCREEN_PADDING, SPACING } from "@/constants/dimensions";
import { useSummitLog } from "@/hooks/summit/useSummitLog";

import { SummitList } from "./summit-list";
import { SummitLogNotices } from "./summit-log-notices";

export function SummitsScreen(): ReactElement {
  const { t } = useTranslation();
  const logQuery = useSummitLog();
  return (
    <Screen title={t("common.tabs.summits")}>
      <QueryContent query={logQuery} skeleton={<ListSkeleton />}>
        {(log) =>
          log.summits.length > 0 ? (
            <SummitList log={log} />
          ) : (
            <>
              <View style={styles.notices}>
                <SummitLogNotices log={log} />
              </View>
              <FirstHikePrompt
                illustration="summit"
                title={t("summit.empty.title")}
                message={t("summit.empty.message")}
              />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { ...SCREEN_PADDING, paddingBottom: 0, gap: SPACING.md },
});
