import { createFakeClock } from "../../../../dev/fakes/fakeClock";
import { createTestServices } from "../../../../dev/testing/createTestServices";

const PIN = "482915";

async function createLockedServices() {
  const services = await createTestServices();
  await services.lock.setPin(PIN);
  return services;
}

async function submitWrongPins({ lock }, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1)
    await lock.pin.verifyPin("000000");
}

function failSecureWrites({ platform }) {
  jest
    .spyOn(platform.secureStorage, "setItem")
    .mockRejectedValue(new Error("write failed"));
}

describe("setPin", () => {
  it.each(["0000", "12345678"])("accepts %s", async (pin) => {
    const { lock } = await createTestServices();
    await lock.setPin(pin);
    expect(await lock.pin.verifyPin(pin)).toBe(true);
  });

  it.each(["", "123", "123456789", "12a4", "1234\n"])(
    "rejects %j",
    async (pin) => {
      const { lock } = await createTestServices();
      await expect(lock.setPin(pin)).rejects.toThrow("4 to 8 digits");
    },
  );

  it("sets a lock that survives a restart", async () => {
    const { platform } = await createLockedServices();
    const { lock } = await createTestServices({ platform });
    expect(lock.store.getState().lockMode).toBe("pin");
    expect(await lock.pin.verifyPin(PIN)).toBe(true);
  });

  it("does not store the PIN itself", async () => {
    const { platform } = await createLockedServices();
    expect(await platform.secureStorage.getItem("pin")).not.toContain(PIN);
  });

  it("salts the hash", async () => {
    const { lock } = await createLockedServices();
    const { pinHash } = lock.pin.store.getState().credential;
    await lock.setPin(PIN);
    expect(lock.pin.store.getState().credential.pinHash).not.toBe(pinHash);
  });

  it("invalidates the previous PIN", async () => {
    const { lock } = await createLockedServices();
    await lock.setPin("7777");
    expect(await lock.pin.verifyPin(PIN)).toBe(false);
  });

  it("keeps biometrics on", async () => {
    const { lock } = await createLockedServices();
    await lock.enableBiometrics();
    await lock.setPin("7777");
    expect(lock.store.getState().lockMode).toBe("biometric");
  });

  it("sets no lock when the PIN cannot be stored", async () => {
    const services = await createTestServices();
    failSecureWrites(services);
    await expect(services.lock.setPin(PIN)).rejects.toThrow("write failed");
    expect(services.lock.store.getState().lockMode).toBe("none");
  });
});

describe("the secure window flag", () => {
  it("is set with the lock", async () => {
    const { platform } = await createLockedServices();
    expect(platform.systemAccess.store.getState().isWindowSecure).toBe(true);
  });

  it("is cleared with the lock", async () => {
    const { lock, platform } = await createLockedServices();
    await lock.removeLock();
    expect(platform.systemAccess.store.getState().isWindowSecure).toBe(false);
  });

  it("is set again at startup", async () => {
    const { platform } = await createLockedServices();
    platform.systemAccess.store.setState({ isWindowSecure: false });
    await createTestServices({ platform });
    expect(platform.systemAccess.store.getState().isWindowSecure).toBe(true);
  });
});

