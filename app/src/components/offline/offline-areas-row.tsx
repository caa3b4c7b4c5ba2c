import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/layout/list-row";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useOfflineAreas } from "@/hooks/offline/useOfflineAreas";
import { useStorageUsage } from "@/hooks/offline/useStorageUsage";
import { useFormatter } from "@/hooks/settings/useFormatter";

export function OfflineAreasRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useOfflineAreas().data?.length ?? 0;
  const size = useFormatter().formatFileSize(useStorageUsage()?.usedBytes ?? null).text;
  return (
    <ListRow
      icon="download"
      title={t("offline.title")}
      description={count > 0 ? t("offline.summary", { count, size }) : t("offline.noAreasSummary")}
      onPress={() => navigation.navigate("OfflineAreas")}
    />
  );
}
