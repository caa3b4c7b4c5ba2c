import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/form/button";
import { Screen } from "@/components/layout/screen";
import { DetailSkeleton } from "@/components/status/detail-skeleton";
import { EmptyState } from "@/components/status/empty-state";
import { QueryContent } from "@/components/status/query-content";
import { useOfflineAreas } from "@/hooks/offline/useOfflineAreas";
import type { ScreenProps } from "@/types/navigation";

import { AreaList } from "./area-list";

export function OfflineAreasScreen({ navigation }: ScreenProps<"OfflineAreas">): ReactElement {
  const { t } = useTranslation();
  const areasQuery = useOfflineAreas();
  const hasAreas = Boolean(areasQuery.data?.length);
  const addButton: ButtonProps = {
    icon: "plus",
    label: t("offline.addArea"),
    onPress: () => navigation.navigate("OfflineAreaPicker"),
  };
  return (
    <Screen title={t("offline.title")} onBack={navigation.goBack} footer={hasAreas && <Button {...addButton} />}>
      <QueryContent query={areasQuery} skeleton={<DetailSkeleton />}>
        {(areas) =>
          hasAreas ? (
            <AreaList areas={areas} />
          ) : (
            <EmptyState
              illustration="download"
              title={t("offline.emptyTitle")}
              message={t("offline.emptyMessage")}
              actions={[addButton]}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
