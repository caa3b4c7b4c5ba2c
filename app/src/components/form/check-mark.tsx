import type { ReactElement } from "react";

import { Icon } from "@/components/display/icon";

interface Props {
  isChecked: boolean;
}

/** The picture of a checkbox. The control around it has the role and the state. */
export function CheckMark({ isChecked }: Props): ReactElement {
  return isChecked ? <Icon name="checkbox-marked" color="primary" /> : <Icon name="checkbox-blank-outline" />;
}
