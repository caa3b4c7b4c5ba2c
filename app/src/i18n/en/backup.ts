export const backup = {
  create: {
    title: "Create backup",
    description: "Hikes, photos and routes as a zip",
    progress: "Creating your backup",
    failed: "Could not create the backup. Check that the phone has free storage, then try again.",
    incomplete_one: "{{count}} track or photo is missing on this phone, and so from the backup.",
    incomplete_other: "{{count}} tracks or photos are missing on this phone, and so from the backup.",
  },
  restore: {
    title: "Restore backup",
    description: "Merge a backup into this phone",
    opening: "Checking the backup",
    question: "Restore this backup?",
    createdAt: "Created {{time}}",
    explanation: "It is merged with what is on this phone. Where the two differ, the later edit or deletion wins.",
    confirm: "Restore",
    merging: "Restoring your backup",
    cancelled: "Cancelled. What was restored so far stays.",
  },
  summary: {
    title: "Restore finished",
    restored: "Restored",
    unchanged: "Already on this phone",
    keptEdit: "Skipped: edited since",
    keptDeletion: "Skipped: deleted since",
    deleted: "Deleted, as in the backup",
    damaged: "Skipped: damaged",
    empty: "This backup holds no hikes or routes.",
    undelete: "Restore deleted items too",
  },
  count: {
    hike_one: "{{number}} hike",
    hike_other: "{{number}} hikes",
    photo_one: "{{number}} photo",
    photo_other: "{{number}} photos",
    route_one: "{{number}} route",
    route_other: "{{number}} routes",
    collection_one: "{{number}} collection",
    collection_other: "{{number}} collections",
    summit_one: "{{number}} summit note",
    summit_other: "{{number}} summit notes",
  },
  errors: {
    notBackup: {
      title: "Not a readable backup",
      message:
        "This file is not a Cairnbook backup, or it was not copied completely. For GPX files, use Import GPX in the Archive.",
    },
    damagedBackup: {
      title: "The backup is damaged",
      message: "Nothing has been changed. Try another copy of the file.",
    },
    newerFormat: {
      title: "Update Cairnbook",
      message: "This backup comes from a newer version. Nothing has been changed.",
    },
    noSpace: {
      title: "Not enough storage",
      message: "Nothing has been changed. Free up some storage on this phone, then try again.",
    },
    localFailure: {
      title: "Could not restore",
      message: "Check that the phone has free storage, then try again. What was restored so far stays.",
    },
  },
};
