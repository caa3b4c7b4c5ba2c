import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/dialog/sheet";
import { RowGroup } from "@/components/layout/row-group";
import type { RestrictionZone } from "@/types/api";
import type { IsoDate } from "@/types/records";

import { ZoneDetails } from "./zone-details";

interface Props {
  zones: RestrictionZone[];
  date: IsoDate;
  onClose(): void;
}

export function ZoneSheet({ zones, date, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("zones.sheetTitle", { count: zones.length })} onClose={onClose}>
      <RowGroup>
        {zones.map((zone) => (
          <ZoneDetails key={zone.id} zone={zone} date={date} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
