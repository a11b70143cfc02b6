/** For each letter, the letters that often follow it in English, then those that sometimes do. */
const FOLLOWING_LETTERS: Record<string, [frequent: string, occasional: string]> = {
  a: ['cdilmnrsty', 'bfgkpuvwxz'],
  b: ['aelou', 'bijrsy'],
  c: ['aehikort', 'clsuy'],
  d: ['aeio', 'dglmrsuvy'],
  e: ['acdelmnrstvx', 'bfghikopqwy'],
  f: ['aeior', 'fltuy'],
  g: ['aehior', 'glnsu'],
  h: ['aeio', 'rtuy'],
  i: ['cdefglmnorstv', 'abkpxz'],
  j: ['', 'aeosu'],
  k: ['e', 'ins'],
  l: ['adeiloy', 'fkmpstuv'],
  m: ['aeiop', 'blmsuy'],
  n: ['acdegiost', 'fklnuvy'],
  o: ['cdflmnoprstuvw', 'abegikxy'],
  p: ['aelor', 'hipstuy'],
  q: ['u', ''],
  r: ['adeiost', 'cfgklmnpruvy'],
  s: ['aehiostu', 'cklmpwy'],
  t: ['aehiorstu', 'clmpwy'],
  u: ['lnrst', 'abcdefgimp'],
  v: ['ei', 'ao'],
  w: ['aehio', 'lnrsw'],
  x: ['', 'aceipt'],
  y: ['o', 'eimpst'],
  z: ['', 'aeioy'],
};

const COMMON_WORDS = new Set(
  (
    'the and for you that this with are was not have from but they what your will all can there of to in is it ' +
    'at me my we hello world secret password flag attack http https www com'
  ).split(' '),
);

const FREQUENT_PAIR_SCORE = 1;
const RARE_PAIR_SCORE = -2;
const COMMON_WORD_SCORE = 1;

type EnglishScore = {
  /** The mean score of a letter pair: about 0.9 for English and about -0.8 for random letters. */
  mean: number;
  pairCount: number;
};

function scorePair(first: string, second: string): number {
  const [frequent = '', occasional = ''] = FOLLOWING_LETTERS[first] ?? [];
  if (frequent.includes(second)) return FREQUENT_PAIR_SCORE;
  return occasional.includes(second) ? 0 : RARE_PAIR_SCORE;
}

/** Scores how much the ASCII words in `text` resemble English. */
export function scoreEnglish(text: string): EnglishScore {
  let total = 0;
  let pairCount = 0;
  for (const casedWord of text.match(/[A-Z]?[a-z]+|[A-Z]+/g) ?? []) {
    const word = casedWord.toLowerCase();
    if (COMMON_WORDS.has(word)) total += COMMON_WORD_SCORE;
    for (let index = 1; index < word.length; index += 1) {
      total += scorePair(word.charAt(index - 1), word.charAt(index));
      pairCount += 1;
    }
  }
  return { mean: total / Math.max(pairCount, 1), pairCount };
}
