import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/display/text";
import { IconButton } from "@/components/form/icon-button";
import { ICON_SIZE, RADIUS_ROUND, SPACING } from "@/constants/dimensions";
import { useAppTheme } from "@/hooks/app/useAppTheme";
import { useAddPhotos } from "@/hooks/photo/useAddPhotos";
import { usePhotoCount } from "@/hooks/recording/usePhotoCount";

interface Props {
  hikeId: string;
}

/** Opens the camera. Its counter confirms that each photo was added. */
export function PhotoButton({ hikeId }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { takePhoto, isAdding } = useAddPhotos(hikeId);
  const count = usePhotoCount(hikeId);
  return (
    <View>
      <IconButton
        icon="camera-outline"
        label={t("recording.actions.takePhoto", { count })}
        isDisabled={isAdding}
        onPress={takePhoto}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.counter, { backgroundColor: colors.primary }]}>
          <Text variant="caption" color="onPrimary">
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: "absolute",
    top: SPACING.xs,
    right: SPACING.xs,
    alignItems: "center",
    justifyContent: "center",
    minWidth: ICON_SIZE.sm,
    minHeight: ICON_SIZE.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS_ROUND,
    pointerEvents: "none",
  },
});
