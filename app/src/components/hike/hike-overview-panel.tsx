import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import { NameDialog } from "@/components/dialog/name-dialog";
import { DetailTitle } from "@/components/display/detail-title";
import { Panel } from "@/components/layout/panel";
import { updateHike } from "@/db/hike-repository";
import { useRecordMutation } from "@/hooks/records/useRecordMutation";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { Hike } from "@/types/records";
import { formatHikePeriod } from "@/utils/hike/period-text";

import { HikeStatistics } from "./hike-statistics";

interface Props {
  hike: Hike;
}

export function HikeOverviewPanel({ hike }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isRenaming, setIsRenaming] = useState(false);
  const renaming = useRecordMutation(({ db }, name: string) => updateHike(db, hike.id, { name }));
  return (
    <Panel>
      <DetailTitle
        title={hike.name}
        subtitle={formatHikePeriod(hike, formatter)}
        action={{ icon: "pencil-outline", label: t("hike.rename"), onPress: () => setIsRenaming(true) }}
      />
      <Divider />
      <HikeStatistics statistics={hike} />
      {isRenaming && (
        <NameDialog
          title={t("hike.rename")}
          initialName={hike.name}
          isSaving={renaming.isPending}
          onSave={(name) => renaming.mutate(name, { onSuccess: () => setIsRenaming(false) })}
          onCancel={() => setIsRenaming(false)}
        />
      )}
    </Panel>
  );
}
