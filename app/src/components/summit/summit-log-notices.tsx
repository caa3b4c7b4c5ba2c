import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/status/notice";
import { SPACING } from "@/constants/dimensions";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import type { SummitLog } from "@/services/summit/summit-log";

import { PendingDetectionNotice } from "./pending-detection-notice";

interface Props {
  log: SummitLog;
}

/** Says why the summit log may be incomplete. */
export function SummitLogNotices({ log: { uncheckedHikeIds, suggestionHikeIds } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (uncheckedHikeIds.length === 0 && suggestionHikeIds.length === 0) return null;
  return (
    <View style={styles.notices}>
      {uncheckedHikeIds.length > 0 && <PendingDetectionNotice hikeIds={uncheckedHikeIds} />}
      {suggestionHikeIds.length > 0 && (
        <Notice
          tone="highlight"
          icon="help-circle-outline"
          title={t("summit.suggestion.waiting", { count: suggestionHikeIds.length })}
          action={{
            label: t("summit.suggestion.review"),
            onPress: () => navigation.navigate("HikeDetail", { hikeId: suggestionHikeIds[0] }),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
