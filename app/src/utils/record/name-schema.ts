import type { TFunction } from "i18next";
import { z } from "zod";

import { MAX_NAME_LENGTH } from "@/constants/limits";

/** The rule for the name of a route, hike, collection or offline area. */
export function createNameSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, t("common.form.nameRequired"))
    .max(MAX_NAME_LENGTH, t("common.form.nameTooLong", { count: MAX_NAME_LENGTH }));
}
