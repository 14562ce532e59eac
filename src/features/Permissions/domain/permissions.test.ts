import { GRANTED_STATUS } from "../../../../dev/fakes/fakeSystemAccess";
import { countActivePermissions, getExpansionStatus } from "./permissions";

it.each([
  [{}, false, "on"],
  [{ overlayPermitted: false, notificationsEnabled: false }, false, "on"],
  [{}, true, "paused"],
  [{ serviceConnected: false }, true, "stopped"],
  [{ accessibilityEnabled: false, serviceConnected: false }, true, "off"],
])(
  "with %j and isPaused %s, expansion is %s",
  (changes, isPaused, expected) => {
    const systemStatus = { ...GRANTED_STATUS, ...changes };
    expect(getExpansionStatus(systemStatus, isPaused)).toBe(expected);
  },
);

it("does not count a stopped service as active", () => {
  const systemStatus = { ...GRANTED_STATUS, serviceConnected: false };
  expect(countActivePermissions(systemStatus)).toBe(2);
});
