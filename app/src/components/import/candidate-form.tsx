import { zodResolver } from "@hookform/resolvers/zod";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Text } from "@/components/display/text";
import { Button } from "@/components/form/button";
import { DateRow } from "@/components/form/date-row";
import { FormTextField } from "@/components/form/form-text-field";
import { Panel } from "@/components/layout/panel";
import { RowGroup } from "@/components/layout/row-group";
import { Screen } from "@/components/layout/screen";
import { DetailSkeleton } from "@/components/status/detail-skeleton";
import { QueryContent } from "@/components/status/query-content";
import { useAppNavigation } from "@/hooks/app/useAppNavigation";
import { useLeaveConfirmation } from "@/hooks/app/useLeaveConfirmation";
import { useCandidateTrack } from "@/hooks/import/useCandidateTrack";
import type { CandidateChoices, ImportCandidate, ImportTarget } from "@/services/import/import-types";
import { createNameSchema } from "@/utils/record/name-schema";

import { CandidateDateRow } from "./candidate-date-row";
import { CandidateDetails } from "./candidate-details";
import { TargetControl } from "./target-control";

interface Props {
  title: string;
  candidate: ImportCandidate;
  getSubmitLabel(target: ImportTarget): string;
  isSubmitting?: boolean;
  onSubmit(choices: CandidateChoices): void;
}

/** The preview of one track, with its name, date and target. */
export function CandidateForm({ title, candidate, getSubmitLabel, isSubmitting, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const trackQuery = useCandidateTrack(candidate);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createChoicesSchema(t)),
    defaultValues: {
      name: candidate.name,
      target: candidate.target,
      localDate: candidate.localDate,
      plannedDate: candidate.plannedDate,
    },
  });
  const target = useController({ control, name: "target" }).field;
  const date = useController({ control, name: "localDate" });
  const plannedDate = useController({ control, name: "plannedDate" }).field;
  const dateError = target.value === "hike" ? date.fieldState.error?.message : undefined;
  const markSaved = useLeaveConfirmation(formState.isDirty, {
    title: t("gpx.leave.edits.title"),
    message: t("gpx.leave.edits.message"),
  });

  function submitChoices(choices: CandidateChoices): void {
    markSaved();
    onSubmit(choices);
  }

  const footer = (
    <>
      {dateError !== undefined && (
        <Text variant="secondary" color="error" role="alert">
          {dateError}
        </Text>
      )}
      <Button
        label={getSubmitLabel(target.value)}
        isLoading={isSubmitting}
        onPress={() => void handleSubmit(submitChoices)()}
      />
    </>
  );
  return (
    <Screen title={title} onBack={navigation.goBack} footer={footer}>
      <QueryContent query={trackQuery} skeleton={<DetailSkeleton />}>
        {(track) => (
          <CandidateDetails candidate={candidate} track={track} target={target.value}>
            <Panel>
              <TargetControl value={target.value} onChange={target.onChange} />
              <FormTextField control={control} name="name" label={t("common.form.name")} enterKeyHint="done" />
              <RowGroup>
                {target.value === "hike" ? (
                  <CandidateDateRow value={date.field.value} hasError={!!dateError} onChange={date.field.onChange} />
                ) : (
                  <DateRow title={t("plan.options.date")} value={plannedDate.value} onChange={plannedDate.onChange} />
                )}
              </RowGroup>
            </Panel>
          </CandidateDetails>
        )}
      </QueryContent>
    </Screen>
  );
}

function createChoicesSchema(t: TFunction): z.ZodType<CandidateChoices, CandidateChoices> {
  return z
    .object({
      name: createNameSchema(t),
      target: z.enum(["hike", "route"]),
      localDate: z.string().nullable(),
      plannedDate: z.string(),
    })
    .refine(({ target, localDate }) => target === "route" || localDate !== null, {
      path: ["localDate"],
      error: t("gpx.preview.dateRequired"),
    });
}
