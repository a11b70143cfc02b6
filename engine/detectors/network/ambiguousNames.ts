import type { HostName } from './hostName';

function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Top-level domains that are more often file extensions. */
const FILE_EXTENSIONS = createWordSet('py md sh rs so tf zip mov java mk pm ps pub');

/** Top-level domains that are file extensions too, but rarely in a name with three labels. */
const OCCASIONAL_FILE_EXTENSIONS = createWordSet('cc ml mm sc sv gd cr mo cab');

/** Top-level domains that are file extensions only after one of `FILE_STEMS`, as in `configure.ac`. */
const RARE_FILE_EXTENSIONS = createWordSet('pl in ac am');
const FILE_STEMS = createWordSet(`
  backup build config configure constraints data dev index input install main manifest parse requirements run
  script setup test tests util utils
`);

/** Top-level domains that are common property, method or placeholder names. */
const PROPERTY_NAMES = createWordSet(`
  active author bar book box build call case center channel city click company compare contact country data date
  day delta directory download drive email events fail family final fit foo global group help here host how id int
  jobs like map menu mobile name new next now open phone photo pid place play plus post prod properties property
  read report review run safe save search security select services shell show stream style tab target tax team
  total watch web work world
`);

/** First labels of package names, member expressions and build files, which no host name starts with. */
const NON_HOST_ROOTS = createWordSet('com org java javax self this dockerfile makefile');

/** First labels of member expressions and configuration files, which are also ordinary subdomains. */
const IDENTIFIER_ROOTS = createWordSet(`
  android args array config console context ctx document e el element env err error event item log logger logging
  math model module np obj object options os params pd process props req request res response result row settings
  state string sys system user window
`);

const HOST_LABELS = createWordSet('api app blog cdn docs example ftp login m mail ns1 shop smtp vpn www');
const CLASSIC_SUFFIXES = createWordSet('com net org edu gov mil arpa');

/** Whether `text` has a capital where a typed host name would not, as in `System.IO` and `myItem.link`. */
function hasIdentifierCase(text: string): boolean {
  return /[a-z]/.test(text) && /[a-z][A-Z]|\.[A-Z]\w*$/.test(text);
}

/** Whether `text`, which parses as `name`, is more probably a file name or an identifier, such as `main.py`. */
export function isAmbiguousName(text: string, name: HostName): boolean {
  const { ascii, suffix } = name;
  const labels = ascii.split('.');
  const [firstLabel = ''] = labels;
  if (name.registrableDomain?.includes('_')) return true;
  if (CLASSIC_SUFFIXES.has(suffix) || suffix.includes('.') || ascii.includes('xn--')) return false;
  if (labels.length > 2 && HOST_LABELS.has(firstLabel)) return false;
  if (FILE_EXTENSIONS.has(suffix)) return true;
  if (firstLabel === 'example') return false;
  if (OCCASIONAL_FILE_EXTENSIONS.has(suffix) && labels.length === 2) return true;
  if (RARE_FILE_EXTENSIONS.has(suffix) && labels.length === 2 && FILE_STEMS.has(firstLabel)) return true;
  if (ascii.includes('-')) return false;
  if (NON_HOST_ROOTS.has(firstLabel) || PROPERTY_NAMES.has(suffix) || hasIdentifierCase(text)) return true;
  const isCountrySubdomain = labels.length > 2 && suffix.length === 2;
  return IDENTIFIER_ROOTS.has(firstLabel) && !isCountrySubdomain;
}
