// The text that the user sees for each error code. "default" covers every other error.

export const BACKUP_ERROR_MESSAGES = {
  default: {
    title: "No backup was made",
    message: "The file could not be written or shared. Check that this device has free space, then try again.",
  },
  "backup/image-removed": {
    title: "This backup is out of date",
    message: "A photo was deleted while the backup was being made. Start a new backup.",
  },
  "backup/invalid-record": {
    title: "No backup was made",
    message:
      "One of your records could not be read, so the backup would not restore. Update the app. If that does not help, export the debug log from Help & Support.",
  },
  "storage/newer-format": {
    title: "Update Shirttail first",
    message: "Some records were saved by a newer version of Shirttail, so a backup made now would leave them out.",
  },
};

export const RESTORE_ERROR_MESSAGES = {
  default: {
    title: "The restore did not finish",
    message: "Your records were not changed. Check that this device has free space, then try again.",
  },
  "backup/not-zip": {
    title: "That is not a backup file",
    message: "Choose the .zip file whose name starts with “Shirttail-backup.” Your records were not changed.",
  },
  "backup/truncated": {
    title: "This backup is incomplete",
    message: "The end of the file is missing. Download or copy it again. Your records were not changed.",
  },
  "backup/other-app": {
    title: "That zip file is not from Shirttail",
    message: "Choose the file whose name starts with “Shirttail-backup.” Your records were not changed.",
  },
  "backup/newer-format": {
    title: "This backup needs a newer app",
    message: "This backup was made by a newer version of Shirttail. Update the app to restore it.",
  },
  "backup/damaged": {
    title: "This backup is damaged",
    message: "Part of the file cannot be read. Try another copy or an earlier backup. Your records were not changed.",
  },
  "backup/damaged-image": {
    title: "A photo in this backup is damaged",
    message: "It differs from the photo that was saved. Try another copy of the backup. Your records were not changed.",
  },
  "backup/missing-file": {
    title: "A file is missing from this backup",
    message: "Something was taken out after it was made. Use the original file. Your records were not changed.",
  },
  "backup/invalid-record": {
    title: "A record in this backup is not valid",
    message: "The file may have been edited. Use the original or an earlier backup. Your records were not changed.",
  },
  "backup/unsafe-path": {
    title: "This backup has been altered",
    message:
      "It has a file in another folder, which Shirttail never writes. Use the original file. Your records were not changed.",
  },
  "backup/too-large": {
    title: "This file is too large",
    message: "It unpacks to more than 2 GB, and a Shirttail backup file never does. Your records were not changed.",
  },
  "backup/file-too-large": {
    title: "Something in this backup is too large",
    message: "It holds a file far bigger than any photo. Use the original backup. Your records were not changed.",
  },
  "backup/unsupported-zip": {
    title: "This zip file cannot be opened",
    message:
      "It has a password or unusual compression. Zip the backup again with standard settings. Your records were not changed.",
  },
  "backup/records-added": {
    title: "New records just synced",
    message: "They are not in this backup, so nothing was replaced. Restore again to see what would be removed.",
  },
  "storage/newer-format": {
    title: "Update Shirttail first",
    message: "Some records were saved by a newer version of Shirttail, and this version cannot replace them.",
  },
};
