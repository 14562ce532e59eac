import { getButton } from "./editor";
import { getApp } from "./host";

export async function enterPin(page, pin) {
  for (const digit of pin) await getButton(getApp(page), digit).click();
}

export async function setPin(page, pin) {
  await page.evaluate((pin) => window.longhand.services.lock.setPin(pin), pin);
}

/** Sends the app to the background, and brings it back `durationMs` later. */
export async function stayInBackground(page, durationMs) {
  await page.evaluate(() =>
    window.longhand.platform.device.foregroundChanges.emit(false),
  );
  await page.evaluate((durationMs) => {
    const { clock, device } = window.longhand.platform;
    clock.skipTime(durationMs);
    device.foregroundChanges.emit(true);
  }, durationMs);
}
