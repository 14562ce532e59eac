import {
  applyLibraryChange,
  EMPTY_LIBRARY,
} from "@/features/Triggers/domain/libraryState";

import { buildTrigger } from "../../../../dev/testing/buildTrigger";
import { findDemoKeyword } from "./demoTrigger";

it.each([
  ["::", [], "::sig"],
  [";", [";addr"], ";sig"],
  ["::", ["::SIG"], "::demo1"],
  ["::", ["::signature", "::demo1"], "::demo2"],
])(
  "with prefix %s and keywords %j selects %s",
  (prefix, keywords, expected) => {
    const savedTriggers = keywords.map((keyword) => buildTrigger(keyword));
    const state = applyLibraryChange(EMPTY_LIBRARY, { prefix, savedTriggers });
    expect(findDemoKeyword(state)).toBe(expected);
  },
);