describe("the lockout", () => {
  it("does not start after 4 wrong PINs", async () => {
    const services = await createLockedServices();
    await submitWrongPins(services, 4);
    expect(await services.lock.pin.verifyPin(PIN)).toBe(true);
  });

  it.each([
    [29_999, false],
    [30_000, true],
  ])(
    "%i ms after 5 wrong PINs, the correct PIN gives %s",
    async (delayMs, expected) => {
      const services = await createLockedServices();
      await submitWrongPins(services, 5);
      await services.platform.clock.advanceTime(delayMs);
      expect(await services.lock.pin.verifyPin(PIN)).toBe(expected);
    },
  );

  it("starts again after 5 more wrong PINs", async () => {
    const services = await createLockedServices();
    await submitWrongPins(services, 5);
    await services.platform.clock.advanceTime(30_000);
    await submitWrongPins(services, 5);
    expect(services.lock.pin.getRemainingLockoutMs()).toBe(30_000);
  });

  it("counts from zero after a correct PIN", async () => {
    const services = await createLockedServices();
    await submitWrongPins(services, 4);
    await services.lock.pin.verifyPin(PIN);
    await submitWrongPins(services, 4);
    expect(services.lock.pin.getRemainingLockoutMs()).toBe(0);
  });

  it("counts concurrent attempts", async () => {
    const { lock } = await createLockedServices();
    const pins = ["1111", "2222", "3333", "4444", "5555", PIN];
    expect(await Promise.all(pins.map(lock.pin.verifyPin))).not.toContain(true);
  });

  it("counts wrong PINs across a restart", async () => {
    const services = await createLockedServices();
    await submitWrongPins(services, 4);
    const restarted = await createTestServices({ platform: services.platform });
    await submitWrongPins(restarted, 1);
    expect(restarted.lock.pin.getRemainingLockoutMs()).toBe(30_000);
  });

  it("continues across a restart", async () => {
    const services = await createLockedServices();
    await submitWrongPins(services, 5);
    await services.platform.clock.advanceTime(10_000);
    const { lock } = await createTestServices({ platform: services.platform });
    expect(lock.pin.getRemainingLockoutMs()).toBe(20_000);
  });

  it("ends 30 seconds after a reboot", async () => {
    const services = await createLockedServices();
    await services.platform.clock.advanceTime(86_400_000);
    await submitWrongPins(services, 5);
    const clock = createFakeClock();
    await clock.advanceTime(12_000);
    const { lock } = await createTestServices({
      platform: { ...services.platform, clock },
    });
    expect(lock.pin.getRemainingLockoutMs()).toBe(18_000);
  });

  it("ignores the wall clock", async () => {
    const services = await createLockedServices();
    await submitWrongPins(services, 5);
    jest
      .spyOn(services.platform.clock, "getCurrentTime")
      .mockReturnValue(Date.UTC(2040, 0));
    expect(await services.lock.pin.verifyPin(PIN)).toBe(false);
  });
});

describe("biometrics", () => {
  it("require a PIN", async () => {
    const { lock } = await createTestServices();
    await expect(lock.enableBiometrics()).rejects.toThrow("requires a PIN");
  });

  it("stay off when the prompt fails", async () => {
    const { lock, platform } = await createLockedServices();
    platform.device.store.setState({ biometrics: "rejects" });
    await lock.enableBiometrics();
    expect(lock.store.getState().lockMode).toBe("pin");
  });

  it("are not accepted while off", async () => {
    const { lock } = await createLockedServices();
    expect(await lock.verifyBiometrics()).toBe(false);
  });

  it("are not accepted during a lockout", async () => {
    const services = await createLockedServices();
    await services.lock.enableBiometrics();
    await submitWrongPins(services, 5);
    expect(await services.lock.verifyBiometrics()).toBe(false);
  });
});

describe("a failing secure storage", () => {
  it.each([PIN, "000000"])("rejects the attempt %s", async (pin) => {
    const services = await createLockedServices();
    failSecureWrites(services);
    await expect(services.lock.pin.verifyPin(pin)).rejects.toThrow(
      "write failed",
    );
  });

  it("fails the startup when it cannot be read", async () => {
    const { platform } = await createLockedServices();
    jest
      .spyOn(platform.secureStorage, "getItem")
      .mockImplementation((key) =>
        key === "pin"
          ? Promise.reject(new Error("read failed"))
          : Promise.resolve(null),
      );
    await expect(createTestServices({ platform })).rejects.toThrow(
      "read failed",
    );
  });

  it("leaves the lock on when it has lost the PIN", async () => {
    const { platform } = await createLockedServices();
    await platform.secureStorage.removeItem("pin");
    const { lock } = await createTestServices({ platform });
    expect(lock.store.getState().lockMode).toBe("pin");
    expect(await lock.pin.verifyPin(PIN)).toBe(false);
  });
});
