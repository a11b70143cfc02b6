/** An option by its long name, without dashes. A positional argument is a `url`. */
export type CurlOption = { name: string; value: string };

export type CurlArguments = { options: CurlOption[]; followingWords: string[]; isTruncated: boolean };

const LONG_NAMES: Record<string, string> = {
  A: 'user-agent',
  b: 'cookie',
  d: 'data',
  e: 'referer',
  F: 'form',
  G: 'get',
  H: 'header',
  I: 'head',
  k: 'insecure',
  L: 'location',
  o: 'output',
  T: 'upload-file',
  u: 'user',
  U: 'proxy-user',
  x: 'proxy',
  X: 'request',
};
const SHORT_OPTION_WITH_VALUE = /[AbcCdDeEFHKmoPQrtTuUwxXyYz]/;
const LONG_OPTION_WITH_VALUE =
  /^(?:data(?:-\w+)?|json|form(?:-string)?|(?:proxy-|dump-)?header|request(?:-target)?|url(?:-query)?|(?:proxy-)?user|user-agent|cookie(?:-jar)?|referer|proxy|noproxy|socks\w+|output(?:-dir)?|upload-file|oauth2-bearer|aws-sigv4|resolve|connect-(?:to|timeout)|max-\w+|retry(?:-delay|-max-time)?|(?:ca)?cert|capath|(?:cert|key)-type|key|pass|ciphers|config|write-out|range|limit-rate|interface|unix-socket|proto|tls-max|continue-at)$/;
const SHELL_OPERATOR = /^(?:\||&&|;$|\d?>|#)/;

/** Rewrites the line continuations and escapes of cmd.exe and PowerShell for a POSIX shell. */
function convertToPosix(command: string): string {
  const joinedCommand = command.replace(/[ \t][\\^`][ \t]{0,8}\n/g, ' ');
  return joinedCommand.includes(' ^"') ? joinedCommand.replace(/\^([^])/g, '$1') : joinedCommand;
}

function splitWords(command: string): string[] | null {
  const { split } = require('shlex') as typeof import('shlex');
  try {
    return split(command);
  } catch {
    // `split` throws if the text ends inside a quotation or an escape.
    return null;
  }
}

/** Reads `word`, such as `--data` or `-sSXPOST`. `takeValue` consumes the next word. */
function parseOptionWord(word: string, takeValue: () => string): CurlOption[] {
  if (!word.startsWith('-')) return [{ name: 'url', value: word }];
  if (word.startsWith('--')) {
    const [name = ''] = word.slice(2).split('=', 1);
    if (word.includes('=')) return [{ name, value: word.slice(word.indexOf('=') + 1) }];
    return [{ name, value: LONG_OPTION_WITH_VALUE.test(name) ? takeValue() : '' }];
  }
  const valueIndex = word.search(SHORT_OPTION_WITH_VALUE);
  const letters = valueIndex === -1 ? word.slice(1) : word.slice(1, valueIndex + 1);
  return [...letters].map((letter, index) => ({
    name: LONG_NAMES[letter] ?? letter,
    value: index + 1 === valueIndex ? word.slice(valueIndex + 1) || takeValue() : '',
  }));
}

/** Parses the text after `curl`, up to the first shell operator. A quotation that was cut short is closed. */
export function parseCurlArguments(argumentText: string): CurlArguments {
  const command = convertToPosix(argumentText).replace(/\\$/, '');
  const completeWords = splitWords(command);
  const words = completeWords ?? splitWords(`${command}'`) ?? splitWords(`${command}"`) ?? [];
  const options: CurlOption[] = [];
  let index = 0;
  function takeWord(): string {
    index += 1;
    return words[index - 1] ?? '';
  }
  while (index < words.length && !SHELL_OPERATOR.test(words[index] ?? '')) {
    for (const option of parseOptionWord(takeWord(), takeWord)) options.push(option);
  }
  return { options, followingWords: words.slice(index), isTruncated: completeWords === null };
}
