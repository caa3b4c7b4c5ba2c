import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/status/empty-state";
import type { IllustrationName } from "@/components/status/illustration-shapes";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useImportGpx } from "@/hooks/import/useImportGpx";

interface Props {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** An empty state that offers both ways to add a hike. */
export function FirstHikePrompt(props: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const importGpx = useImportGpx();
  return (
    <EmptyState
      {...props}
      actions={[
        {
          label: t("archive.record"),
          icon: "record-circle-outline",
          onPress: () => navigation.navigate("MapTab", { screen: "MapHome", pop: true }),
        },
        { label: t("archive.importGpx"), icon: "tray-arrow-down", onPress: importGpx },
      ]}
    />
  );
}
