export const community = {
  title: "Community reports",
  searchLabel: "Search a peak, hut or region",
  introTitle: "See where others have been",
  introMessage: "Search hike reports on camptocamp.org. A report with a track can become your next route.",
  emptyTitle: "No reports for “{{searchText}}”",
  emptyMessage: "Check the spelling, or try the name of a nearby peak or valley.",
  resultCount_one: "{{count}} report",
  resultCount_other: "{{count}} reports",
  author: "by {{author}}",
  readReport: "Opens the report in the browser",
  useAsRoute: "Use as route",
  downloadFailed: "The track could not be downloaded. Check your connection and try again.",
  trackMissing: "This report no longer has a track.",
  failure: {
    offline: {
      title: "Search needs a connection",
      message: "Reports are not saved on the phone. Try again when you have reception.",
    },
    unavailable: {
      title: "Reports are unavailable",
      message: "The community site is not answering. Try again in a few minutes.",
    },
  },
};
