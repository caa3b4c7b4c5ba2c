import { gzipSync } from "node:zlib";

import { MAX_GPX_SIZE_BYTES } from "@/constants/limits";
import { encodeText } from "@/test/fixtures/gpx";

import { parseGpx } from "../parse-gpx";

const POINT = '<trkpt lat="47.1" lon="9.6"><ele>1500.5</ele><time>2026-07-10T07:00:00Z</time></trkpt>';
const PARSED_POINT = { lat: 47.1, lon: 9.6, ele: 1500.5, t: Date.UTC(2026, 6, 10, 7) };
/** Enough points for several chunks. */
const MANY_POINTS = POINT.repeat(500);

function wrapTrack(points, labels = "") {
  return `<trk>${labels}<trkseg>${points}</trkseg></trk>`;
}

function parseContent(content) {
  return parseGpx(encodeText(`<?xml version="1.0"?>\n<gpx version="1.1">${content}</gpx>`));
}

async function parseTrack(points, labels?) {
  return (await parseContent(wrapTrack(points, labels))).tracks[0];
}

function countPoints(track) {
  return track.segments.map((segment) => segment.length);
}

describe("structure", () => {
  it("reads the position, elevation and time of a point", async () => {
    expect((await parseTrack(POINT)).segments).toEqual([[PARSED_POINT]]);
  });

  it("reads a missing elevation and time as null", async () => {
    const { segments } = await parseTrack('<trkpt lat="47.1" lon="9.6"><ele/></trkpt>');

    expect(segments).toEqual([[{ lat: 47.1, lon: 9.6, ele: null, t: null }]]);
  });

  it("keeps segments apart and skips empty ones", async () => {
    const track = await parseTrack(`${POINT}</trkseg><trkseg/><trkseg>${POINT}${POINT}`);

    expect(countPoints(track)).toEqual([1, 2]);
  });

  it("skips empty tracks", async () => {
    expect((await parseContent(wrapTrack("") + wrapTrack(POINT))).tracks).toHaveLength(1);
  });

  it("ignores elements of the same name inside extensions", async () => {
    const { segments } = await parseTrack(
      POINT.replace("</trkpt>", "<extensions><x:ele>1</x:ele></extensions></trkpt>"),
    );

    expect(segments).toEqual([[PARSED_POINT]]);
  });

  it("reads the routes of a file without tracks", async () => {
    const { tracks, isRouteOnly } = await parseContent(`<rte>${POINT.replaceAll("trkpt", "rtept")}</rte>`);

    expect([isRouteOnly, tracks[0].segments]).toEqual([true, [[PARSED_POINT]]]);
  });

  it("ignores the routes of a file with a track", async () => {
    const { tracks } = await parseContent(`<rte><rtept lat="1" lon="1"/></rte>${wrapTrack(POINT)}`);

    expect(tracks.map((track) => track.segments)).toEqual([[[PARSED_POINT]]]);
  });
});

describe("names", () => {
  it.each([
    ["001", "001"],
    ["Z&#252;rich &amp; S&#xE4;ntis", "Zürich & Säntis"],
    ["&amp;lt;", "&lt;"],
    ["<![CDATA[<b>A</b> <i>&amp;</i>]]>", "<b>A</b> <i>&amp;</i>"],
    ["\n  Indented\n", "Indented"],
  ])("reads %j as %j", async (content, expectedName) => {
    expect((await parseTrack(POINT, `<name>${content}</name>`)).name).toBe(expectedName);
  });

  it.each(["<metadata><name>Tour</name></metadata>", "<name>Tour</name>"])("falls back to %s", async (label) => {
    expect((await parseContent(label + wrapTrack(POINT))).tracks[0].name).toBe("Tour");
  });

  it("does not expand the entities of a DOCTYPE", async () => {
    const text = `<!DOCTYPE gpx [<!ENTITY big "expanded">]><gpx>${wrapTrack(POINT, "<name>&big;</name>")}</gpx>`;

    expect((await parseGpx(encodeText(text))).tracks[0].name).toBe("&big;");
  });
});

describe("repairs", () => {
  it.each(['lat="100" lon="9"', 'lat="47" lon="-181"', 'lat="" lon="9"', 'lon="9"', 'lat="0" lon="0"'])(
    "drops a point with %s and starts a new segment",
    async (attributes) => {
      const track = await parseTrack(`${POINT}<trkpt ${attributes}/>${POINT}`);

      expect([countPoints(track), track.repairs]).toEqual([[1, 1], { droppedPoint: 1 }]);
    },
  );

  it("starts a new segment at a step over 100 km", async () => {
    const track = await parseTrack(POINT + POINT.replace("47.1", "47.99") + POINT.replace("47.1", "48.9"));

    expect([countPoints(track), track.repairs]).toEqual([[2, 1], { splitStep: 1 }]);
  });

  it("keeps a point whose time is unreadable", async () => {
    const track = await parseTrack(POINT.replace("2026-07-10T07:00:00Z", "yesterday"));

    expect(track).toMatchObject({ segments: [[{ ...PARSED_POINT, t: null }]], repairs: { ignoredTime: 1 } });
  });

  it("ignores the time of a point that was inserted a year later", async () => {
    const track = await parseTrack(POINT + POINT.replace("2026", "2027") + MANY_POINTS);

    expect([track.segments[0][1].t, track.repairs]).toEqual([null, { ignoredTime: 1 }]);
  });

  it("ignores a device's marker for an unknown elevation", async () => {
    const track = await parseTrack(POINT.replace("1500.5", "-32768"));

    expect(track).toMatchObject({ segments: [[{ ele: null }]], repairs: { ignoredElevation: 1 } });
  });
});

