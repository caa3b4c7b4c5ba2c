import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState } from "./error-state";

interface Props<Data> {
  query: UseQueryResult<Data>;
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows the loading state, the error state or the data of a query on the phone's database. */
export function QueryContent<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isPending) return skeleton;
  if (query.isError) return <ErrorState message={t("common.status.loadFailed")} onRetry={() => void query.refetch()} />;
  return children(query.data);
}
