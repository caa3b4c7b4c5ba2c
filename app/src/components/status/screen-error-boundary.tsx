import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { ErrorState } from "./error-state";

interface Props {
  children: ReactNode;
}

/** Confines a rendering error to one screen; the tab bar and the other screens keep working. */
export function ScreenErrorBoundary({ children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <ErrorState message={t("common.status.screenFailed")} onRetry={resetErrorBoundary} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
