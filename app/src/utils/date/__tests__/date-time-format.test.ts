import { getDateTimeFormat } from "../date-time-format";

it("reuses the format for equal options", () => {
  expect(getDateTimeFormat("en-GB", { timeZone: "UTC" })).toBe(getDateTimeFormat("en-GB", { timeZone: "UTC" }));
});

it("uses the phone's time zone in place of one that the system does not know", () => {
  const format = getDateTimeFormat("en-GB", { timeZone: "Europe/Unknown" });

  expect(format.resolvedOptions().timeZone).toBe(new Intl.DateTimeFormat().resolvedOptions().timeZone);
});
