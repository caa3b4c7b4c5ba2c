import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ButtonRow } from "@/components/form/button-row";
import { IconButton } from "@/components/form/icon-button";
import { ListRow } from "@/components/layout/list-row";
import { SPACING } from "@/constants/dimensions";
import { confirmAscent, removeAscent } from "@/db/ascent-repository";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useConfirmation } from "@/hooks/app/useConfirmation";
import { useRecordMutation } from "@/hooks/records/useRecordMutation";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { HikeAscent } from "@/types/archive";
import type { Hike } from "@/types/records";

interface Props {
  hike: Hike;
  ascent: HikeAscent;
}

/** A counted ascent, which can be removed, or a suggestion, which can be confirmed or removed. */
export function HikeAscentRow({ hike, ascent }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const askConfirmation = useConfirmation();
  const confirmation = useRecordMutation(({ db }) => confirmAscent(db, ascent.id));
  const removal = useRecordMutation(({ db }) => removeAscent(db, ascent.id));
  const { summit } = ascent;
  const name = summit.name ?? t("summit.unnamed");
  const elevation = formatter.formatElevation(summit.eleM).text;

  if (!ascent.confirmed) {
    return (
      <View role="group" aria-label={name} style={styles.suggestion}>
        <ListRow
          icon="help"
          tone="neutral"
          title={name}
          description={`${elevation} · ${t("summit.suggestion.question")}`}
        />
        <ButtonRow
          buttons={[
            { label: t("summit.remove.confirm"), variant: "text", onPress: removal.mutate },
            { label: t("summit.suggestion.confirm"), icon: "check", variant: "tonal", onPress: confirmation.mutate },
          ]}
        />
      </View>
    );
  }

  function confirmRemoval(): void {
    askConfirmation({
      title: t("summit.remove.title", { name }),
      message: t("summit.remove.message"),
      confirmLabel: t("summit.remove.confirm"),
      isDestructive: true,
      onConfirm: removal.mutate,
    });
  }

  const facts = [
    elevation,
    hike.totalTimeS !== null && formatter.formatTime(ascent.reachedAt, hike.timeZone),
    ascent.isFirst && t("summit.firstAscent"),
  ];
  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          icon="image-filter-hdr"
          tone="highlight"
          title={name}
          description={facts.filter(Boolean).join(" · ")}
          trailing={null}
          onPress={() => navigation.navigate("SummitDetail", { summitId: summit.id })}
        />
      </View>
      <IconButton icon="close" color="outline" label={t("summit.remove.action", { name })} onPress={confirmRemoval} />
    </View>
  );
}

const styles = StyleSheet.create({
  suggestion: { paddingBottom: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.md },
  link: { flex: 1 },
});
