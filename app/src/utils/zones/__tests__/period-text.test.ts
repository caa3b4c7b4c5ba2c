import { i18next } from "@/i18n";
import { createZone } from "@/test/fixtures/map-data";
import { getFormatter } from "@/utils/format/formatter";

import { describePeriod } from "../period-text";

const WINTER = [{ start: "12-20", end: "04-30" }];

it.each([
  ["no limits", {}, "All year"],
  ["unparsed text", { periodText: "En cas de neige" }, "En cas de neige"],
  ["a numeric season", { seasons: WINTER, periodText: "20.12. - 30.04." }, "20 December – 30 April"],
  [
    "a season with prose",
    { seasons: WINTER, periodText: "20.12. - 30.04. nachts" },
    "20 December – 30 April\nAs published: 20.12. - 30.04. nachts",
  ],
  ["an end date", { validTo: "2027-07-31" }, "Until 31 Jul 2027"],
  ["no announced days", { dates: [] }, "No days are announced yet. Check before you go."],
])("describes a zone with %s", (_case, fields, expected) => {
  expect(describePeriod(createZone(fields), getFormatter("metric", "en-GB"), i18next.t)).toBe(expected);
});
