import { normalizeSearchText, parseSearchTerms } from "./searchText";

it.each([
  ["Best REGARDS", "best regards"],
  ["DIRECCIÓN", "direccion"],
  ["cafe\u0301", "cafe"],
  ["İstanbul", "istanbul"],
  ["ΟΔΌΣ", "οδοσ"],
  ["：：ＳＩＧ", "::sig"],
])("normalizes %s to %s", (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it("splits a query into normalized terms", () => {
  expect(parseSearchTerms("  Envío  gratis ")).toEqual(["envio", "gratis"]);
});

it("returns no terms for a blank query", () => {
  expect(parseSearchTerms("  ")).toEqual([]);
});
