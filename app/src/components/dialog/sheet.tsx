import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/display/text";
import { IconButton } from "@/components/form/icon-button";
import { RADIUS, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import { useEntranceProgress } from "@/hooks/app/useEntranceProgress";

import { ModalLayer } from "./modal-layer";
import { SheetHandle } from "./sheet-handle";

interface Props {
  title: string;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

const CLOSE_DRAG_DISTANCE = 80;

/** A modal bottom sheet; open while it is mounted. Dragging its header down closes it. */
export function Sheet({ title, footer, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const progress = useEntranceProgress();
  const dragDistance = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragDistance.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => (translationY > CLOSE_DRAG_DISTANCE ? onClose() : dragDistance.set(withTiming(0))));

  return (
    <ModalLayer alignment="flex-end" onDismiss={onClose}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <SheetHandle />
            <View style={styles.header}>
              <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t("common.actions.close")} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroller} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  header: { flexDirection: "row", alignItems: "center", paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  title: { flex: 1 },
  scroller: { flexGrow: 0 },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xs },
});