describe("chunks", () => {
  it("continues tracks and segments across chunks", async () => {
    const twoSegments = wrapTrack(`${MANY_POINTS}</trkseg><trkseg>${MANY_POINTS}`);

    const { tracks } = await parseContent(twoSegments + wrapTrack(MANY_POINTS));

    expect(tracks.map(countPoints)).toEqual([[500, 500], [500]]);
  });

  it("continues elements with a namespace prefix", async () => {
    const text = `<gpx>${wrapTrack(MANY_POINTS)}</gpx>`.replace(/<\/?/g, "$&g:");

    expect((await parseGpx(encodeText(text))).tracks.map(countPoints)).toEqual([[500]]);
  });

  it.each([
    ["a comment", `<!--${MANY_POINTS}-->`],
    ["a CDATA section", `<![CDATA[${MANY_POINTS}]]>`],
  ])("reads no points from %s that spans chunks", async (_, section) => {
    expect(countPoints(await parseTrack(POINT + section + POINT))).toEqual([2]);
  });

  it("reports rising progress that ends at 1", async () => {
    const fractions = [];

    await parseGpx(encodeText(`<gpx>${wrapTrack(MANY_POINTS)}</gpx>`), (fraction) => void fractions.push(fraction));

    expect(fractions).toEqual([expect.closeTo(0.38, 1), expect.closeTo(0.76, 1), 1]);
  });
});

describe("encodings", () => {
  const notes = "Säntis–Höhe".repeat(3000);
  const createText = (encoding) =>
    `<?xml version="1.0" encoding="${encoding}"?>\n<gpx>\n${wrapTrack(POINT, `<desc>${notes}\nEnd</desc>`)}\n</gpx>`;

  it.each([
    ["UTF-8 with a BOM", Buffer.from(`\uFEFF${createText("UTF-8")}`)],
    ["UTF-16LE", Buffer.from(`\uFEFF${createText("UTF-16")}`, "utf16le")],
    ["UTF-16BE", Buffer.from(`\uFEFF${createText("UTF-16")}`, "utf16le").swap16()],
    ["Windows-1252", Buffer.from(createText("windows-1252").replaceAll("–", "\x96"), "latin1")],
    ["CRLF line ends", Buffer.from(createText("UTF-8").replaceAll("\n", "\r\n"))],
    ["leading blank lines", Buffer.from(`\n\n\n\n\n\n${createText("UTF-8")}`)],
    ["gzip", gzipSync(createText("UTF-8"))],
  ])("reads %s", async (_, buffer) => {
    const { tracks } = await parseGpx(Uint8Array.from(buffer));

    expect(tracks).toMatchObject([{ notes: `${notes}\nEnd`, segments: [[PARSED_POINT]] }]);
  });
});

describe("errors", () => {
  it.each([
    ["a truncated file", `<gpx><trk><trkseg>${MANY_POINTS}`, "unreadable"],
    ["a mismatched tag", `<gpx>${wrapTrack(`${MANY_POINTS}<ele></time>${MANY_POINTS}`)}</gpx>`, "unreadable"],
    [
      "a mismatched tag inside a point",
      `<gpx>${wrapTrack(POINT + POINT.replace("</ele>", "</time>") + POINT)}</gpx>`,
      "unreadable",
    ],
    ["another XML format", "<kml><Document/></kml>", "unreadable"],
    ["plain text", "Not found", "unreadable"],
    ["an empty file", "", "empty"],
    ["a blank file", " \n", "empty"],
    ["only waypoints", '<gpx><wpt lat="47" lon="9"/></gpx>', "waypointsOnly"],
    ["no points", "<gpx><trk/></gpx>", "noTrack"],
    ["decimal commas", `<gpx>${wrapTrack('<trkpt lat="47,1" lon="9,6"/>')}</gpx>`, "noValidPoints"],
  ])("rejects %s", async (_, text, code) => {
    await expect(parseGpx(encodeText(text))).rejects.toMatchObject({ code });
  });

  it("rejects a file over the size limit", async () => {
    await expect(parseGpx(new Uint8Array(MAX_GPX_SIZE_BYTES + 1))).rejects.toMatchObject({ code: "tooLarge" });
  });

  it("rejects gzip data that expands beyond the size limit", async () => {
    const bytes = Uint8Array.from(gzipSync(Buffer.alloc(MAX_GPX_SIZE_BYTES + 1)));

    await expect(parseGpx(bytes)).rejects.toMatchObject({ code: "tooLarge" });
  });

  it("rejects truncated gzip data", async () => {
    const bytes = Uint8Array.from(gzipSync(`<gpx>${wrapTrack(POINT)}</gpx>`)).slice(0, 40);

    await expect(parseGpx(bytes)).rejects.toMatchObject({ code: "unreadable" });
  });
});
