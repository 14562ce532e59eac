import type { Segment } from "@/features/Templates/domain/segments";
import {
  validateVariable,
  VARIABLE_NAME_SOURCE,
} from "@/features/Templates/domain/variable";

import { createLimitCounter, type LimitCounter } from "../limits";
import {
  convertContent,
  createTextContent,
  SkipError,
  type SnippetContent,
} from "../sourceFile";
import { convertDate, convertField } from "./espansoExtensions";
import { parseMacros } from "./macros";
import {
  getItems,
  getString,
  isMapping,
  type YamlMapping,
} from "./yamlDocument";

const NAME = `(${VARIABLE_NAME_SOURCE})`;
// espanso unescapes only the pairs `\{\{` and `\}\}`: a single `\{` is text.
const BODY_SOURCE = String.raw`\{\{\s*${NAME}(?:\.${NAME})?\s*\}\}|\\([{}])\\\3|\$\|\$`;
const BODY_MACRO = new RegExp(BODY_SOURCE, "gu");
const FORM_MACRO = new RegExp(
  String.raw`${BODY_SOURCE}|\[\[\s*${NAME}\s*\]\]`,
  "gu",
);
const MACRO_START = /\{\{|\\[{}]|\$\|\$/;
// These two bound variables that inject each other, in a cycle or exponentially.
const MAX_INJECTION_DEPTH = 16;
const MAX_INJECTION_COUNT = 10_000;

type Definitions = ReadonlyMap<string, YamlMapping>;

interface FileScope {
  globals: Definitions;
  /** The global `echo` variables with fixed text, which become Longhand's. */
  constants: ReadonlyMap<string, string>;
  countCharacters: LimitCounter;
}

function indexDefinitions(items: unknown[]): Definitions {
  return new Map(
    items
      .filter(isMapping)
      // This type only sets the evaluation order of a global variable.
      .filter(({ type }) => type !== "global")
      .map((definition) => [getString(definition.name), definition]),
  );
}

function getMapping(value: unknown): YamlMapping {
  return isMapping(value) ? value : {};
}

export function createFileScope(globalItems: unknown[]): FileScope {
  const globals = indexDefinitions(globalItems);
  const constants = new Map<string, string>();
  for (const [name, { type, params }] of globals) {
    const value = getMapping(params).echo;
    const isConstant =
      (type === "echo" || type === "dummy") &&
      typeof value === "string" &&
      !MACRO_START.test(value) &&
      validateVariable({ id: "", name, value }, []) === null;
    if (isConstant) constants.set(name, value);
  }
  const countCharacters = createLimitCounter("tooManyCharacters");
  return { globals, constants, countCharacters };
}

/** Converts the `replace` text or, with `isForm`, the `form` layout of `match`. */
function parseBody(
  body: string,
  isForm: boolean,
  match: YamlMapping,
  { globals, constants, countCharacters }: FileScope,
): Segment[] {
  const locals = indexDefinitions(getItems(match.vars));
  const ownersByLabel = new Map<string, string>();
  let injectionCount = 0;

  /** Prompts with one label share an answer, but fields of two forms must not. */
  const getLabel = (variableName: string, fieldName: string): string => {
    if (!ownersByLabel.has(fieldName))
      ownersByLabel.set(fieldName, variableName);
    return ownersByLabel.get(fieldName) === variableName
      ? fieldName
      : `${variableName}.${fieldName}`;
  };

  /** A parameter can hold fixed text only, since tokens do not nest. */
  const resolveParameter = (text: string, depth: number): string =>
    parseText(text, BODY_MACRO, depth)
      .map((segment) => {
        if (segment.type === "text") return segment.text;
        if (segment.type === "variable") return constants.get(segment.name);
        throw new SkipError("prompt");
      })
      .join("");

  const convertVariable = (
    name: string,
    fieldName: string | undefined,
    depth: number,
  ): Segment[] => {
    if (!locals.has(name) && constants.has(name))
      return [{ type: "variable", name }];
    const definition = locals.get(name) ?? globals.get(name);
    if (!definition) throw new SkipError("unknownVariable");
    const params = getMapping(definition.params);
    const injectsVariables = definition.inject_vars !== "false";
    const resolveText = (text: string): string =>
      injectsVariables ? resolveParameter(text, depth) : text;

    switch (definition.type) {
      case "echo":
      case "dummy": {
        const text = getString(params.echo);
        countCharacters(text.length);
        return injectsVariables
          ? parseText(text, BODY_MACRO, depth)
          : [{ type: "text", text }];
      }
      case "date":
        return convertDate(params, resolveText);
      case "match":
        return [{ type: "trigger", reference: getString(params.trigger) }];
      case "choice": {
        const field = { type: "choice", values: params.values };
        return [convertField(getLabel(name, name), field, resolveText)];
      }
      case "form": {
        if (fieldName === undefined) throw new SkipError("malformed");
        const field = getMapping(getMapping(params.fields)[fieldName]);
        return [convertField(getLabel(name, fieldName), field, resolveText)];
      }
      case "shell":
      case "script":
      case "clipboard":
      case "random":
        throw new SkipError(definition.type);
      default:
        throw new SkipError("malformed");
    }
  };

  const convertFormField = (name: string): Segment =>
    convertField(
      getLabel("form", name),
      getMapping(getMapping(match.form_fields)[name]),
      (text) => resolveParameter(text, 1),
    );

  const parseText = (text: string, pattern: RegExp, depth: number): Segment[] =>
    parseMacros(text, pattern, ([, name, fieldName, brace, controlName]) => {
      if (brace) return [{ type: "text", text: brace + brace }];
      if (controlName) return [convertFormField(controlName)];
      if (!name) return [{ type: "cursor" }];
      injectionCount += 1;
      if (depth > MAX_INJECTION_DEPTH) throw new SkipError("malformed");
      if (injectionCount > MAX_INJECTION_COUNT)
        throw new SkipError("textTooLong");
      // Before espanso 2.1, a form wrote its fields as `{{name}}`.
      const isLegacyField =
        pattern === FORM_MACRO && !locals.has(name) && !globals.has(name);
      return isLegacyField
        ? [convertFormField(name)]
        : convertVariable(name, fieldName, depth + 1);
    });

  return parseText(body, isForm ? FORM_MACRO : BODY_MACRO, 0);
}

export function convertMatch(
  match: YamlMapping,
  scope: FileScope,
): SnippetContent {
  const { replace, form } = match;
  if (typeof replace === "string") {
    return MACRO_START.test(replace)
      ? convertContent(() => parseBody(replace, false, match, scope))
      : createTextContent(replace);
  }
  if (typeof form === "string") {
    // In a form, espanso types a space in place of the backslash before a brace.
    const layout = form.replaceAll("\\{", "{ ").replaceAll("\\}", " }");
    return convertContent(() => parseBody(layout, true, match, scope));
  }
  if ("html" in match || "markdown" in match)
    return { kind: "skipped", reason: "html" };
  const reason = "image_path" in match ? "image" : "malformed";
  return { kind: "skipped", reason };
}
