import "./preview-page.css";

import { useState, type ReactElement } from "react";

import { DeviceControls } from "./device-controls";
import { GpsControls } from "./gps-controls";
import { IncomingFileControls } from "./incoming-file-controls";
import { PermissionControls } from "./permission-controls";
import type { PreviewPlatform } from "./preview-platform";

/** The app in a phone-sized frame, with the controls of its stand-ins beside it. */
export function PreviewPage(): ReactElement {
  const [platform, setPlatform] = useState<PreviewPlatform>();
  const phoneUrl = new URL(location.href);
  phoneUrl.searchParams.set("phone", "");
  return (
    <main className="preview">
      <iframe
        title="Phone"
        src={phoneUrl.href}
        onLoad={({ currentTarget }) => setPlatform(currentTarget.contentWindow?.previewPlatform)}
      />
      {platform && (
        <aside>
          <h1>Cairnbook preview</h1>
          <GpsControls platform={platform} />
          <PermissionControls platform={platform} />
          <DeviceControls platform={platform} />
          <IncomingFileControls platform={platform} />
        </aside>
      )}
    </main>
  );
}
