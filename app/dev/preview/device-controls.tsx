import type { ReactElement } from "react";

import type { PreviewPlatform } from "./preview-platform";

interface Props {
  platform: PreviewPlatform;
}

export function DeviceControls({ platform: { connectivity } }: Props): ReactElement {
  return (
    <section>
      <h2>Network</h2>
      <label>
        Airplane mode
        <input
          type="checkbox"
          defaultChecked={connectivity.isAirplaneMode}
          onChange={({ target }) => connectivity.setAirplaneMode(target.checked)}
        />
      </label>
    </section>
  );
}
