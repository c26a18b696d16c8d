import BackupScreen from "./BackupScreen";

export const BACKUP_ROUTES = { Backup: BackupScreen };
