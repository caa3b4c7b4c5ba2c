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

import { HikeContent, type HikeContentProps } from "./hike-content";

/** Hike Detail, and Hike Review, which follows a recording and adds the celebration and a Done button. */
export function HikeScreen({ navigation, route }: ScreenProps<"HikeDetail" | "HikeReview">): ReactElement {
  const { t } = useTranslation();
  const { hikeId } = route.params;
  const isReview = route.name === "HikeReview";
  const detailsQuery = useHikeDetails(hikeId);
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
            <HikeTrackLoader key={hikeId} details={details} isReview={isReview} />
          ) : (
            <MissingRecord title={t("hike.missing")} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

/** Mounted only while the hike exists, so the track is read again if sync or a backup brings the hike back. */
function HikeTrackLoader(props: Omit<HikeContentProps, "track">): ReactElement {
  const trackQuery = useHikeTrack(props.details.hike.id);
  return (
    <QueryContent query={trackQuery} skeleton={<DetailSkeleton />}>
      {(track) => <HikeContent {...props} track={track} />}
    </QueryContent>
  );
}
