import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { Screen } from "@/components/layout/screen";
import { Illustration } from "@/components/status/illustration";
import { TaskProgress } from "@/components/status/task-progress";
import { SPACING } from "@/constants/dimensions";

interface Props {
  phase: "reading" | "saving";
  fraction: number;
  onCancel(): void;
}

export function ImportProgress({ phase, fraction, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t(`gpx.progress.${phase}.title`);
  return (
    <Screen
      title={t("gpx.title")}
      onBack={onCancel}
      footer={<Button variant="tonal" label={t("common.actions.cancel")} onPress={onCancel} />}
    >
      <View style={styles.content}>
        <Illustration name="download" />
        <View style={styles.texts}>
          <Text role="heading" variant="section" style={styles.text}>
            {title}
          </Text>
          <Text color="onSurfaceVariant" style={styles.text}>
            {t(`gpx.progress.${phase}.message`)}
          </Text>
        </View>
        <TaskProgress fraction={fraction} label={title} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xl, padding: SPACING.xl },
  texts: { gap: SPACING.sm },
  text: { textAlign: "center" },
});
