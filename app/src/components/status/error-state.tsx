import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./empty-state";

interface Props {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry(): void;
}

export function ErrorState({ title, message, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="storm"
      title={title ?? t("common.status.errorTitle")}
      message={message}
      actions={[{ label: t("common.actions.retry"), icon: "refresh", onPress: onRetry }]}
    />
  );
}
