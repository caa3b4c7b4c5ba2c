import fc from "fast-check";

import { createPoint } from "@/test/fixtures/geo";
import { encodeText } from "@/test/fixtures/gpx";
import { calculateStatistics } from "@/utils/track/statistics";

import { GpxError } from "../gpx-error";
import { parseGpx } from "../parse-gpx";
import { writeGpx } from "../write-gpx";

const PARAMETERS = { seed: 4, numRuns: 200 };

/** Values at the precision of a stored track. */
function generateDecimal(min, max, scale) {
  return fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);
}

const segmentArbitrary = fc
  .record({ lat: fc.integer({ min: -90, max: 89 }), lon: fc.integer({ min: -180, max: 179 }) })
  .filter(({ lat, lon }) => lat !== 0 || lon !== 0)
  .chain(({ lat, lon }) => {
    const point = fc.record({
      lat: generateDecimal(lat, lat + 0.5, 1e7),
      lon: generateDecimal(lon, lon + 0.5, 1e7),
      ele: fc.option(generateDecimal(-400, 8850, 100)),
      t: fc.option(fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2100, 0) })),
    });
    return fc.array(point, { minLength: 1 });
  });

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: "grapheme", maxLength: 2 }),
    fc.constantFrom(
      "<",
      ">",
      "&",
      '"',
      "'",
      "]]>",
      "<![CDATA[",
      "<!--",
      "&amp;",
      "&#65;",
      "007",
      " ",
      "\r",
      "\n",
      "\t",
    ),
  ),
});

async function reimport(content) {
  return (await parseGpx(encodeText(writeGpx(content)))).tracks[0];
}

it("keeps points and segments through export and import", async () => {
  const property = fc.asyncProperty(fc.array(segmentArbitrary, { minLength: 1 }), async (segments) => {
    expect((await reimport({ name: "Tour", segments })).segments).toEqual(segments);
  });
  await fc.assert(property, PARAMETERS);
});

it("keeps any name and notes through export and import", async () => {
  const property = fc.asyncProperty(textArbitrary, textArbitrary, async (name, notes) => {
    expect(await reimport({ name, notes, segments: [[createPoint(0)]] })).toMatchObject({ name, notes });
  });
  await fc.assert(property, PARAMETERS);
});

it("leaves out the characters that XML forbids", async () => {
  expect((await reimport({ name: "a\u0000b\u001Bc\uD800", segments: [[createPoint(0)]] })).name).toBe("abc");
});

it("gives a measurable track or a GpxError for any mutation of a file", async () => {
  const points = Array.from({ length: 200 }, (_, index) => createPoint(index * 10, 0, 1000 + index, index * 10));
  const original = encodeText(writeGpx({ name: "Säntis & more", segments: [points.slice(0, 9), points.slice(9)] }));
  const fragments = ["<", "&", '"', "</trk>", "<trkseg>", "<!--", "<![CDATA[]]>", "<?", "<!DOCTYPE ", "<__proto__/>"];
  const mutation = fc.record({
    offset: fc.nat(original.length),
    deletedCount: fc.oneof(fc.nat(3), fc.nat(original.length)),
    insertedBytes: fc.oneof(fc.uint8Array({ maxLength: 2 }), fc.constantFrom(...fragments).map(encodeText)),
  });

  const property = fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 3 }), async (mutations) => {
    const bytes = [...original];
    for (const { offset, deletedCount, insertedBytes } of mutations)
      bytes.splice(offset, deletedCount, ...insertedBytes);

    const isHandled = await parseGpx(Uint8Array.from(bytes)).then(
      ({ tracks }) => tracks.every(({ segments }) => Number.isFinite(calculateStatistics(segments).distanceM)),
      (error) => error instanceof GpxError,
    );

    expect(isHandled).toBe(true);
  });
  await fc.assert(property, PARAMETERS);
});
