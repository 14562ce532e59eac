import { normalizeKeyword } from "@/common/utils/text";
import { findInvalidDateTokens } from "@/features/Templates/domain/findTokens";
import { parseTemplate } from "@/features/Templates/domain/parseTemplate";
import type { Segment } from "@/features/Templates/domain/segments";

import type { LibraryState } from "./libraryState";
import type { TriggerDraft } from "./models";
import { findReferencedTrigger, resolveReference } from "./references";

/** A token that does not expand as its author would expect. */
export interface TemplateIssue {
  type:
    | "missingVariable"
    | "missingTrigger"
    | "selfReference"
    | "fileReference"
    | "invalidDate";
  /** The variable name, trigger reference or date token. */
  subject: string;
}

interface IssueContext {
  state: LibraryState;
  /** The trigger that holds the template; it may not be stored yet. */
  owner: Pick<TriggerDraft, "id" | "keyword">;
  findVariableValue: (name: string) => string | undefined;
}

function findReferenceIssueType(
  reference: string,
  { state, owner }: IssueContext,
): TemplateIssue["type"] | null {
  const trigger = findReferencedTrigger(state, reference);
  if (!trigger) {
    const namesOwner = [reference, state.prefix + reference]
      .map(normalizeKeyword)
      .includes(normalizeKeyword(owner.keyword));
    return namesOwner ? "selfReference" : "missingTrigger";
  }
  if (trigger.id === owner.id) return "selfReference";
  return resolveReference(state, reference) ? null : "fileReference";
}

function findSegmentIssue(
  segment: Segment,
  context: IssueContext,
): TemplateIssue | null {
  if (segment.type === "variable") {
    return context.findVariableValue(segment.name) === undefined
      ? { type: "missingVariable", subject: segment.name }
      : null;
  }
  if (segment.type !== "trigger") return null;
  const type = findReferenceIssueType(segment.reference, context);
  return type && { type, subject: segment.reference };
}

/** Lists each issue once, however often its token occurs. */
export function findTemplateIssues(
  template: string,
  context: IssueContext,
): TemplateIssue[] {
  const issues: TemplateIssue[] = [
    ...parseTemplate(template).flatMap(
      (segment) => findSegmentIssue(segment, context) ?? [],
    ),
    ...findInvalidDateTokens(template).map(
      (subject) => ({ type: "invalidDate", subject }) as const,
    ),
  ];
  const issuesByKey = new Map(
    issues.map((issue) => [issue.type + issue.subject, issue]),
  );
  return [...issuesByKey.values()];
}
