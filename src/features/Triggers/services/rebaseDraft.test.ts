import { buildEntry, buildTrigger } from "../../../../dev/testing/buildTrigger";
import { rebaseDraft } from "./rebaseDraft";

const BASE = buildTrigger(
  "::code",
  [{ kind: "text", text: "First", remainingUses: 3 }, "Second"],
  { remainingUses: 5 },
);
const [FIRST, SECOND] = BASE.entries;

function rebase(draftFields, storedFields) {
  return rebaseDraft(
    BASE,
    { ...BASE, ...draftFields },
    { ...BASE, ...storedFields },
  );
}

it("takes the stored remainingUses when the user changed another field", () => {
  expect(rebase({ keyword: "::pin" }, { remainingUses: 4 })).toMatchObject({
    keyword: "::pin",
    remainingUses: 4,
  });
});

it("keeps the remainingUses that the user set", () => {
  expect(rebase({ remainingUses: 9 }, { remainingUses: 4 }).remainingUses).toBe(
    9,
  );
});

it("lowers the remainingUses of an entry whose text was edited", () => {
  const { entries } = rebase(
    { entries: [{ ...FIRST, text: "Edited" }] },
    { entries: [{ ...FIRST, remainingUses: 2 }, SECOND] },
  );
  expect(entries).toEqual([{ ...FIRST, text: "Edited", remainingUses: 2 }]);
});

it("drops an unedited entry that was deleted from the store", () => {
  expect(rebase({}, { entries: [SECOND] }).entries).toEqual([SECOND]);
});

it("keeps an edited entry that was deleted from the store", () => {
  const entries = [{ ...FIRST, text: "Edited" }, SECOND];
  expect(rebase({ entries }, { entries: [SECOND] }).entries).toEqual(entries);
});

it("appends a stored entry to the user's order", () => {
  const shared = buildEntry("Shared");
  const { entries } = rebase(
    { entries: [SECOND, FIRST] },
    { entries: [FIRST, SECOND, shared] },
  );
  expect(entries).toEqual([SECOND, FIRST, shared]);
});
