import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/display/badge";
import { LineThumbnail } from "@/components/display/line-thumbnail";
import { Text } from "@/components/display/text";
import { ThumbnailCard } from "@/components/display/thumbnail-card";
import { PhotoThumbnail } from "@/components/photo/photo-thumbnail";
import { useFormatter } from "@/hooks/settings/useFormatter";
import type { HikeSummary } from "@/types/archive";

interface Props {
  hike: HikeSummary;
  /** For lists whose headings do not name the year. */
  hasYear?: boolean;
  isChecked?: boolean;
  onPress(): void;
}

export function HikeRow({ hike, hasYear, isChecked, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { coverPhotoId, summitNames } = hike;
  const otherSummitsSuffix = summitNames.length > 1 ? ` +${summitNames.length - 1}` : "";
  return (
    <ThumbnailCard
      thumbnail={
        coverPhotoId ? (
          <PhotoThumbnail photoId={coverPhotoId} />
        ) : (
          <LineThumbnail line={hike.previewLine} kind="track" />
        )
      }
      title={hike.name}
      figures={{ ...hike, durationS: hike.movingTimeS }}
      isChecked={isChecked}
      onPress={onPress}
    >
      <Text variant="secondary">{formatter.formatDate(hike.localDate, hasYear ? "medium" : "weekday")}</Text>
      {summitNames.length > 0 && (
        <Badge
          tone="highlight"
          icon="image-filter-hdr"
          label={(summitNames[0] ?? t("summit.unnamed")) + otherSummitsSuffix}
        />
      )}
    </ThumbnailCard>
  );
}
