import type { ReactElement } from "react";

import { ListRow, type ListRowProps } from "@/components/layout/list-row";
import { RowGroup } from "@/components/layout/row-group";

import { Sheet } from "./sheet";

interface Props {
  title: string;
  actions: (ListRowProps & { onPress(): void })[];
  onClose(): void;
}

/** A menu of actions; it closes when one is chosen. */
export function ActionSheet({ title, actions, onClose }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            trailing={null}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
