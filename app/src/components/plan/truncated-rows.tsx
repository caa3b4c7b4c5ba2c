import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/form/button";
import { RowGroup } from "@/components/layout/row-group";

interface Props {
  children: ReactElement[];
}

const INITIAL_ROW_COUNT = 6;

/** The first rows of a long list, with a button that shows the rest. */
export function TruncatedRows({ children: rows }: Props): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button takes the room of one row.
  if (isExpanded || rows.length <= INITIAL_ROW_COUNT + 1) return <RowGroup>{rows}</RowGroup>;
  return (
    <RowGroup>
      {rows.slice(0, INITIAL_ROW_COUNT)}
      <Button variant="text" label={t("plan.showAll", { count: rows.length })} onPress={() => setIsExpanded(true)} />
    </RowGroup>
  );
}
