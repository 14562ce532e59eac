import { buildDateSegment } from "./dateForm";
import { formatToken } from "./writeTemplate";

it.each([
  ["", "", "{date}"],
  ["d MMM", "0", "{date:d MMM}"],
  ["", "14", "{date+14d}"],
  ["yyyy", " -3 ", "{date-3d:yyyy}"],
])("builds pattern %j and amount %j as %s", (pattern, amount, expected) => {
  const segment = buildDateSegment({
    type: "date",
    pattern,
    amount,
    unit: "d",
  });
  expect(segment && formatToken(segment)).toBe(expected);
});

it.each([
  ["YYYY-MM-DD", ""],
  ["d}", ""],
  ["", "1.5"],
  ["", "10000"],
])("returns null for pattern %j and amount %j", (pattern, amount) => {
  expect(
    buildDateSegment({ type: "date", pattern, amount, unit: "d" }),
  ).toBeNull();
});
