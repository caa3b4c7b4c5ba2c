export const hike = {
  detailTitle: "Hike",
  reviewTitle: "Hike review",
  savedToArchive: "Saved to your archive",
  stats: { movingTime: "Moving time", totalTime: "Total time", maxElevation: "High point" },
  rename: "Rename hike",
  notes: { title: "Notes", placeholder: "Weather, company, what to remember next time…" },
  planAgain: "Plan this again",
  delete: {
    action: "Delete hike",
    title: "Delete this hike?",
    message: "“{{name}}” is deleted with its track, notes, photos and summit ascents. This cannot be undone.",
    done: "Hike deleted",
  },
  missing: "This hike has been deleted",
};
