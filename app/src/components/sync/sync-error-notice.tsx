import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice, type NoticeProps } from "@/components/status/notice";
import type { SyncErrorCode } from "@/services/sync/sync-state";

interface Props extends Pick<NoticeProps, "action"> {
  code: SyncErrorCode;
}

export function SyncErrorNotice({ code, action }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="danger"
      title={t(`sync.errors.${code}.title`)}
      message={t(`sync.errors.${code}.message`)}
      action={action}
    />
  );
}
