import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExportAllRow } from "@/components/gpx/export-all-row";
import { Panel } from "@/components/layout/panel";
import { RowGroup } from "@/components/layout/row-group";

export function DataPanel(): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel title={t("gpx.export.panelTitle")}>
      <RowGroup>
        <ExportAllRow />
      </RowGroup>
    </Panel>
  );
}
