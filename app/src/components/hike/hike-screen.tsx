import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/form/button";
import { Screen } from "@/components/layout/screen";
import { DetailSkeleton } from "@/components/status/detail-skeleton";
import { MissingRecord } from "@/components/status/missing-record";
import { QueryContent } from "@/components/status/query-content";
import { useHikeDetails } from "@/hooks/hike/useHikeDetails";
import { useHikeTrack } from "@/hooks/hike/useHikeTrack";
import type { ScreenProps } from "@/types/navigation";

import { HikeContent } from "./hike-content";

/** Hike Detail, and Hike Review, which follows a recording and adds the celebration and a Done button. */
export function HikeScreen({ navigation, route }: ScreenProps<"HikeDetail" | "HikeReview">): ReactElement {
  const { t } = useTranslation();
  const { hikeId } = route.params;
  const isReview = route.name === "HikeReview";
  const detailsQuery = useHikeDetails(hikeId);
  const trackQuery = useHikeTrack(detailsQuery.data ?? null);
  return (
    <Screen
      title={t(isReview ? "hike.reviewTitle" : "hike.detailTitle")}
      onBack={navigation.goBack}
      footer={
        isReview &&
        detailsQuery.data && <Button label={t("common.actions.done")} icon="check" onPress={navigation.goBack} />
      }
    >
      <QueryContent query={detailsQuery} skeleton={<DetailSkeleton />}>
        {(details) =>
          details ? (
            <QueryContent query={trackQuery} skeleton={<DetailSkeleton />}>
              {(track) => <HikeContent key={hikeId} details={details} track={track} isReview={isReview} />}
            </QueryContent>
          ) : (
            <MissingRecord title={t("hike.missing")} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
