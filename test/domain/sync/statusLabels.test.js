import { describeSyncStatus } from "../../../domain/sync/statusLabels";

const NOW = new Date("2027-03-01T12:02:30.000Z");
const SYNCED_STATUS = {
  isSyncing: false,
  progress: null,
  problem: null,
  lastSyncedAt: "2027-03-01T12:00:00.000Z",
  newerCount: 0,
  unreadableCount: 0,
};
const UPLOAD = { direction: "upload", completedCount: 200, totalCount: 450 };
const DOWNLOAD = { direction: "download", completedCount: 900 };

test.each([
  [{}, 0, "Up to date", "Synced 2 minutes ago"],
  [{ lastSyncedAt: "2027-03-01T12:02:00.000Z" }, 0, "Up to date", "Synced just now"],
  [{ lastSyncedAt: null }, 0, "Syncing…", "Checking for changes"],
  [{}, 3, "3 changes waiting", "Synced 2 minutes ago"],
  [{ isSyncing: true, progress: UPLOAD }, 250, "Syncing…", "200 of 450 changes sent"],
  [{ isSyncing: true, progress: DOWNLOAD }, 0, "Syncing…", "900 records received"],
  [{ problem: "offline" }, 0, "Offline", "Records are saved on this device"],
  [{ problem: "offline" }, 1, "Offline", "1 change waiting"],
  [{ problem: "unavailable" }, 2, "Cloud unavailable", "2 changes waiting"],
  [{ problem: "refused" }, 0, "Sync refused", "Close and reopen Shirttail to try again"],
  [{ problem: "notConfigured" }, 2, "Cloud unavailable", "Sync is not set up in this copy of Shirttail"],
  [{ problem: "storageFailed" }, 0, "Can’t save synced records", "Free up space on this device"],
  [{ newerCount: 2 }, 0, "Update Shirttail", "2 records came from a newer version"],
  [{ unreadableCount: 1 }, 0, "1 cloud record can’t be read", "Everything else is synced"],
])("describes %j with %i dirty records as %j", (overrides, dirtyCount, title, detail) => {
  expect(describeSyncStatus({ ...SYNCED_STATUS, ...overrides }, dirtyCount, NOW)).toMatchObject({ title, detail });
});
