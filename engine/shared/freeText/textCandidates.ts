import { parseQueryParameters } from '@/engine/shared/members/queryParameters';
import { compact } from '@/utils/compact';

/** A value from free text. `name` is set if the value carries its own, as a query parameter does. */
export type Candidate = { name?: string; value: string };

const TRAILING_PUNCTUATION = ".,;:!?*'";
const OPENING_BRACKETS: Record<string, string> = { ')': '(', ']': '[', '}': '{' };
const MAX_TRIM_COUNT = 8;
const MAX_BRACKETED_LENGTH = 2000;
const MIN_PATH_SEGMENT_LENGTH = 7;

/** `/9j/` starts a JPEG in Base64. */
const PATH_START = /^[.~]{0,2}\/(?!9j\/)/;

/** A value after a prefix, as in `req-<UUID>`, `ip:10.0.0.1` and `root@10.0.0.1`. */
const PREFIXED_VALUE =
  /^(?!arn:|urn:)[A-Za-z][\w./-]{0,100}?(?:[:/_-]([\dA-Fa-f]{8}(?:-[\dA-Fa-f]{4}){3}-[\dA-Fa-f]{12})|[:@](\d{1,3}(?:\.\d{1,3}){3}(?::\d+)?$|eyJ.+))/;

/** An address range, the source of `source->destination`, dig's `address#port` or Java's `host/address:port`. */
const ADDRESS_PAIR =
  /^(\d{1,3}(?:\.\d{1,3}){3}(?::\d+)?)[#-]([^-]*)|^([\w.-]{1,253})\/(\d{1,3}(?:\.\d{1,3}){3}:\d+)$/;

/** Times of day, quantities, issue and invoice numbers, joined words, and the names of protocols and namespaces. */
const UNINFORMATIVE_WORD =
  /^(?:\d[\d:]{0,7}(?:\.\d+)?[a-z]{0,3}|#[1-9]\d*|\d{1,6}-\d{1,6}|[a-z_/-]+|[A-Z_/-]+|HTTP\/[\d.]+|urn:(?:oasis|ietf):.*)$/;

/** Brackets are counted only in a bounded ending of `text`. */
function isUnopenedBracket(text: string, character: string): boolean {
  const openingBracket = OPENING_BRACKETS[character];
  if (openingBracket === undefined) return false;
  const ending = text.slice(-MAX_BRACKETED_LENGTH);
  return ending.split(character).length > ending.split(openingBracket).length;
}

export function endsInUnopenedParenthesis(text: string): boolean {
  return text.endsWith(')') && isUnopenedBracket(text, ')');
}

/** Removes the punctuation of the surrounding sentence from the end of `text`. */
export function trimPunctuation(text: string): string {
  let trimmedText = text;
  for (let count = 0; count < MAX_TRIM_COUNT && !trimmedText.endsWith('::'); count += 1) {
    const lastCharacter = trimmedText.slice(-1);
    if (!TRAILING_PUNCTUATION.includes(lastCharacter) && !isUnopenedBracket(trimmedText, lastCharacter))
      break;
    trimmedText = trimmedText.slice(0, -1);
  }
  return trimmedText;
}

/** Removes what follows a URL in a sentence, or in code such as `fetch('https://…', options)`. */
export function trimUrl(text: string): string {
  const quoteIndex = text.search(/'[,;)]/);
  return trimPunctuation(quoteIndex === -1 ? text : text.slice(0, quoteIndex));
}

/** A path segment is a file name more often than a domain, so only segments with digits count. */
function splitPath(target: string): Candidate[] {
  const [path = ''] = target.split('?', 1);
  const segments = path
    .split('/')
    .filter((segment) => segment.length >= MIN_PATH_SEGMENT_LENGTH && /\d/.test(segment));
  const candidates: Candidate[] = segments.map((value) => ({ value }));
  if (path === target) return candidates;
  // A parameter keeps its spelling, so that its percent escapes get a card and a secret is masked in the text.
  const parameters = parseQueryParameters(target.slice(path.length));
  return candidates.concat(parameters.map(({ name, rawValue }) => ({ name, value: rawValue })));
}

/** Returns the values in `rawWord`: the segments and parameters of a path, or else the word itself. */
export function splitWord(rawWord: string): Candidate[] {
  const word = trimPunctuation(rawWord.startsWith('**') ? rawWord.slice(2) : rawWord);
  if (UNINFORMATIVE_WORD.test(word)) return [];
  if (PATH_START.test(word)) return splitPath(word);
  const addressPair = ADDRESS_PAIR.exec(word);
  if (addressPair) return compact(addressPair.slice(1)).map((value) => ({ value }));
  const match = PREFIXED_VALUE.exec(word);
  return [{ value: match?.[1] ?? match?.[2] ?? word }];
}
