export const sync = {
  title: "Cloud sync",
  switch: {
    title: "Sync with your cloud",
    on: "Hikes, photos and routes",
    off: "Off. Your hikes stay here.",
  },
  signedInAs: "Signed in as {{username}}",
  signIn: "Sign in",
  syncNow: "Sync now",
  status: { idle: "Up to date", incomplete: "Almost up to date", syncing: "Syncing…", error: "Sync failed" },
  lastSynced: "Last synced {{time}}",
  neverSynced: "Not synced yet",
  progress: {
    upload: "Uploading hikes and photos: {{position}} of {{total}}",
    download: "Downloading hikes and photos: {{position}} of {{total}}",
  },
  waitingRecords_one: "{{count}} hike or photo is incomplete in your cloud. Open Cairnbook on a phone that has it.",
  waitingRecords_other:
    "{{count}} hikes or photos are incomplete in your cloud. Open Cairnbook on a phone that has them.",
  damagedFiles_one:
    "{{count}} unfinished or damaged file in your cloud was skipped. Your phones replace it when they sync.",
  damagedFiles_other:
    "{{count}} unfinished or damaged files in your cloud were skipped. Your phones replace them when they sync.",
  setup: {
    title: "Set up sync",
    headline: "Your hikes, your cloud",
    introduction: "Have the same hikes on all your phones, through Nextcloud or any other WebDAV storage.",
    serverUrl: "Server address",
    serverUrlPlaceholder: "cloud.example.org",
    serverUrlHint: "Your Nextcloud, or any WebDAV address.",
    serverUrlRequired: "Enter your server’s address",
    serverUrlInvalid: "Enter an address such as cloud.example.org",
    httpsRequired: "Use an https:// address to protect your password",
    username: "User name",
    usernameRequired: "Enter your user name",
    password: "App password",
    passwordHint: "In Nextcloud, create one under Settings › Security.",
    passwordRequired: "Enter your app password",
    showPassword: "Show password",
    hidePassword: "Hide password",
    privacy:
      "Your data goes straight to a folder named “Cairnbook” in your cloud. The password is kept in this phone’s secure storage.",
    test: "Test connection",
    connect: "Connect",
    passed: { title: "The connection works", message: "Cairnbook can sign in and save files." },
    discard: { title: "Discard these details?", message: "They are saved only when you connect." },
    remove: {
      button: "Sign out",
      title: "Sign out of your cloud?",
      message: "Sync stops and this phone forgets the password. Your hikes stay on the phone and in your cloud.",
      confirm: "Sign out",
    },
  },
  errors: {
    unreachable: {
      title: "Server not reachable",
      message: "Check your connection and the address. The server needs a valid certificate.",
    },
    wrongUrl: {
      title: "No cloud storage at this address",
      message: "Look up the WebDAV address in your provider’s settings.",
    },
    redirected: {
      title: "This address forwards to another",
      message: "Enter the final address, so that your password goes nowhere else.",
    },
    wrongPassword: {
      title: "Wrong user name or password",
      message: "Check both. With two-factor sign-in, only an app password works.",
    },
    forbidden: { title: "No permission", message: "This account may not save files there. Check its access rights." },
    storageFull: { title: "Your cloud storage is full", message: "Free up some space in your cloud, then try again." },
    serverError: {
      title: "The server has a problem",
      message: "It may be busy or under maintenance. Try again later.",
    },
    newerFormat: {
      title: "Update Cairnbook",
      message: "Another phone syncs with a newer version. Update this one to continue.",
    },
    missingAccount: {
      title: "Sign in again",
      message: "Your cloud password does not move to a new phone. Your hikes are still here.",
    },
    localFailure: {
      title: "Could not save on this phone",
      message: "Check that the phone has free storage, then try again.",
    },
  },
};
