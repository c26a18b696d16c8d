/** The text that the user sees for each AppError code. */
export const ERROR_MESSAGES = {
  "storage/write-failed": {
    title: "Not saved",
    message: "Your change could not be saved. This device may be out of space. Free some up, then try again.",
    isRetryable: true,
  },
  "storage/partition-too-large": {
    title: "Not saved",
    message: "This record is full. Shorten some of its notes or other text, then save again.",
  },
  "storage/newer-format": {
    title: "Not saved",
    message: "Some records were saved by a newer version of Shirttail. Update the app to change them.",
  },
  "media/write-failed": {
    title: "Photo not saved",
    message: "This device may be out of space. Free some up, then try again.",
    isRetryable: true,
  },
  "media/unreadable-image": {
    title: "Photo not saved",
    message: "That photo could not be read. Take it again, or choose another.",
  },
  "record/not-found": {
    title: "Not saved",
    message: "This record was deleted, perhaps on another device. Deleted students are in Settings for 30 days.",
  },
  "record/locked": {
    title: "Not saved",
    message: "An issued endorsement cannot be changed. Void it and issue a new one.",
  },
};

export const UNEXPECTED_ERROR_MESSAGE = {
  title: "That didn’t work",
  message: "Shirttail could not finish that. Check that this device has free space, then try again.",
  isRetryable: true,
};
