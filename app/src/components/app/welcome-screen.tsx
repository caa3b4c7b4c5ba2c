import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { ListRow } from "@/components/layout/list-row";
import { Illustration } from "@/components/status/illustration";
import { SafetyNotice } from "@/components/status/safety-notice";
import { SPACING } from "@/constants/dimensions";
import { useUpdateSettings } from "@/hooks/settings/useUpdateSettings";

/** The illustration's width as a share of the window's height, so that a small phone shows all text. */
const ILLUSTRATION_SHARE = 0.26;

/** Shown once, at the first launch. The safety notice stays beside the button that accepts it. */
export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const windowHeight = useWindowDimensions().height;
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Illustration name="cairn" width={windowHeight * ILLUSTRATION_SHARE} />
          <Text role="heading" variant="hero">
            {t("settings.appName")}
          </Text>
          <Text color="onSurfaceVariant" style={styles.tagline}>
            {t("settings.tagline")}
          </Text>
        </View>
        <View>
          <ListRow icon="map-marker-path" title={t("settings.welcome.plan")} />
          <ListRow icon="cloud-off-outline" title={t("settings.welcome.record")} />
          <ListRow icon="flag-variant" tone="highlight" title={t("settings.welcome.summits")} />
        </View>
      </ScrollView>
      <View style={styles.footer}>
        <SafetyNotice />
        <Button
          isLarge
          label={t("settings.welcome.accept")}
          onPress={() => updateSettings({ hasAcceptedSafetyNotice: true })}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  heading: { alignItems: "center", gap: SPACING.sm },
  tagline: { textAlign: "center" },
  footer: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
});
