import { useTranslation } from "react-i18next";

import { useServiceContext } from "@/hooks/app/useServiceContext";
import { useToast } from "@/hooks/app/useToast";
import { updateSettings } from "@/services/settings/settings";
import type { Settings } from "@/types/settings";

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const context = useServiceContext();
  const showToast = useToast();
  const { t } = useTranslation();
  return (changes) => void updateSettings(context, changes).catch(() => showToast(t("common.status.saveFailed")));
}
