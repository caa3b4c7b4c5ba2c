import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "./notice";

export function SafetyNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="neutral"
      icon="shield-alert-outline"
      title={t("common.safety.title")}
      message={t("common.safety.text")}
    />
  );
}
