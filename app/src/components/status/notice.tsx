import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { Touchable } from "@/components/form/touchable";
import { TONES, type Tone } from "@/constants/colors";
import { FLOATING_SHADOW, RADIUS, SIZE, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";

export interface NoticeProps {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  /** Adds the shadow of elements over the map. */
  isFloating?: boolean;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: "information-outline",
  info: "information-outline",
  highlight: "star-outline",
  success: "check-circle-outline",
  warning: "alert-outline",
  danger: "alert-circle-outline",
};

export function Notice({ tone, title, message, icon, action, isFloating }: NoticeProps): ReactElement {
  const { colors } = useAppTheme();
  const { accent, background } = TONES[tone];
  return (
    <View
      role={tone === "warning" || tone === "danger" ? "alert" : "note"}
      style={[
        styles.notice,
        { backgroundColor: colors[background], borderColor: colors[accent] },
        isFloating && styles.floating,
      ]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size="md" color={accent} />
      <View style={styles.content}>
        <View style={styles.texts}>
          {title !== undefined && <Text variant="secondaryStrong">{title}</Text>}
          {message !== undefined && <Text variant="secondary">{message}</Text>}
        </View>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="secondaryStrong" color={accent}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    borderLeftWidth: SIZE.stripe,
    borderRadius: RADIUS,
  },
  floating: { boxShadow: FLOATING_SHADOW },
  // The action moves below the text when it would leave the text less than its basis.
  content: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", paddingVertical: SPACING.md },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: SIZE.noticeText, paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  // The touch target reaches into the padding around it.
  action: {
    justifyContent: "center",
    minHeight: SIZE.touchTarget,
    marginVertical: -SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
});
