import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { loadAsync as loadFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState } from "react";

import type { Platform } from "@/platform/platform";
import type { ServiceContext } from "@/services/context";
import { loadServiceContext } from "@/services/load-context";
import { installGlyphs } from "@/services/map/glyphs";

const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, ...MaterialCommunityIcons.font };

type Startup = { state: "loading" } | { state: "failed"; retry(): void } | { state: "ready"; context: ServiceContext };

/** Loads the fonts and the service context behind the splash screen. */
export function useStartup(platform: Platform): Startup {
  const [startup, setStartup] = useState<Startup>({ state: "loading" });

  useEffect(() => {
    if (startup.state !== "loading") {
      hideSplashScreen();
      return;
    }
    // A full disk must not keep the app from opening; the next launch repeats the installation.
    const glyphInstallation = installGlyphs(platform.documents).catch(() => undefined);
    Promise.all([loadServiceContext(platform), loadFonts(FONT_ASSETS), glyphInstallation]).then(
      ([context]) => setStartup({ state: "ready", context }),
      () => setStartup({ state: "failed", retry: () => setStartup({ state: "loading" }) }),
    );
  }, [platform, startup.state]);

  return startup;
}
