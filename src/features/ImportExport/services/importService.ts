import { inArray } from "drizzle-orm";
import { createStore, type StoreApi } from "zustand/vanilla";

import { variablesTable } from "@/common/database/schema";
import { splitIntoBatches } from "@/common/database/splitIntoBatches";
import type { CoreServices } from "@/common/services/coreServices";
import { createId } from "@/common/utils/createId";
import type { VariablesService } from "@/features/Templates/services/variablesService";
import type { Library } from "@/features/Triggers/services/library";
import type { ExternalFile } from "@/platform/filePicker";

import { ImportError } from "../domain/importError";
import { enforceLimit } from "../domain/limits";
import {
  type ImportChange,
  type ImportSelection,
  planImport,
} from "../domain/planImport";
import { type ImportRecord, planImportUndo } from "../domain/planImportUndo";

// The accessibility service creates this service at every start, so it imports
// no parser: the screens read and write the file formats.

export type PickedFile =
  { name: string; bytes: Uint8Array } | { name: string; error: ImportError };

interface ImportOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface CompletedImport {
  triggerCount: number;
  variableCount: number;
  undoImport: () => Promise<void>;
}

export interface ImportService {
  /** The file that the preview screen shows. */
  store: StoreApi<{ file: PickedFile | null }>;
  /** Reads a file into `store`. Resolves to false when the user cancels. */
  pickFile: () => Promise<boolean>;
  closeFile: () => void;
  /** One transaction. Resolves to null, with nothing changed, once aborted. */
  importSelection: (
    selection: ImportSelection,
    options?: ImportOptions,
  ) => Promise<CompletedImport | null>;
}

export function createImportService({
  platform: { clock, filePicker, fileSystem },
  library,
  variables,
}: CoreServices & {
  library: Library;
  variables: VariablesService;
}): ImportService {
  const store: ImportService["store"] = createStore(() => ({ file: null }));

  const readFile = async ({ uri, name }: ExternalFile): Promise<PickedFile> => {
    try {
      enforceLimit("fileTooLarge", (await fileSystem.getFileSize(uri)) ?? 0);
      return { name, bytes: await fileSystem.readBytes(uri) };
    } catch (error) {
      const isRefusal = error instanceof ImportError;
      return { name, error: isRefusal ? error : new ImportError("unreadable") };
    } finally {
      // Deletes the picker's cached copy; a user's own document is not touched.
      await fileSystem.deletePath(uri);
    }
  };

  const undoImport = async (record: ImportRecord): Promise<void> => {
    await library.commitChange(
      async (state, transaction) => {
        const { deletedVariableIds, ...change } = planImportUndo(
          state,
          variables.store.getState().variables,
          record,
        );
        for (const ids of splitIntoBatches(deletedVariableIds)) {
          await transaction
            .delete(variablesTable)
            .where(inArray(variablesTable.id, ids));
        }
        return change;
      },
      { ignoresFreeLimits: true },
    );
    await variables.reloadVariables();
  };

  const importSelection: ImportService["importSelection"] = async (
    selection,
    { onProgress, signal } = {},
  ) => {
    const addedVariables = selection.variables
      .filter(({ name }) => variables.findVariableValue(name) === undefined)
      .map((variable) => ({ ...variable, id: createId() }));
    let previousState = library.store.getState();
    let change: ImportChange = { savedTriggers: [], savedCategories: [] };

    const cancellation = new Error("import aborted by signal");
    try {
      await library.commitChange(
        async (state, transaction) => {
          for (const batch of splitIntoBatches(addedVariables))
            await transaction.insert(variablesTable).values(batch);
          previousState = state;
          change = planImport(state, selection, clock.getCurrentTime());
          return change;
        },
        {
          onProgress: (fraction) => {
            if (signal?.aborted) throw cancellation;
            onProgress?.(fraction);
          },
        },
      );
    } catch (error) {
      if (error === cancellation) return null;
      throw error;
    }
    await variables.reloadVariables();

    return {
      triggerCount: change.savedTriggers.length,
      variableCount: addedVariables.length,
      undoImport: () =>
        undoImport({ ...change, addedVariables, previousState }),
    };
  };

  return {
    store,
    importSelection,
    pickFile: async () => {
      // Providers disagree on the type of YAML and CSV files, so none is hidden.
      const file = await filePicker.pickFile(["*/*"]);
      if (file) store.setState({ file: await readFile(file) });
      return file !== null;
    },
    closeFile: () => store.setState({ file: null }),
  };
}
