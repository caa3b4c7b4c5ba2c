import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";

import { WelcomeScreen } from "@/components/app/welcome-screen";
import { ModalHost } from "@/components/dialog/modal-host";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useSetting } from "@/hooks/settings/useSetting";
import { startBackgroundJobs } from "@/services/background-jobs";

import { TabNavigator } from "./tab-navigator";

export function RootNavigator(): ReactElement {
  const context = useServiceContext();
  const { colors, dark } = useAppTheme();
  const hasAcceptedSafetyNotice = useSetting("hasAcceptedSafetyNotice");
  const theme = useSetting("theme");
  useEffect(() => startBackgroundJobs(context), [context]);
  useEffect(() => context.platform.systemSettings.applyTheme(theme), [context, theme]);

  if (!hasAcceptedSafetyNotice) return <WelcomeScreen />;

  const navigationColors = {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.onSurface,
    border: colors.outlineVariant,
    notification: colors.tertiary,
  };
  return (
    <NavigationContainer theme={{ ...DefaultTheme, dark, colors: navigationColors }}>
      <ModalHost>
        <TabNavigator />
      </ModalHost>
    </NavigationContainer>
  );
}
