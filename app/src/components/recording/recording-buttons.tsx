import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/form/button";
import { IconButton } from "@/components/form/icon-button";
import { SPACING } from "@/constants/dimensions";
import type { RecordingActions } from "@/hooks/recording/useRecordingActions";
import type { Recording } from "@/utils/recording/recording";

interface Props {
  status: Recording["status"];
  actions: RecordingActions;
}

/** The buttons of both statuses have the same position, so a double tap would finish the hike or undo Resume. */
const DOUBLE_TAP_INTERVAL_MS = 400;

export function RecordingButtons({ status, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const [enabledStatus, setEnabledStatus] = useState(status);
  const isDisabled = status !== enabledStatus;
  const commonProps = { isLarge: true, isDisabled, style: styles.button };

  useEffect(() => {
    const timer = setTimeout(() => setEnabledStatus(status), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return (
    <View style={styles.row}>
      {status === "recording" ? (
        <Button
          {...commonProps}
          variant="record"
          icon="pause"
          label={t("recording.actions.pause")}
          onPress={actions.pause}
        />
      ) : (
        <>
          <IconButton
            icon="trash-can-outline"
            color="error"
            label={t("recording.actions.discard")}
            isDisabled={isDisabled}
            onPress={actions.discard}
            style={styles.discardButton}
          />
          <Button
            {...commonProps}
            variant="record"
            icon="play"
            label={t("recording.actions.resume")}
            onPress={actions.resume}
          />
          <Button
            {...commonProps}
            icon="flag-checkered"
            label={t("recording.actions.finish")}
            onPress={actions.finish}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
  discardButton: { marginLeft: -SPACING.sm },
});
