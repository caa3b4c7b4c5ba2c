import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppearanceProvider } from "@/components/app/appearance-provider";
import { ServiceProvider } from "@/components/app/service-provider";
import { ErrorState } from "@/components/status/error-state";
import { useStartup } from "@/hooks/app/useStartup";
import type { Platform } from "@/platform/platform";

import { RootNavigator } from "./root-navigator";

interface Props {
  platform: Platform;
}

export function App({ platform }: Props): ReactElement | null {
  const { t } = useTranslation();
  const startup = useStartup(platform);

  if (startup.state === "loading") return null;
  if (startup.state === "failed") {
    return (
      <AppearanceProvider>
        <ErrorState message={t("common.status.startFailed")} onRetry={startup.retry} />
      </AppearanceProvider>
    );
  }
  return (
    <ServiceProvider context={startup.context}>
      <AppearanceProvider>
        <RootNavigator />
      </AppearanceProvider>
    </ServiceProvider>
  );
}
