import { createTestServices } from "../../dev/testing/createTestServices";
import { NAMESPACES } from "./i18n";

function listPlaceholdersByKey(messages, keyPrefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[keyPrefix + key, [...new Set(value.match(/{{(?!count)\w+/g))].sort()]]
      : listPlaceholdersByKey(value, `${keyPrefix}${key}.`),
  );
}

it.each(Object.entries(NAMESPACES))(
  "%s has the same keys and placeholders in both languages",
  (_name, { en, es }) => {
    expect(Object.fromEntries(listPlaceholdersByKey(es))).toEqual(
      Object.fromEntries(listPlaceholdersByKey(en)),
    );
  },
);

it("follows the language setting", async () => {
  const { i18n, settings } = await createTestServices();
  await settings.update({ language: "es" });
  expect(i18n.t("cancel")).toBe("Cancelar");
});

it("inserts a value that looks like translation syntax as text", async () => {
  const { i18n } = await createTestServices();
  const keyword = "::$t(cancel){{count}}<b>";
  expect(i18n.t("triggers:deletion.title", { count: 1, keyword })).toBe(
    `Delete ${keyword}?`,
  );
});
