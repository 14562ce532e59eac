import { buildAppList, searchApps } from "./appList";

const APPS = ["Bank", "Cámara", "Mail"].map((label) => ({
  packageName: `com.example.${label[0]}`,
  label,
  iconUri: null,
}));

it("lists excluded apps first", () => {
  const apps = buildAppList(APPS, ["com.example.M"]);
  expect(apps.map(({ label }) => label)).toEqual(["Mail", "Bank", "Cámara"]);
});

it("lists an excluded package that is not installed", () => {
  expect(buildAppList([], ["com.example.gone"])).toMatchObject([
    { label: "com.example.gone", isInstalled: false },
  ]);
});

it("searches labels without regard to case or accents", () => {
  expect(searchApps(buildAppList(APPS, []), "CAMA")).toMatchObject([
    { label: "Cámara" },
  ]);
});
