import {
  expect,
  openFreshInstall,
  openSampleLibrary,
  test,
} from "../support/fixtures";
import { captureScreen, pressControl, translate } from "./capture";

const UNKNOWN_CODE = "0123-4567-89AB-CDEF-GHJK-MNPQ-RSTV-WXYZ";
const DAY_MS = 24 * 60 * 60 * 1000;

const pressButton = (page, key, values) =>
  pressControl(page, "button", key, values);

async function waitForText(page, key) {
  await expect(page.getByText(await translate(page, key)).last()).toBeVisible();
}

/** Waits for a snackbar and hides it, since it would cover the status card. */
async function dismissMessage(page, key) {
  await waitForText(page, key);
  await page.evaluate(() => window.longhand.services.feedback.hideMessage());
}

async function openBackupScreen(page) {
  await pressControl(page, "tab", "common:tabs.Settings");
  await pressButton(page, "settings:backup");
}

async function createFirstBackup(page) {
  await pressButton(page, "backup:backUp.cloud");
  await pressButton(page, "backup:code.firstConfirm");
}

async function enterCode(page, code) {
  await page.getByRole("dialog").getByRole("textbox").fill(code);
  await pressButton(page, "backup:code.find");
}

test.describe("with the sample library", () => {
  test.beforeEach(({ page }) => openSampleLibrary(page));

  test("backup and restore", async ({ page }) => {
    await openBackupScreen(page);
    await captureScreen(page, "backup-empty");
    await pressButton(page, "backup:backUp.file");
    await captureScreen(page, "backup-file-sheet");
    await pressButton(page, "common:close");

    await pressButton(page, "backup:backUp.cloud");
    await captureScreen(page, "backup-first-code");
    await pressButton(page, "backup:code.firstConfirm");
    await dismissMessage(page, "backup:backUp.done.cloud");
    await pressButton(page, "backup:list.cloud", { size: "" });
    await captureScreen(page, "backup-row-sheet");
    await pressButton(page, "backup:restore.action");
    await waitForText(page, "backup:restore.confirmTitle");
    await captureScreen(page, "backup-restore-confirmation");
    await pressButton(page, "backup:restore.action");
    await dismissMessage(page, "backup:restore.done");
    await captureScreen(page, "backup-list");

    await pressButton(page, "backup:code.rowDescription");
    await captureScreen(page, "backup-recovery-code");
  });

  test("progress", async ({ page }) => {
    await page.evaluate(() => {
      window.longhand.platform.fileTransfer.uploadFiles = ({ onProgress }) =>
        new Promise(() => onProgress(62, 100));
    });
    await openBackupScreen(page);
    await createFirstBackup(page);
    await waitForText(page, "backup:stages.uploading");
    await captureScreen(page, "backup-progress");
  });

  test("offline", async ({ page }) => {
    await page.evaluate(() =>
      window.longhand.platform.device.store.setState({ isOnline: false }),
    );
    await openBackupScreen(page);
    await createFirstBackup(page);
    await waitForText(page, "backup:failures.offline.message");
    await captureScreen(page, "backup-offline-dialog");
    await pressButton(page, "backup:gotIt");
    await pressButton(page, "common:retry");
    await captureScreen(page, "backup-offline");
  });

  test("full quota", async ({ page }) => {
    await page.evaluate(async () => {
      for (let count = 0; count < 10; count += 1)
        await window.longhand.services.backup.createBackup("cloud");
    });
    await openBackupScreen(page);
    await createFirstBackup(page);
    await waitForText(page, "backup:quota.confirm");
    await captureScreen(page, "backup-quota");
  });

  test("another recovery code", async ({ page }) => {
    const otherCode = await page.evaluate(async () => {
      const { backup } = window.longhand.services;
      await backup.createBackup("cloud");
      const { recoveryCode } = backup.account.store.getState();
      backup.account.store.setState({ recoveryCode: null });
      await backup.createBackup("cloud");
      return recoveryCode;
    });
    await openBackupScreen(page);
    await pressButton(page, "backup:restore.code");
    await enterCode(page, UNKNOWN_CODE);
    await waitForText(page, "backup:code.noBackups");
    await captureScreen(page, "backup-wrong-code");
    await enterCode(page, otherCode);
    await waitForText(page, "backup:code.switchTitle");
    await captureScreen(page, "backup-switch-code");
  });

  test("reminder", async ({ page }) => {
    await page.evaluate((durationMs) => {
      const { clock, device } = window.longhand.platform;
      clock.skipTime(durationMs);
      device.foregroundChanges.emit(true);
    }, 15 * DAY_MS);
    await waitForText(page, "backup:reminder.title");
    await captureScreen(page, "backup-reminder");
  });
});

test("new device", async ({ page }) => {
  await openFreshInstall(page);
  await pressButton(page, "onboarding:welcome.restore");
  await waitForText(page, "backup:locked.nothingToRestore");
  await captureScreen(page, "backup-locked");

  await page.evaluate(() =>
    window.longhand.platform.billing.store.setState({
      outcome: "storeUnavailable",
    }),
  );
  await pressButton(page, "backup:locked.restorePurchases");
  await waitForText(page, "backup:locked.storeUnavailableTitle");
  await captureScreen(page, "backup-store-unavailable");

  await page.evaluate(() =>
    window.longhand.platform.billing.store.setState({
      outcome: "purchased",
      isOwned: true,
    }),
  );
  await pressButton(page, "common:retry");
  await waitForText(page, "backup:list.emptyRestoreMessage");
  await captureScreen(page, "backup-new-device");
});
