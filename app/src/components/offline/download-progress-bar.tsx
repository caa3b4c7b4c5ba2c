import { useKeepAwake } from "expo-keep-awake";
import type { ComponentProps, ReactElement } from "react";

import { ProgressBar } from "@/components/status/progress-bar";

/** Keeps the screen on while it is mounted, since locking the phone would suspend the download. */
export function DownloadProgressBar(props: ComponentProps<typeof ProgressBar>): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <ProgressBar {...props} />;
}
