export { stageBackup, type StagedBackup } from './stageBackup';
export { writeBackup } from './writeBackup';
