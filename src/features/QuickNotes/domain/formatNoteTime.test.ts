import { createTestServices } from "../../../../dev/testing/createTestServices";
import { formatNoteTime } from "./formatNoteTime";

const CURRENT_TIME = new Date(2027, 2, 4, 9, 5).getTime();

it.each([
  ["Just now", new Date(2027, 2, 4, 9, 4, 30)],
  ["Just now", new Date(2027, 2, 5)],
  ["2 minutes ago", new Date(2027, 2, 4, 9, 3)],
  ["1 hour ago", new Date(2027, 2, 4, 8, 0)],
  ["Yesterday", new Date(2027, 2, 3, 23, 0)],
  ["Mar 1", new Date(2027, 2, 1)],
  ["Dec 31, 2026", new Date(2026, 11, 31)],
])("returns %s for %p", async (expected, date) => {
  const { i18n } = await createTestServices();
  expect(formatNoteTime(date.getTime(), CURRENT_TIME, i18n)).toBe(expected);
});
