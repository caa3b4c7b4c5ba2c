export const location = {
  denied: {
    title: "Location access is off",
    mapMessage: "Allow location access for Cairnbook in Settings to see where you are on the map.",
    recordingMessage:
      "Cairnbook needs your location to record a hike. Allow location access in Settings, then start again.",
  },
  servicesOff: {
    title: "Location services are off",
    mapMessage: "Turn on location services in Settings to see where you are on the map.",
    recordingMessage: "Your phone’s GPS is switched off. Turn on location services in Settings, then start again.",
  },
  approximate: {
    title: "Precise location is off",
    recordingMessage:
      "An approximate location can be kilometres out, which is too rough for a track. Turn on precise location in Settings, then start again.",
  },
  noPosition: "No position yet. Try again with a clear view of the sky.",
};
