import { createBackupService } from "./backup";
import { createCacheFiles } from "./cacheFiles";
import { createCalendar } from "./calendar";
import { createChecklistService } from "./checklist";
import { createDocumentService } from "./documents";
import { createEndorsementService } from "./endorsements";
import { createEventService } from "./events";
import { createInstructorService } from "./instructor";
import { loadLog } from "./log";
import { createMediaService } from "./media";
import { createPdfService } from "./pdf";
import { createPhotoPickerService } from "./photoPicker";
import { loadPreferences } from "./preferences";
import { createPurgeService } from "./purge";
import { loadRecordStore } from "./records/recordStore";
import { createReminderService } from "./reminders";
import { shareDebugLog } from "./shareDebugLog";
import { createStudentService } from "./students";
import { createSyncService } from "./sync";
import { createTemplateService } from "./templates";
import { createWordingService } from "./wordings";

/** Loads the stored data and returns every service. Never waits for the network. */
export async function createServices(adapters) {
  const log = await loadLog({ adapters });
  const [store, preferences] = await Promise.all([loadRecordStore({ adapters, log }), loadPreferences({ adapters })]);
  const core = { store, preferences, log, calendar: createCalendar({ adapters }) };
  const media = createMediaService({ adapters, ...core });
  const sync = createSyncService({ adapters, ...core });
  const cacheFiles = createCacheFiles({ adapters, ...core });
  const dependencies = { adapters, ...core, media, sync, cacheFiles };
  const { appInfo, clipboard, haptics, keepAwake, linking } = adapters;

  return {
    ...core,
    media,
    sync,
    cacheFiles,
    device: { appInfo, clipboard, haptics, keepAwake, linking },
    backup: createBackupService(dependencies),
    checklist: createChecklistService(dependencies),
    documents: createDocumentService(dependencies),
    endorsements: createEndorsementService(dependencies),
    events: createEventService(dependencies),
    instructor: createInstructorService(dependencies),
    pdf: createPdfService(dependencies),
    photoPicker: createPhotoPickerService(dependencies),
    purge: createPurgeService(dependencies),
    reminders: createReminderService(dependencies),
    students: createStudentService(dependencies),
    templates: createTemplateService(dependencies),
    wordings: createWordingService(dependencies),
    shareDebugLog: () => shareDebugLog(dependencies),
  };
}

/** Starts the background work of services, and returns a function that stops it. */
export function startServices({ calendar, media, sync, purge, reminders, cacheFiles }) {
  const stopFunctions = [calendar, media, sync, purge, reminders, cacheFiles].map((service) => service.start());
  return () => stopFunctions.forEach((stopService) => stopService());
}
