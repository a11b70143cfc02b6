import type { WorkBudget } from '@/engine/workBudget';

/** What precedes a name in a diff, in PHP or PowerShell, and in `.npmrc`. */
const NAME_PREFIX = /(?:\$env:|[+$]|\/\/\S{1,100}\/:)?/;
/** The word boundary spares a search for a separator after each shorter prefix of the name. */
const NAME = /([A-Za-z_][\w.-]{0,40})\b/;
/** `name=x`, `name := x` and `'name' => x`. The lookahead excludes Base64 padding and `v=` in a DNS record. */
const EQUALS_SEPARATOR = /(?:["'] {0,20}=>|["']? {0,20}:?=) ?["']?(?![\s"'=,;&<>)\]}]|$|spf1 |DMARC1;)/;
/** `name: x` and `"name":"x"`, also with escaped quotes. */
const COLON_SEPARATOR = /(?:\\?["'] ?: ?|:[ \t]{1,20})(?:\\?["'])?/;
const NAMED_VALUE_LABEL = new RegExp(
  `${NAME_PREFIX.source}${NAME.source}(?:${joinPatterns([EQUALS_SEPARATOR, COLON_SEPARATOR])})(?:[Bb]earer |Token (?=\\w{8}))?`,
);

/** Each pattern matches a label and the separator after it, and captures the name in its only group. */
const LABEL_PATTERNS = [
  // A command-line option: `--token x`, `-EncodedCommand x`, `/enc x`.
  /((?:--?|[–/](?=[eE]))[A-Za-z][\w-]{0,40})(?:[ =] {0,8}|:)["']?(?![\s-])/,
  NAMED_VALUE_LABEL,
  // A label of several words at the start of a line: `Client address: x`.
  /^([A-Z][A-Za-z]{0,15}(?: [A-Za-z]{1,15}){1,2}): {1,20}/,
  /(Bearer|GET|POST|PUT|PATCH|DELETE|HEAD) /,
  // A certificate's alternative names, as OpenSSL prints them.
  /(DNS|URI|email|IP Address|IP):(?=[\w*])/,
  // A Dockerfile's `ENV NAME x`.
  /^ENV (\w{1,40}) {1,20}["']?/,
  // An XML start tag, but not a placeholder as in `<password>@host`.
  /<([A-Za-z][\w:-]{0,40})>(?![\s@:/.,;]|$)/,
  // The text of a Markdown link.
  /\[([A-Za-z][\w ,'-]{0,60})\]\(/,
];

/**
 * These three are matched only to skip them. Ordinary words are most of any text, and skipping a run of words at
 * once is far cheaper than trying every other pattern on each.
 */
const SHORT_WORD_RUN = /(?:(?:\d{1,3}|[A-Z#]{1,5})[\s,;]){24,100}/;
const ORDINARY_RUN = /(?:[a-z\u00c0-\u1fff]{1,19}[,.]?[ \n]){1,100}(?! {0,20}:?=)/;
const ORDINARY_WORD = /[A-Za-z\u00c0-\u1fff][a-z\u00c0-\u1fff]{0,18}[.:!?]?(?:[\s,;"')\]]|$)/;

/** Values that contain spaces or delimiters. None has a capturing group or an unbounded repeated group. */
const PHRASE_PATTERNS = [
  /-----BEGIN [A-Z\d ]{3,40}-----[^-]+(?:-[^-]+){0,8}-----END [A-Z\d ]{3,40}-----/,
  /(?:ssh-|ecdsa-sha2-)[a-z\d]{3,10} AAAA[\w+/=]+/,
  /Mozilla\/\d\.0 \([^"'\n\t|\\]{1,400}/,
  /Basic (?![a-z]+\b)[A-Za-z\d+/]{8,}={0,2}/,
  /v=(?:spf1|DMARC1;)[^"\n]{1,2000}/,
  /\$[a-z\d-]{1,16}\$[\w$=,+/.]{16,300}/,
  /data:[a-z]+\/[\w.+;=-]{1,80},[^\s"'<>)]+/,
  /(?:rgb|hsl)a?\([\d\s.,%/]{5,40}\)/,
  // Dates: ISO 8601 with a space or slashes, access log, RFC 2822, and those of Git, OpenSSL and `date`.
  /\d{4}[/-]\d\d[/-]\d\d[ T]\d\d:\d\d(?::\d\d(?:[.,]\d{1,9})?)?(?:Z| UTC| ?[+-]\d\d(?::?\d\d)?\b)?/,
  /\d\d\/[A-Z][a-z]{2}\/\d{4}:\d\d:\d\d:\d\d [+-]\d{4}/,
  /(?:[A-Z][a-z]{2}, {1,2})?\d\d? [A-Z][a-z]{2} \d{4} \d\d:\d\d(?::\d\d)? (?:[+-]\d{4}|[A-Z]{2,3}\b)/,
  /(?:[A-Z][a-z]{2} ){1,2} ?\d\d? \d\d:\d\d:\d\d(?: [A-Z]{2,5})? \d{4}\b(?: [+-]\d{4}| GMT)?/,
  // An ISO 8601 duration that is too short for `WORD`.
  /PT\d{1,2}[HMS]\b/,
  // Grouped IBAN, card number and phone number.
  /[A-Z]{2}\d\d(?: [A-Z\d]{4}){2,7}(?: [A-Z]{0,2}\d[A-Z\d]{0,2})?\b/,
  /[2-6]\d{3} (?:\d{4} \d{4} \d{4}|\d{6} \d{4,5})\b/,
  /\+[1-9]\d{0,2}(?:[ -]\(?\d{1,8}\)?){2,6}/,
  // Coordinates, in decimal degrees and in degrees, minutes and seconds.
  /-?\d\d?\.\d{3,15}, ?-?\d{1,3}\.\d{3,15}/,
  /\d\d?(?:\.\d{1,9})?°[\d\s.'"′″]{0,20}[NS],? {0,2}\d{1,3}(?:\.\d{1,9})?°[\d\s.'"′″]{0,20}[EW]/,
  // A cron schedule, with the month and weekday as numbers or names.
  /(?=[\d/, -]{0,20}\*)[\d*/,-]{1,20}(?: [\d*/,-]{1,20}){2}(?: (?:[\d*/,-]|[A-Za-z]{3}\b){1,20}){2}(?![^\s"'`])/,
];

/** A URL, also when defanged as `hxxps[://]`. */
const URL_PATTERN =
  /[A-Za-z][A-Za-z\d+:]{1,20}(?::\/\/|\[:\]\/\/|\[:\/\/\])[^\s"<>|`\\“”‘’\u3000-\u303f\uff00-\uffef]+/;
const JSON_START = /\[?\{(?=\s{0,40}")/;
const REQUEST_PATH = /\/[^\s"'<>?]{0,2000}\?[^\s"'<>]+/;
/** A run without delimiters, except those of defanging (`a[.]b`) and padding. */
const WORD =
  /(?=[^\s"'<>(){}[\],;|=]{6}|::|\w{1,5}[[(=])[\w#*+/:%@.~$\u00c0-\u1fff-]+(?:[[(](?:[.@:]|dot|at)[\])][\w/:@.-]+){0,12}={0,6}/;

function joinPatterns(patterns: RegExp[]): string {
  return patterns.map(({ source }) => source).join('|');
}

/** `label` is the name before a value. `json` is only the opening bracket. `end` is an offset. */
export type TextToken = { type: (typeof GROUP_TYPES)[number]; text: string; start: number; end: number };

const GROUP_TYPES = [...LABEL_PATTERNS.map(() => 'label' as const), 'phrase', 'url', 'word', 'json'] as const;

/** A token starts only at the beginning of a word, which keeps one pass linear, and only with these characters. */
const TOKEN_START = /(?=[\w#*+/:%@.~$\u00c0-\u1fff–-]|[[<][A-Za-z{]|\{[\s"])(?<![\w\u00c0-\u1fff])/;

const MATCH_COST = 3;
/** The highest cost of a character between two matches. */
const SKIP_COST = 0.5;
/** One search cannot be interrupted, so it starts only if the rest of the text fits at this lowest cost. */
const MIN_CHARACTER_COST = 0.05;

/** The order of the alternatives is their precedence. The order of the groups is that of `GROUP_TYPES`. */
const TOKEN_PATTERN = new RegExp(
  `${TOKEN_START.source}(?:${[
    ORDINARY_RUN.source,
    SHORT_WORD_RUN.source,
    joinPatterns(LABEL_PATTERNS),
    `(${joinPatterns(PHRASE_PATTERNS)})`,
    ORDINARY_WORD.source,
    `(${URL_PATTERN.source})`,
    `(${joinPatterns([REQUEST_PATH, WORD])})`,
    `(${JSON_START.source})`,
  ].join('|')})`,
  'gm',
);

/** Returns the first label or candidate value in `text` at or after `offset`, or null if there is none. */
export function findNextToken(
  text: string,
  offset: number,
  workBudget: WorkBudget,
): TextToken | 'limitReached' | null {
  TOKEN_PATTERN.lastIndex = offset;
  while (workBudget.canAfford((text.length - TOKEN_PATTERN.lastIndex) * MIN_CHARACTER_COST)) {
    const searchStart = TOKEN_PATTERN.lastIndex;
    const match = TOKEN_PATTERN.exec(text);
    workBudget.charge(MATCH_COST + ((match?.index ?? text.length) - searchStart) * SKIP_COST);
    if (!match) return null;
    for (let index = 0; index < GROUP_TYPES.length; index += 1) {
      const group = match[index + 1];
      const type = group && GROUP_TYPES[index];
      if (type) return { type, text: group, start: match.index, end: TOKEN_PATTERN.lastIndex };
    }
  }
  return 'limitReached';
}
