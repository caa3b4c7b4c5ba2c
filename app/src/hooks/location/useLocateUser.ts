import { useTranslation } from "react-i18next";

import { useConfirmation } from "@/hooks/app/useConfirmation";
import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useToast } from "@/hooks/app/useToast";
import { openAccessSettings, requestForegroundAccess } from "@/services/location/location-access";
import { findCurrentPosition } from "@/services/location/position";
import type { UserPosition } from "@/types/location";
import { findAccessProblem } from "@/utils/location/access";

/** Returns a function that prompts if necessary and resolves to the position, or tells the user why it is null. */
export function useLocateUser(): () => Promise<UserPosition | null> {
  const { t } = useTranslation();
  const context = useServiceContext();
  const askConfirmation = useConfirmation();
  const showToast = useToast();

  async function locateUser(): Promise<UserPosition | null> {
    const problem = findAccessProblem(await requestForegroundAccess(context));
    if (problem === "denied" || problem === "servicesOff") {
      askConfirmation({
        title: t(`location.${problem}.title`),
        message: t(`location.${problem}.mapMessage`),
        confirmLabel: t("common.actions.openSettings"),
        onConfirm: () => void openAccessSettings(context, problem),
      });
      return null;
    }
    const position = await findCurrentPosition(context);
    return position ?? reportFailure();
  }

  function reportFailure(): null {
    showToast(t("location.noPosition"));
    return null;
  }

  return () => locateUser().catch(reportFailure);
}
