import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { IconButtonProps } from "@/components/form/icon-button";
import { Screen } from "@/components/layout/screen";
import { DetailSkeleton } from "@/components/status/detail-skeleton";
import { EmptyState } from "@/components/status/empty-state";
import { MissingRecord } from "@/components/status/missing-record";
import { QueryContent } from "@/components/status/query-content";
import { deleteCollection, updateCollection } from "@/db/collection-repository";
import { useConfirmation } from "@/hooks/app/useConfirmation";
import { useCollectionDetails } from "@/hooks/collection/useCollectionDetails";
import { useRecordMutation } from "@/hooks/records/useRecordMutation";
import type { CollectionDetails } from "@/services/collection/collection-details";
import type { ScreenProps } from "@/types/navigation";

import { CollectionContent } from "./collection-content";
import { CollectionDialog } from "./collection-dialog";

export function CollectionDetailScreen({ navigation, route }: ScreenProps<"CollectionDetail">): ReactElement {
  const { t } = useTranslation();
  const { collectionId } = route.params;
  const askConfirmation = useConfirmation();
  const detailsQuery = useCollectionDetails(collectionId);
  const deletion = useRecordMutation(({ db }) => deleteCollection(db, collectionId));
  const [isEditing, setIsEditing] = useState(false);
  const collection = detailsQuery.data?.collection;

  function confirmDeletion(): void {
    askConfirmation({
      title: t("collection.delete.title"),
      message: t("collection.delete.message"),
      confirmLabel: t("common.actions.delete"),
      isDestructive: true,
      onConfirm: () => deletion.mutate(undefined, { onSuccess: () => navigation.goBack() }),
    });
  }

  const chooseHikesAction: IconButtonProps = {
    icon: "playlist-plus",
    label: t("collection.chooseHikes"),
    onPress: () => navigation.navigate("CollectionMembers", { collectionId }),
  };

  function renderDetails(details: CollectionDetails | null): ReactElement {
    if (!details) return <MissingRecord title={t("collection.missing")} />;
    if (details.hikes.length > 0) return <CollectionContent details={details} />;
    return (
      <EmptyState
        illustration="camp"
        title={details.collection.name}
        message={t("collection.noHikes")}
        actions={[chooseHikesAction]}
      />
    );
  }

  const actions: IconButtonProps[] = [
    ...(detailsQuery.data?.hikes.length ? [chooseHikesAction] : []),
    { icon: "pencil-outline", label: t("collection.edit"), onPress: () => setIsEditing(true) },
    { icon: "trash-can-outline", label: t("collection.delete.action"), onPress: confirmDeletion },
  ];
  return (
    <Screen title={t("collection.detailTitle")} onBack={navigation.goBack} actions={collection && actions}>
      <QueryContent query={detailsQuery} skeleton={<DetailSkeleton />}>
        {renderDetails}
      </QueryContent>
      {isEditing && collection && (
        <CollectionDialog
          collection={collection}
          writeFields={(db, fields) => updateCollection(db, collectionId, fields)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
