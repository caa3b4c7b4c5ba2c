import { useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { DARK_THEME, LIGHT_THEME } from "@/constants/theme";
import { useSetting } from "@/hooks/settings/useSetting";
import { i18next, selectLanguage } from "@/i18n";

interface Props {
  children: ReactNode;
}

/** Applies the theme, the phone's language and its safe areas. */
export function AppearanceProvider({ children }: Props): ReactElement {
  const themeSetting = useSetting("theme");
  const systemScheme = useColorScheme();
  const theme = (themeSetting === "system" ? systemScheme : themeSetting) === "dark" ? DARK_THEME : LIGHT_THEME;
  const language = selectLanguage(useLocales());

  useEffect(() => {
    if (i18next.language !== language) void i18next.changeLanguage(language);
  }, [language]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider>
        <PaperProvider theme={theme}>
          <StatusBar style={theme.dark ? "light" : "dark"} />
          {children}
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
