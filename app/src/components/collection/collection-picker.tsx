import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/dialog/sheet";
import { Text } from "@/components/display/text";
import { ButtonRow } from "@/components/form/button-row";
import { CheckMark } from "@/components/form/check-mark";
import { Touchable } from "@/components/form/touchable";
import { ListRow } from "@/components/layout/list-row";
import { RowGroup } from "@/components/layout/row-group";
import { QueryContent } from "@/components/status/query-content";
import { SkeletonBlock } from "@/components/status/skeleton-block";
import { SIZE } from "@/constants/dimensions";
import { createCollection } from "@/db/collection-repository";
import { useCollections } from "@/hooks/collection/useCollections";
import { useSetMembership } from "@/hooks/collection/useSetMembership";
import type { CollectionSummary } from "@/types/archive";

import { CollectionDialog } from "./collection-dialog";
import { COLLECTION_ICONS } from "./collection-icons";

interface Props {
  hikeId: string;
  /** The collections that hold the hike. */
  selectedIds: string[];
  onClose(): void;
}

/** Adds one hike to collections or takes it out. Each tap is saved at once. */
export function CollectionPicker({ hikeId, selectedIds, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const collectionsQuery = useCollections();
  const setMembership = useSetMembership();
  const [isCreating, setIsCreating] = useState(false);

  function renderOption({ id, name, kind, totals }: CollectionSummary): ReactElement {
    const isMember = selectedIds.includes(id);
    return (
      <Touchable
        key={id}
        role="checkbox"
        aria-checked={isMember}
        onPress={() => setMembership({ collectionId: id, hikeId, isMember: !isMember })}
      >
        <ListRow
          icon={COLLECTION_ICONS[kind]}
          title={name}
          description={t("archive.hikeCount", { count: totals.hikeCount })}
          trailing={<CheckMark isChecked={isMember} />}
        />
      </Touchable>
    );
  }

  if (isCreating) {
    return (
      <CollectionDialog
        writeFields={(db, fields) => createCollection(db, fields, [hikeId])}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  return (
    <Sheet
      title={t("collection.listTitle")}
      onClose={onClose}
      footer={
        <ButtonRow
          buttons={[
            { label: t("collection.create"), icon: "plus", variant: "tonal", onPress: () => setIsCreating(true) },
            { label: t("common.actions.done"), onPress: onClose },
          ]}
        />
      }
    >
      <QueryContent query={collectionsQuery} skeleton={<SkeletonBlock height={SIZE.row} />}>
        {(collections) =>
          collections.length > 0 ? (
            <RowGroup>{collections.map(renderOption)}</RowGroup>
          ) : (
            <Text color="onSurfaceVariant">{t("collection.purpose")}</Text>
          )
        }
      </QueryContent>
    </Sheet>
  );
}
