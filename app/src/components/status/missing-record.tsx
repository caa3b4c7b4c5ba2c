import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "@/hooks/app/useAppNavigation";

import { EmptyState } from "./empty-state";

interface Props {
  title: string;
}

/** Fills the screen of a record that was deleted in another tab or on another device. */
export function MissingRecord({ title }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration="signpost"
      title={title}
      actions={[{ label: t("common.actions.close"), onPress: navigation.goBack }]}
    />
  );
}
