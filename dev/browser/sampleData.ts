import { quickNotesTable } from "@/common/database/schema";
import type { Services } from "@/common/services/useServices";
import { createId } from "@/common/utils/createId";
import { findTriggerByKeyword } from "@/features/Triggers/domain/libraryState";
import type { FileContent, Trigger } from "@/features/Triggers/domain/models";

import type { FakePlatform } from "../fakes/fakePlatform";
import { GRANTED_STATUS } from "../fakes/fakeSystemAccess";
import { addTriggers, buildTrigger } from "../testing/buildTrigger";
import { copyToCache } from "./browserFiles";

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export async function fetchSamplePdf(): Promise<File> {
  const response = await fetch("/sample-cv.pdf");
  return new File([await response.blob()], "Ana Ruiz CV.pdf", {
    type: "application/pdf",
  });
}

function buildSampleTriggers(
  prefix: string,
  categoryIds: string[],
  cv: FileContent,
): Trigger[] {
  const [personalId, workId, supportId] = categoryIds;
  return [
    buildTrigger(`${prefix}sig`, ["Best regards, Ana Ruiz"], {
      categoryId: workId,
      favorite: true,
      useCount: 42,
    }),
    buildTrigger(
      `${prefix}addr`,
      [
        {
          kind: "text",
          label: "Home",
          text: "14 Maple Street, Portland, OR 97201",
        },
        {
          kind: "text",
          label: "Office",
          text: "200 Harbor Way, Suite 5, Portland, OR",
        },
      ],
      { categoryId: personalId, favorite: true, useCount: 18 },
    ),
    buildTrigger(
      `${prefix}refund`,
      [
        "Hi [input:Name], your refund is on its way for order [input:Order number]. It arrives by {date+5d}.\n{trigger:sig}",
      ],
      { categoryId: supportId, useCount: 11 },
    ),
    buildTrigger(`${prefix}cv`, [cv], { categoryId: workId, useCount: 6 }),
    buildTrigger(`${prefix}wifi`, ["Guest network: maple-47-river"], {
      categoryId: personalId,
      remainingUses: 2,
    }),
    buildTrigger(
      `${prefix}book`,
      [{ kind: "link", url: "https://example.com/ana/30min" }],
      { categoryId: workId },
    ),
    buildTrigger(`${prefix}agenda`, ["Topics for today, {date}:\n- {cursor}"], {
      categoryId: workId,
    }),
    buildTrigger(`${prefix}away`, [
      "Back on Monday. For anything urgent, call {var:team} on {var:phone}.",
    ]),
  ];
}

/** Adds a small library, and grants Premium and every permission. */
export async function loadSampleData(
  services: Services,
  platform: FakePlatform,
): Promise<void> {
  const { library, settings, variables, entryFiles, database, quickNotes } =
    services;
  platform.billing.setEntitlement(true);
  platform.systemAccess.statusStore.setState(GRANTED_STATUS);
  await settings.update({ onboardingCompleted: true, triggerSort: "manual" });

  const state = library.store.getState();
  if (findTriggerByKeyword(state, `${state.prefix}refund`)) return;

  const categories = ["Personal", "Work", "Support"].map(
    (name, sortIndex) =>
      state.categories.find((category) => category.name === name) ?? {
        id: createId(),
        name,
        sortIndex,
      },
  );
  await library.commitChange(() => ({ savedCategories: categories }));

  const cv = await entryFiles.storeFile(
    await copyToCache(platform.fileSystem, await fetchSamplePdf()),
  );
  if (cv.status !== "stored")
    throw new Error(`storeFile returned status ${cv.status}`);
  const triggers = buildSampleTriggers(
    state.prefix,
    categories.map(({ id }) => id),
    cv.content,
  );
  await addTriggers(
    services,
    triggers.filter(({ keyword }) => !findTriggerByKeyword(state, keyword)),
  );

  await variables.saveVariable({ id: createId(), name: "team", value: "Ops" });
  await variables.saveVariable({
    id: createId(),
    name: "phone",
    value: "555-0142",
  });

  const currentTime = platform.clock.getCurrentTime();
  const notes = [
    { text: "Order shipped", createdAt: currentTime - 2 * MINUTE_MS },
    {
      text: "Thanks for waiting. I have passed this to our billing team, and you will hear back within one working day.",
      createdAt: currentTime - DAY_MS,
    },
    {
      text: "Gate code 4471, second floor",
      createdAt: currentTime - 9 * DAY_MS,
    },
  ];
  await database.runTransaction((transaction) =>
    transaction
      .insert(quickNotesTable)
      .values(notes.map((note) => ({ id: createId(), ...note }))),
  );
  await quickNotes.reloadNotes();
}
