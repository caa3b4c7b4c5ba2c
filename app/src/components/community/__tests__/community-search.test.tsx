import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";

import { createTestContext } from "@/test/context";
import { renderScreen } from "@/test/render";

import { CommunitySearchScreen } from "../community-search-screen";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn(async () => ({ type: "opened" })) }));

const CREDIT = { text: "Example community, CC BY", url: "https://community.test" };
const REPORT = {
  id: 7,
  title: "Testhorn by the east ridge",
  region: "Test Alps",
  date: "2026-07-10",
  url: "https://community.test/7",
  gpxUrl: "/reports/7/gpx",
  author: "marmot",
};

async function searchReports(answerSearch, searchText = "Testhorn") {
  const context = await createTestContext();
  context.server.setHandler("/reports", answerSearch);
  const { onNavigate } = await renderScreen(context, CommunitySearchScreen);
  fireEvent.changeText(screen.getByRole("searchbox"), searchText);
  fireEvent(screen.getByRole("searchbox"), "submitEditing");
  return { server: context.server, onNavigate };
}

function answerWith(...reports) {
  return () => ({ reports, credit: CREDIT });
}

test("a result shows its region, date and author, with the site's credit", async () => {
  await searchReports(answerWith(REPORT));

  expect(await screen.findByText("Test Alps")).toBeOnTheScreen();
  expect(screen.getByText("10 Jul 2026 · by marmot")).toBeOnTheScreen();
  expect(screen.getByRole("link", { name: CREDIT.text })).toBeOnTheScreen();
});

test("a result opens its report in the browser", async () => {
  await searchReports(answerWith(REPORT));

  await userEvent.press(await screen.findByText(REPORT.title));

  expect(openBrowserAsync).toHaveBeenCalledWith(REPORT.url);
});

test("a report without a track cannot be used as a route", async () => {
  await searchReports(answerWith({ ...REPORT, gpxUrl: null }));

  await screen.findByText(REPORT.title);
  expect(screen.queryByRole("button", { name: "Use as route" })).toBeNull();
});

test("the search text reaches the server as typed", async () => {
  const { server } = await searchReports(answerWith(), " Süla & Co #1? ");

  await screen.findByText("No reports for “Süla & Co #1?”");
  expect(server.listRequestUrls("/reports")[0].searchParams.get("q")).toBe("Süla & Co #1?");
});

test.each([
  ["Search needs a connection", () => Promise.reject(new TypeError("Network request failed"))],
  ["Reports are unavailable", () => Response.json({ code: "upstream_unavailable", message: "" }, { status: 502 })],
])("Retry recovers from “%s”", async (title, answerSearch) => {
  const { server } = await searchReports(answerSearch);
  await screen.findByText(title);
  server.setHandler("/reports", answerWith(REPORT));

  await userEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByText(REPORT.title)).toBeOnTheScreen();
});

test("a track that has been removed is reported", async () => {
  const { server } = await searchReports(answerWith(REPORT));
  server.setHandler(REPORT.gpxUrl, () => Response.json({ code: "not_found", message: "" }, { status: 404 }));

  await userEvent.press(await screen.findByRole("button", { name: "Use as route" }));

  expect(await screen.findByText("This report no longer has a track.")).toBeOnTheScreen();
});

test("Cancel aborts a track's download", async () => {
  const { server, onNavigate } = await searchReports(answerWith(REPORT));
  server.setHandler(REPORT.gpxUrl, () => new Promise(() => {}));
  await userEvent.press(await screen.findByRole("button", { name: "Use as route" }));

  await userEvent.press(screen.getByRole("button", { name: "Cancel" }));

  expect(server.requests.at(-1).signal.aborted).toBe(true);
  expect(onNavigate).not.toHaveBeenCalled();
});
