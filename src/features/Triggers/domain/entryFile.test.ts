import { sanitizeFileName } from "./entryFile";

it.each([
  ["Año 100% #1 👍.pdf", "Año 100% #1 👍.pdf"],
  ["../../databases/app.db", ".._.._databases_app.db"],
  ["..", "file"],
  ["", "file"],
  ["a\\b\u0000.txt", "a_b_.txt"],
  [`${"語".repeat(200)}.pdf`, `${"語".repeat(81)}.pdf`],
])("sanitizes %j to %j", (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});
