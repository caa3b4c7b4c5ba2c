import { useAtomValue } from "jotai";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/form/button";
import { FLOATING_SHADOW, RADIUS_ROUND, SPACING } from "@/constants/dimensions";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useRoutes } from "@/hooks/plan/useRoutes";
import { requestRecordingStart, startFlowAtom } from "@/services/recording/start-flow";

import { StartSheet } from "./start-sheet";

/** Starts a free recording at once, or offers the saved routes first if there are any. */
export function RecordButton(): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const routes = useRoutes().data ?? [];
  const isStarting = useAtomValue(startFlowAtom)?.step === "pending";
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function requestStart(routeId: string | null): void {
    setIsSheetOpen(false);
    void requestRecordingStart(context, routeId);
  }

  return (
    <>
      <Button
        isLarge
        variant="record"
        icon="record-circle-outline"
        label={t("recording.actions.record")}
        isLoading={isStarting}
        onPress={() => (routes.length > 0 ? setIsSheetOpen(true) : requestStart(null))}
        style={styles.button}
      />
      {isSheetOpen && <StartSheet routes={routes} onStart={requestStart} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: "center",
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS_ROUND,
    boxShadow: FLOATING_SHADOW,
  },
});
