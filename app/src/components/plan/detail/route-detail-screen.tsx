import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { DetailSkeleton } from "@/components/status/detail-skeleton";
import { MissingRecord } from "@/components/status/missing-record";
import { QueryContent } from "@/components/status/query-content";
import { useRoute } from "@/hooks/plan/useRoute";
import type { ScreenProps } from "@/types/navigation";

import { RouteDetail } from "./route-detail";

export function RouteDetailScreen({ navigation, route: { params } }: ScreenProps<"RouteDetail">): ReactElement {
  const { t } = useTranslation();
  const routeQuery = useRoute(params.routeId);
  if (routeQuery.data) return <RouteDetail route={routeQuery.data} />;
  return (
    <Screen title={t("plan.detail.title")} onBack={navigation.goBack}>
      <QueryContent query={routeQuery} skeleton={<DetailSkeleton />}>
        {() => <MissingRecord title={t("plan.detail.missingTitle")} />}
      </QueryContent>
    </Screen>
  );
}
