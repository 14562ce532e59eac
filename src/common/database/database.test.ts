import { createNodeSqlConnection } from "../../../dev/node/nodeSqlConnection";
import { readMigrationScripts } from "../../../dev/tools/readMigrationScripts";
import { applyMigrations } from "./applyMigrations";
import { openDatabase } from "./database";
import { insertRows } from "./insertRows";
import { MIGRATIONS } from "./migrations.generated";
import { quickNotesTable } from "./schema";

const buildNote = (id) => ({ id, text: "Order shipped", createdAt: 1 });
const selectNotes = (transaction) => transaction.select().from(quickNotesTable);

async function insertAndFail(transaction) {
  await transaction.insert(quickNotesTable).values(buildNote("failed"));
  throw new Error("injected failure");
}

describe("runTransaction", () => {
  it("rolls back when work rejects", async () => {
    const database = await openDatabase(createNodeSqlConnection());
    await expect(database.runTransaction(insertAndFail)).rejects.toThrow(
      "injected failure",
    );
    expect(await database.runTransaction(selectNotes)).toEqual([]);
  });

  it("isolates a transaction from a concurrent one that fails", async () => {
    const database = await openDatabase(createNodeSqlConnection());
    await Promise.allSettled([
      database.runTransaction(insertAndFail),
      database.runTransaction((transaction) =>
        transaction.insert(quickNotesTable).values(buildNote("saved")),
      ),
    ]);
    expect(await database.runTransaction(selectNotes)).toEqual([
      buildNote("saved"),
    ]);
  });
});

it.each([
  "007",
  "null",
  '{"a":1}',
  "'); DROP TABLE quick_notes; --",
  "a\u0000b\\u0041 👍",
])("insertRows stores %j as text", async (text) => {
  const database = await openDatabase(createNodeSqlConnection());
  const notes = [{ ...buildNote("1"), text }];
  await database.runTransaction((transaction) =>
    insertRows(transaction, quickNotesTable, notes),
  );
  expect(await database.runTransaction(selectNotes)).toEqual(notes);
});

describe("applyMigrations", () => {
  const createTable =
    "CREATE TABLE samples (value); INSERT INTO samples VALUES (1);";

  it("applies only the scripts past user_version", async () => {
    const connection = createNodeSqlConnection();
    await applyMigrations(connection, [createTable]);
    await applyMigrations(connection, [
      createTable,
      "INSERT INTO samples VALUES (2);",
    ]);
    expect(
      await connection.executeQuery("SELECT value FROM samples", []),
    ).toEqual([[1], [2]]);
  });

  it("keeps the data when a script fails", async () => {
    const connection = createNodeSqlConnection();
    await expect(
      applyMigrations(connection, [
        createTable,
        "DELETE FROM samples; INVALID;",
      ]),
    ).rejects.toThrow();
    expect(
      await connection.executeQuery("SELECT value FROM samples", []),
    ).toEqual([[1]]);
  });

  it("rejects a database from a newer release", async () => {
    const connection = createNodeSqlConnection();
    await connection.executeScript("PRAGMA user_version = 9");
    await expect(applyMigrations(connection, [createTable])).rejects.toThrow(
      "user_version 9",
    );
  });
});

it("bundles the current migration files", () => {
  expect(MIGRATIONS).toEqual(readMigrationScripts());
});
