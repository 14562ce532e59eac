import { MAX_KEYWORD_LENGTH } from "@/features/Triggers/domain/keyword";

const LEADING_SYMBOLS = new RegExp(
  String.raw`^[\p{P}\p{S}]{1,${MAX_KEYWORD_LENGTH}}`,
  "u",
);
const WHITESPACE = /\s+/g;

/**
 * The longest string of punctuation and symbols that more than half of the
 * trimmed `keywords` start with and that is not itself a keyword; "" for none.
 */
export function findSourcePrefix(keywords: readonly string[]): string {
  const countsByPrefix = new Map<string, number>();
  const wholeKeywords = new Set<string>();
  for (const keyword of keywords) {
    const symbols = LEADING_SYMBOLS.exec(keyword)?.[0];
    if (symbols === undefined) continue;
    if (symbols === keyword) wholeKeywords.add(keyword);
    let prefix = "";
    for (const symbol of symbols) {
      prefix += symbol;
      countsByPrefix.set(prefix, (countsByPrefix.get(prefix) ?? 0) + 1);
    }
  }

  let longestPrefix = "";
  for (const [prefix, count] of countsByPrefix) {
    const isCandidate =
      count > keywords.length / 2 && !wholeKeywords.has(prefix);
    if (isCandidate && prefix.length > longestPrefix.length)
      longestPrefix = prefix;
  }
  return longestPrefix;
}

/** Returns the function that gives a trimmed keyword of the file `userPrefix`. */
export function createKeywordConverter(
  sourcePrefix: string,
  userPrefix: string,
): (keyword: string) => string {
  const prefixCharacters = Array.from(userPrefix);

  const getStem = (keyword: string): string => {
    if (sourcePrefix !== "" && keyword.startsWith(sourcePrefix))
      return keyword.slice(sourcePrefix.length);
    let index = 0;
    for (const character of keyword) {
      if (!prefixCharacters.includes(character)) return keyword.slice(index);
      index += character.length;
    }
    return keyword;
  };

  return (keyword) =>
    userPrefix + (getStem(keyword).trim() || keyword).replace(WHITESPACE, "-");
}
