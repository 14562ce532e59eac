import { createKeywordConverter, findSourcePrefix } from "./convertKeyword";

it.each([
  ["the longest majority prefix", [";;a", ";;b", ";c"], ";;"],
  ["nothing for exactly half", [":a", "b"], ""],
  ["nothing for shared letters", ["xa", "xb"], ""],
  ["a prefix that leaves no keyword empty", [":-", ":-)", ":-("], ":"],
  ["a symbol outside the BMP", ["👉a", "👉b"], "👉"],
])("findSourcePrefix returns %s", (_title, keywords, expected) => {
  expect(findSourcePrefix(keywords)).toBe(expected);
});

it.each([
  ["replaces the source prefix", ";sig", "::sig"],
  ["prefixes a bare keyword", "mfg", "::mfg"],
  ["drops leading characters of the user's prefix", ":::dup", "::dup"],
  ["keeps a keyword made only of those characters", ":", ":::"],
  ["turns inner whitespace into a hyphen", "good  day", "::good-day"],
])("the keyword converter %s", (_title, keyword, expected) => {
  expect(createKeywordConverter(";", "::")(keyword)).toBe(expected);
});
