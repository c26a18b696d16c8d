export const HELP_TOPICS = [
  {
    title: "Expiry dates",
    questions: [
      {
        question: "What does “Valid through” mean?",
        answer:
          "It is the last day that counts. A 90-day solo from March 1 is valid through May 30. It shows amber in its last 30 days, and red from May 31.",
      },
      {
        question: "Where do the dates come from?",
        answer:
          "An endorsement’s date follows its wording: a number of days, calendar months, or a single flight. A solo counts from the day of the training. You enter a medical’s date yourself, because it depends on class and age.",
      },
      {
        question: "When does a new solo replace an old one?",
        answer:
          "When it is for the same make and model. The old one stays in the record as superseded. A solo in another make and model keeps its own date.",
      },
    ],
  },
  {
    title: "Reminders",
    questions: [
      {
        question: "When do reminders arrive?",
        answer:
          "At 9:00 AM on each day you choose under Reminders in Settings. To begin with, that is 30, 14 and 7 days before, and on the last valid day. Archived students and voided endorsements get none.",
      },
      {
        question: "Why didn’t I get a reminder?",
        answer:
          "Check that notifications are allowed for Shirttail in your device’s settings. A phone holds only so many reminders at once, so open the app now and then to top them up. The Upcoming tab always has the full list.",
      },
    ],
  },
  {
    title: "Sync",
    questions: [
      {
        question: "Does it work without a signal?",
        answer: "Yes. Everything is saved on this device first, and syncs when you are back online.",
      },
      {
        question: "How do I add a second device?",
        answer:
          "Open “Use on another device” in Settings to see your sync key, then choose “Enter a sync key” on the other device. Keep a copy somewhere safe. Anyone with the key can read your records, and nobody can recover it for you.",
      },
      {
        question: "Why is a photo “on another device”?",
        answer:
          "Photos do not sync. Back up on the device that has the photo, open that file here under Backup and Restore, and choose “Add missing photos only.”",
      },
    ],
  },
  {
    title: "Backups",
    questions: [
      {
        question: "What is in a backup?",
        answer:
          "Every student, checklist, endorsement, event, note and photo, with your templates, wordings and profile. Your sync key is never in it. The file is not encrypted, so keep it somewhere private.",
      },
      {
        question: "What does restoring change?",
        answer:
          "Your records go back to the day of the backup, on synced devices too. Students added since move to Recently deleted, and anything else added since is removed. A voided endorsement stays void.",
      },
      {
        question: "How do I move to a new phone?",
        answer:
          "Enter your sync key to bring over your latest records, then open your backup and choose “Add missing photos only.” Without the key, restore the whole backup.",
      },
    ],
  },
];

export const PRIVACY_PARAGRAPHS = [
  "Shirttail has no account, ads or analytics, and shares nothing unless you send a file yourself.",
  "Records are encrypted on this device before they sync. The sync service, Google’s Firebase, holds only IDs, record types, times and encrypted data. Neither Google nor the developer has the key that reads it.",
  "Photos stay on this device and in your backups. Contacts, the camera and the photo library are used only for what you pick.",
];
