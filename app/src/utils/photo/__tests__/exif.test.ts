import { readExifPosition, readExifTime } from "../exif";

it.each([
  ["2026:07:10 09:30:00", "2026-07-10T07:30:00Z"],
  ["2026:01:10 00:30:00", "2026-01-09T23:30:00Z"],
  ["2026:03:29 01:30:00", "2026-03-29T00:30:00Z"],
])("reads %s in the hike's time zone", (DateTimeOriginal, expected) => {
  expect(readExifTime({ DateTimeOriginal }, "Europe/Vaduz")).toBe(Date.parse(expected));
});

it("prefers the UTC offset of the photo", () => {
  const exif = { DateTimeOriginal: "2026:07:10 09:30:00", OffsetTimeOriginal: "-06:00" };

  expect(readExifTime(exif, "Europe/Vaduz")).toBe(Date.parse("2026-07-10T15:30:00Z"));
});

it.each([undefined, 5, "", "0000:00:00 00:00:00"])("has no time for the value %p", (DateTimeOriginal) => {
  expect(readExifTime({ DateTimeOriginal }, "Europe/Vaduz")).toBeNull();
});

it.each([1, -1])("reads a south-western position whose degrees have the sign %d", (sign) => {
  const exif = { GPSLatitude: sign * 49.3, GPSLatitudeRef: "S", GPSLongitude: sign * 73, GPSLongitudeRef: "W" };

  expect(readExifPosition(exif)).toEqual({ lat: -49.3, lon: -73 });
});

it.each([
  {},
  { GPSLatitude: 0, GPSLongitude: 0 },
  { GPSLatitude: NaN, GPSLongitude: NaN },
  { GPSLatitude: 91, GPSLongitude: 9 },
])("has no position for %p", (exif) => {
  expect(readExifPosition(exif)).toBeNull();
});
