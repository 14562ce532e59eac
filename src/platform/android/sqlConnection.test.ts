import { openDatabaseAsync } from "expo-sqlite";

import { openSqlConnection } from "./sqlConnection";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

async function openConnection(getAllAsync) {
  const statement = {
    executeForRawResultAsync: async () => ({ getAllAsync }),
    finalizeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return { connection: await openSqlConnection(), statement };
}

it("returns rows as arrays", async () => {
  const { connection } = await openConnection(async () => [[1, "a"]]);
  expect(await connection.executeQuery("SELECT 1, 'a'", [])).toEqual([
    [1, "a"],
  ]);
});

it("finalizes a statement that fails", async () => {
  const { connection, statement } = await openConnection(() =>
    Promise.reject(new Error("SQLITE_FULL")),
  );
  await expect(connection.executeQuery("SELECT 1", [])).rejects.toThrow();
  expect(statement.finalizeAsync).toHaveBeenCalled();
});
