import { buildTrigger } from "../../../../dev/testing/buildTrigger";
import { applyLibraryChange, EMPTY_LIBRARY } from "./libraryState";
import { findTemplateIssues } from "./templateIssues";

const CONTEXT = {
  state: applyLibraryChange(EMPTY_LIBRARY, {
    savedTriggers: [
      buildTrigger("::sig"),
      buildTrigger("::cv", [
        {
          kind: "pdf",
          filePath: "entries/1/cv.pdf",
          fileName: "cv.pdf",
          mimeType: "application/pdf",
          sizeBytes: 1,
        },
      ]),
    ],
  }),
  owner: { id: "unsaved", keyword: "::reply" },
  findVariableValue: (name) => (name === "empty" ? "" : undefined),
};

it.each([
  ["{var:team} {var:team}", "missingVariable", "team"],
  ["{trigger:nope}", "missingTrigger", "nope"],
  ["{trigger:REPLY}", "selfReference", "REPLY"],
  ["{trigger:cv}", "fileReference", "cv"],
  ["{date:YYYY}", "invalidDate", "{date:YYYY}"],
])("flags %s once as %s", (template, type, subject) => {
  expect(findTemplateIssues(template, CONTEXT)).toEqual([{ type, subject }]);
});

it.each(["{var:empty}", "{trigger:::sig}", "\\{var:team}", "{date:yyyy}"])(
  "accepts %s",
  (template) => {
    expect(findTemplateIssues(template, CONTEXT)).toEqual([]);
  },
);
