import { buildEntry } from "../../../../dev/testing/buildTrigger";
import { insertSharedEntries } from "./insertSharedEntries";

const HOME = buildEntry({
  kind: "text",
  text: "home",
  label: "Home",
  remainingUses: 3,
});
const OFFICE = buildEntry("office");
const SHARED = [buildEntry("first"), buildEntry("second")];

it.each([
  [
    "appends when no entry is replaced",
    null,
    ["home", "office", "first", "second"],
  ],
  [
    "appends when the replaced entry is gone",
    "missing",
    ["home", "office", "first", "second"],
  ],
  [
    "keeps the position of the replaced entry",
    HOME.id,
    ["first", "second", "office"],
  ],
])("%s", (_description, replacedEntryId, expected) => {
  const entries = insertSharedEntries([HOME, OFFICE], SHARED, replacedEntryId);
  expect(entries.map(({ text }) => text)).toEqual(expected);
});

it("inherits the label and remaining uses of the replaced entry", () => {
  const [entry] = insertSharedEntries([HOME], SHARED, HOME.id);
  expect(entry).toMatchObject({ label: "Home", remainingUses: 3 });
});

it("prefers the label of the shared entry", () => {
  const labeledEntry = { ...SHARED[0], label: "New home" };
  const [entry] = insertSharedEntries([HOME], [labeledEntry], HOME.id);
  expect(entry.label).toBe("New home");
});
