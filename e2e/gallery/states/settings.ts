import type { AppPage } from '../../support/AppPage';
import type { ScreenState } from '../../support/mainScreens';

function openFromSettings(...names: (string | RegExp)[]) {
  return (app: AppPage) => app.tapEach('Settings', ...names);
}

async function pickBackup(app: AppPage, filePath: string) {
  await app.tap(/Import backup/);
  await app.chooseFile(() => app.tap('Choose a file'), filePath);
}

/** A backup yields to a timer between chunks, so this holds it at its first progress report. */
async function suspendTimers(app: AppPage) {
  await app.page.evaluate('void (window.setTimeout = () => 0)');
}

const UPGRADE_ROW = /Get Najimi Premium/;

export const SETTINGS_STATES: Record<string, ScreenState> = {
  'paywall-loading': { billing: 'loading', open: openFromSettings(UPGRADE_ROW) },
  'paywall-unavailable': { billing: 'unavailable', open: openFromSettings(UPGRADE_ROW) },
  'paywall-purchasing': { billing: 'pending', open: openFromSettings(UPGRADE_ROW, 'Purchase') },
  'paywall-failed': { billing: 'failure', open: openFromSettings(UPGRADE_ROW, 'Purchase') },
  'paywall-nothing-to-restore': { open: openFromSettings(UPGRADE_ROW, 'Restore') },
  'paywall-success': { open: openFromSettings(UPGRADE_ROW, 'Purchase') },
  'settings-premium': { plan: 'premium', open: openFromSettings() },
  'settings-end': {
    async open(app) {
      await app.openTab('Settings');
      await app.getText(/^Najimi \d/).scrollIntoViewIfNeeded();
    },
  },
  'settings-time': { open: openFromSettings(/Reminder time/) },
  'settings-appearance': { open: openFromSettings(/Appearance/) },
  'settings-language': { open: openFromSettings(/Language/) },
  'document-privacy': { open: openFromSettings(/Privacy/) },
  'document-terms': { open: openFromSettings(/Terms/) },
  'document-disclaimers': { open: openFromSettings(/Disclaimers/) },
  'document-licences': { open: openFromSettings(/Licences/) },
  'document-licence-text': { open: openFromSettings(/Licences/, /bottom-sheet/) },
  'import-start': { open: openFromSettings(/Import backup/) },
  'import-invalid': {
    async open(app) {
      await app.openTab('Settings');
      await pickBackup(app, 'package.json');
    },
  },
  'import-preview': {
    async open(app) {
      await app.openTab('Settings');
      await pickBackup(app, await app.exportBackup());
      await app.getText('In this backup').waitFor();
    },
  },
  'export-progress': {
    scenario: 'generated200',
    async open(app) {
      await app.openTab('Settings');
      await suspendTimers(app);
      await app.tap(/Export backup/);
    },
  },
  'import-progress': {
    scenario: 'generated200',
    async open(app) {
      await app.openTab('Settings');
      const backupPath = await app.exportBackup();
      await suspendTimers(app);
      await pickBackup(app, backupPath);
    },
  },
  'render-error': {
    async open(app) {
      await app.page.evaluate('Array.prototype.findLast = undefined');
      await app.tapEach(/Vita C/, 'Add review');
    },
  },
  'delete-all': { open: openFromSettings(/Delete all data/) },
  'storage-unreadable': { scenario: 'unreadable' },
  'storage-newer-version': { scenario: 'newerVersion' },
};
