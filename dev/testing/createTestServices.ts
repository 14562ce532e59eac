import { createServices, createShellServices } from "@/app/createServices";
import type { Services } from "@/common/services/useServices";

import {
  createFakeClock,
  type FakeClock,
  settlePendingWork,
} from "../fakes/fakeClock";
import { createFakeFileSystem } from "../fakes/fakeFileSystem";
import { createFakePlatform, type FakePlatform } from "../fakes/fakePlatform";
import { GRANTED_STATUS } from "../fakes/fakeSystemAccess";
import { createNodeSqlConnection } from "../node/nodeSqlConnection";

export type TestPlatform = FakePlatform & { clock: FakeClock };
export type TestServices = Services & { platform: TestPlatform };

/** A simulated device with every permission granted, on real SQLite. */
export function createTestPlatform(databasePath?: string): TestPlatform {
  const connection = createNodeSqlConnection(databasePath);
  const clock = createFakeClock();
  const platform = createFakePlatform({
    openSqlConnection: async () => connection,
    clock,
    fileSystem: createFakeFileSystem(),
  });
  platform.systemAccess.statusStore.setState(GRANTED_STATUS);
  return { ...platform, clock };
}

interface TestServicesOptions {
  /** Pass the platform of earlier services to simulate a restart. */
  platform?: TestPlatform;
  premium?: boolean;
}

/** The real services, past onboarding, on the free plan unless `premium`. */
export async function createTestServices({
  platform = createTestPlatform(),
  premium = false,
}: TestServicesOptions = {}): Promise<TestServices> {
  const services = await createServices(createShellServices(platform));
  await services.settings.update({ onboardingCompleted: true });
  if (premium) await setPremium({ platform }, true);
  return { ...services, platform };
}

export async function setPremium(
  { platform }: Pick<TestServices, "platform">,
  isPremium: boolean,
): Promise<void> {
  platform.billing.setEntitlement(isPremium);
  await settlePendingWork();
}
