export { BackupReminder } from './components/BackupReminder';
export { BackupRows } from './components/BackupRows';
export { deleteBackupTemporaryFiles } from './services/temporaryFiles';
