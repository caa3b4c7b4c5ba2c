/**
 * The preview's entry point. With `?phone` the page is the app on stand-ins; without it, the page shows that one in a
 * phone-sized frame, beside the controls. `?api=URL` selects the server.
 */
import { registerRootComponent } from "expo";

import { App } from "@/navigation/app";

import { PreviewPage } from "./preview/preview-page";
import { createPreviewPlatform } from "./preview/preview-platform";

const parameters = new URLSearchParams(location.search);

if (parameters.has("phone")) {
  const platform = createPreviewPlatform(parameters.get("api") ?? `http://${location.hostname}:8000`);
  window.previewPlatform = platform;
  registerRootComponent(() => <App platform={platform} />);
} else {
  registerRootComponent(PreviewPage);
}
