import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Linking, Platform } from "react-native";
import { listContents, subscribe, unzip, zip } from "react-native-zip-archive";

import { expoDocumentPicker } from "../expo-document-picker";
import { createExternalFile } from "../expo-external-file";
import { expoSharing } from "../expo-sharing";
import { LinkingIncomingFiles } from "../linking-incoming-files";
import { nativeZipArchiver } from "../native-zip-archiver";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-zip-archive");

function writeSourceFile() {
  const file = new File(Paths.cache, "source.gpx");
  file.write("content");
  return file.uri;
}

describe("document picker", () => {
  it("offers files of every type", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await expoDocumentPicker.pickFiles({ isMultiple: true })).toEqual([]);
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", multiple: true, copyToCacheDirectory: true });
  });

  it("moves the picker's temporary copy", async () => {
    const uri = writeSourceFile();
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: "Tour.gpx" }] });

    const [file] = await expoDocumentPicker.pickFiles({ isMultiple: false });
    await file.copyToCache("picked/1");

    expect(file).toMatchObject({ name: "Tour.gpx", sizeBytes: 7 });
    expect([await new File(Paths.cache, "picked/1").text(), new File(uri).exists]).toEqual(["content", false]);
  });
});

describe("incoming files", () => {
  async function receiveLaunchFiles(operatingSystem, url, incomingFiles = new LinkingIncomingFiles()) {
    jest.replaceProperty(Platform, "OS", operatingSystem);
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
    const names = [];
    incomingFiles.subscribe((file) => names.push(file.name));
    await new Promise((resolve) => setTimeout(resolve));
    return names;
  }

  it.each([
    ["ios", "file:///Documents/Inbox/S%C3%A4ntis%201.gpx", ["Säntis 1.gpx"]],
    ["android", "content://storage/document/primary%3ADownload%2FTour.GPX", ["Tour.GPX"]],
    ["android", "content://media/external/file/1234", ["Shared file"]],
    ["android", "file:///data/data/app.cairnbook/files/cairnbook.db", []],
    ["ios", "cairnbook://map", []],
  ])("on %s turns the launch URL %s into the files %j", async (operatingSystem, url, expectedNames) => {
    expect(await receiveLaunchFiles(operatingSystem, url)).toEqual(expectedNames);
  });

  it("delivers the launch file only once", async () => {
    const incomingFiles = new LinkingIncomingFiles();
    await receiveLaunchFiles("ios", "file:///Inbox/Tour.gpx", incomingFiles);

    expect(await receiveLaunchFiles("ios", "file:///Inbox/Tour.gpx", incomingFiles)).toEqual([]);
  });

  it("delivers the launch file of a second Android activity in the same process", async () => {
    const incomingFiles = new LinkingIncomingFiles();
    await receiveLaunchFiles("android", null, incomingFiles);

    expect(await receiveLaunchFiles("android", "content://downloads/Tour.gpx", incomingFiles)).toEqual(["Tour.gpx"]);
  });

  it("delivers a file that is opened while the app runs", async () => {
    const names = await receiveLaunchFiles("ios", null);

    jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url: "file:///Inbox/Tour.gpx" });

    expect(names).toEqual(["Tour.gpx"]);
  });

  it("leaves another app's file in place", async () => {
    const uri = writeSourceFile();

    await createExternalFile({ uri, name: "Tour.gpx", isTemporaryCopy: false }).copyToCache("shared/1");

    expect([await new File(Paths.cache, "shared/1").text(), new File(uri).exists]).toEqual(["content", true]);
  });
});

describe("sharing", () => {
  it("passes the GPX type for both systems", async () => {
    await expoSharing.shareFile("export/My tour.gpx", "gpx");

    expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}export/My%20tour.gpx`, {
      mimeType: "application/gpx+xml",
      UTI: "com.topografix.gpx",
    });
  });
});

describe("zip archiver", () => {
  const subscription = { remove: jest.fn() };
  const { signal } = new AbortController();

  beforeEach(() => subscribe.mockReturnValue(subscription));

  it("lists files without directories", async () => {
    listContents.mockResolvedValue([
      { path: "a/", size: 0, isDirectory: true },
      { path: "a/b.gpx", size: 5, isDirectory: false },
    ]);

    expect(await nativeZipArchiver.listEntries("a.zip")).toEqual([{ path: "a/b.gpx", sizeBytes: 5 }]);
  });

  it("extracts the given entries, with paths that are not percent-encoded", async () => {
    await nativeZipArchiver.extractEntries("my files.zip", ["b.gpx"], "output", { signal });

    const root = Paths.cache.uri;
    expect(unzip).toHaveBeenCalledWith(`${root}my files.zip`, `${root}output`, { entries: ["b.gpx"], signal });
  });

  it("forwards progress until the task ends", async () => {
    const onProgress = jest.fn();

    const task = nativeZipArchiver.createZip("entries", "all.zip", { signal, onProgress });
    subscribe.mock.lastCall[0]({ progress: 0.5 });
    await task;

    expect(zip).toHaveBeenCalledWith(`${Paths.cache.uri}entries`, `${Paths.cache.uri}all.zip`, { signal });
    expect(onProgress).toHaveBeenCalledWith(0.5);
    expect(subscription.remove).toHaveBeenCalled();
  });
});
