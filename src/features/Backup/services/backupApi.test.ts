import { createTestPlatform } from "../../../../dev/testing/createTestServices";
import { createBackupApi } from "./backupApi";

const BACKUP_ID = "fbca85c8-7a5a-49b2-821c-56ff8a318ab8";

function createApi(networkState = {}) {
  const platform = createTestPlatform();
  platform.fileTransfer.store.setState(networkState);
  const api = createBackupApi(platform, {
    apiUrl: platform.apiUrl,
    installToken: "a".repeat(64),
    receipt: "dev-receipt:test",
  });
  return { api, platform };
}

it.each([
  ["disconnect", "offline"],
  ["invalid_install_token", "invalidInstallToken"],
  ["invalid_receipt", "invalidReceipt"],
  ["not_found", "notFound"],
  ["backup_too_large", "tooLargeForCloud"],
  ["quota_exceeded", "quotaExceeded"],
  ["rate_limited", "rateLimited"],
  ["internal_error", "serverError"],
  ["service_unavailable", "serverError"],
])("maps %s to %s", async (failure, expected) => {
  const { api } = createApi({ failure });

  await expect(api.uploadBackup([])).rejects.toMatchObject({
    failure: expected,
  });
});

it("sends nothing while the device is offline", async () => {
  const { api, platform } = createApi();
  platform.device.store.setState({ isOnline: false });
  const sendRequest = jest.spyOn(platform.fileTransfer, "sendRequest");

  await expect(api.listBackups()).rejects.toThrow("offline");
  expect(sendRequest).not.toHaveBeenCalled();
});

it("does not take a captive portal's page for a stored upload", async () => {
  const { api, platform } = createApi();
  platform.fileTransfer.uploadFiles = async () => ({
    status: 200,
    body: "<html>",
  });

  await expect(api.uploadBackup([])).rejects.toThrow("serverError");
});

it("rejects a list that is not JSON", async () => {
  const { api, platform } = createApi();
  platform.fileTransfer.sendRequest = async () => ({
    status: 200,
    body: "<html>",
  });

  await expect(api.listBackups()).rejects.toThrow("serverError");
});

it("times out after 30 seconds with no progress", async () => {
  const { api, platform } = createApi({ chunkDelayMs: 30_001 });
  const result = api.listBackups().catch((error) => error);

  await platform.clock.advanceTime(30_000);

  expect(await result).toMatchObject({ failure: "timeout" });
});

it("does not time out while a long transfer makes progress", async () => {
  const { api, platform } = createApi({ chunkDelayMs: 29_999 });
  const result = api.listBackups();

  await platform.clock.advanceTime(120_000);

  expect(await result).toEqual([]);
});

it("reports progress as a fraction", async () => {
  const { api } = createApi();
  const onProgress = jest.fn();

  await api
    .downloadBackup(BACKUP_ID, "file:///cache/a.zip", { onProgress })
    .catch(() => null);

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});
