import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { DetailSkeleton } from "@/components/status/detail-skeleton";
import { MissingRecord } from "@/components/status/missing-record";
import { QueryContent } from "@/components/status/query-content";
import { useSummitDetails } from "@/hooks/summit/useSummitDetails";
import type { ScreenProps } from "@/types/navigation";

import { SummitContent } from "./summit-content";

export function SummitDetailScreen({ navigation, route }: ScreenProps<"SummitDetail">): ReactElement {
  const { t } = useTranslation();
  const { summitId } = route.params;
  const detailsQuery = useSummitDetails(summitId);
  return (
    <Screen title={t("summit.detailTitle")} onBack={navigation.goBack}>
      <QueryContent query={detailsQuery} skeleton={<DetailSkeleton />}>
        {(details) =>
          details ? <SummitContent key={summitId} details={details} /> : <MissingRecord title={t("summit.missing")} />
        }
      </QueryContent>
    </Screen>
  );
}
