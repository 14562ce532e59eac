import { act, fireEvent, screen } from "@testing-library/react-native";

import { UnavailableAdBanner } from "@/platform/android/adBanner";

import { createFakeAdBanner } from "../../../../dev/fakes/FakeAdBanner";
import {
  createTestPlatform,
  createTestServices,
} from "../../../../dev/testing/createTestServices";
import { renderComponent } from "../../../../dev/testing/renderComponent";
import { AdsConsentRow } from "./AdsConsentRow";
import { AdSlot } from "./AdSlot";

const QUESTION = /Personalize ads\?/;

async function renderAds({ premium = false, AdBanner } = {}) {
  const ads = createFakeAdBanner();
  ads.store.setState({ loadsAds: true });
  const services = await createTestServices({
    premium,
    platform: { ...createTestPlatform(), AdBanner: AdBanner ?? ads.AdBanner },
  });
  await renderComponent(
    services,
    <>
      <AdSlot />
      <AdsConsentRow />
    </>,
  );
  return { ...services, ads };
}

it("shows an ad that is not personalized before the user answers", async () => {
  await renderAds();
  expect(screen.getByText("Test ad")).toBeVisible();
});

it.each([
  ["Allow", true],
  ["No thanks", false],
])("stores the answer %s and stops asking", async (name, expectedConsent) => {
  const { settings } = await renderAds();
  await fireEvent.press(screen.getByRole("button", { name }));
  expect(settings.store.getState().adsConsent).toBe(expectedConsent);
  expect(screen.queryByText(QUESTION)).toBeNull();
});

it("personalizes ads once the setting is on", async () => {
  await renderAds();
  await fireEvent.press(screen.getByRole("switch"));
  expect(await screen.findByText("Personalized test ad")).toBeVisible();
});

it("collapses when an ad fails to load", async () => {
  const { ads } = await renderAds();
  await act(() => ads.store.setState({ loadsAds: false }));
  expect(
    screen.getByTestId("ad-slot", { includeHiddenElements: true }),
  ).toHaveStyle({ height: 0 });
});

it("requests no ad for a premium user", async () => {
  const AdBanner = jest.fn();
  await renderAds({ premium: true, AdBanner });
  expect(AdBanner).not.toHaveBeenCalled();
});

it.each([
  ["a premium user", { premium: true }],
  ["a build with no ad network", { AdBanner: UnavailableAdBanner }],
])("has no consent question or setting for %s", async (_name, options) => {
  await renderAds(options);
  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(screen.queryByRole("switch")).toBeNull();
});
