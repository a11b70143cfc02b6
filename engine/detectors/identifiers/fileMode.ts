import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createMember } from '@/engine/shared/members/members';
import { createWarning } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';

/** `trailingText` is the rest of an `ls -l` line or a `chmod` command. */
type ParsedMode = { mode: number; typeSymbol?: string; confidence: ConfidenceLevel; trailingText?: string };

/** `ls -l` appends `+`, `@` or `.` for an ACL, extended attributes or a security context, then the link count. */
const SYMBOLIC_PATTERN = /^([dlbcps-])?((?:[r-][w-][xsS-]){2}[r-][w-][xtT-])[+@.]?( +\d+ .{1,500})?$/;
const CHMOD_PATTERN = /^(?:sudo )?chmod (?:-R )?0?([0-7]{3,4})( [^&|;\n]{1,500})?$/;
/** The last group is the mode. Before it may come an octal prefix or the file type, as `stat` and Git print it. */
const OCTAL_PATTERN = /^(0?(?:4|1[02])(?=[0-7]{4})|0o?)?([0-7]{3,4})$/;
const COMMON_MODE = /^(?:[124]?7[157][0157]|700|6[046][046]|44[04]|555)$/;

const TYPE_NAMES: Record<string, string> = {
  '-': 'Regular file',
  d: 'Directory',
  l: 'Symbolic link',
  b: 'Block device',
  c: 'Character device',
  p: 'Named pipe',
  s: 'Socket',
};
const TYPE_SYMBOLS_BY_OCTAL: Record<number, string> = { 4: 'd', 10: '-', 12: 'l' };
const PERMISSION_NAMES = ['read', 'write', 'execute'];
const USER_CLASSES = [
  { name: 'Owner', shift: 6, specialBit: 0o4000, specialName: 'setuid', specialSymbol: 's' },
  { name: 'Group', shift: 3, specialBit: 0o2000, specialName: 'setgid', specialSymbol: 's' },
  { name: 'Others', shift: 0, specialBit: 0o1000, specialName: 'sticky', specialSymbol: 't' },
];

function parseSymbolicMode(text: string): ParsedMode | null {
  const [, typeSymbol, symbols, trailingText] = SYMBOLIC_PATTERN.exec(text) ?? [];
  if (symbols === undefined || !/[rwx]/.test(symbols)) return null;
  const permissionBits = parseInt(symbols.replace(/[ST-]/g, '0').replace(/[a-z]/g, '1'), 2);
  const specialBits = USER_CLASSES.filter((_, index) => /[st]/i.test(symbols.charAt(index * 3 + 2)));
  const mode = specialBits.reduce((bits, { specialBit }) => bits | specialBit, permissionBits);
  return {
    mode,
    typeSymbol,
    trailingText,
    confidence: trailingText ? Confidence.likely : Confidence.certain,
  };
}

function parseChmodCommand(text: string): ParsedMode | null {
  const [, digits, trailingText] = CHMOD_PATTERN.exec(text) ?? [];
  return digits === undefined
    ? null
    : { mode: parseInt(digits, 8), trailingText, confidence: Confidence.likely };
}

/** A number must be a mode in common use, or be marked as octal and let the owner read. */
function parseOctalMode(text: string): ParsedMode | null {
  const [, prefix, digits] = OCTAL_PATTERN.exec(text) ?? [];
  if (digits === undefined) return null;
  const mode = parseInt(digits, 8);
  const typeSymbol = TYPE_SYMBOLS_BY_OCTAL[Number(prefix)];
  const isCommon = COMMON_MODE.test(mode.toString(8));
  if (isCommon && prefix !== undefined) return { mode, typeSymbol, confidence: Confidence.likely };
  const isPlausible = isCommon || /^0o?[4-7][0-7]{2}$/.test(text);
  return isPlausible ? { mode, confidence: Confidence.possible } : null;
}

function formatSymbolicMode(mode: number): string {
  return USER_CLASSES.map(({ shift, specialBit, specialSymbol }) => {
    const bits = mode >> shift;
    const [executable, notExecutable] =
      mode & specialBit ? [specialSymbol, specialSymbol.toUpperCase()] : ['x', '-'];
    return `${bits & 4 ? 'r' : '-'}${bits & 2 ? 'w' : '-'}${bits & 1 ? executable : notExecutable}`;
  }).join('');
}

function listPermissions(bits: number): string {
  return PERMISSION_NAMES.filter((_, index) => bits & (4 >> index)).join(', ') || 'no access';
}

function detectFileMode(value: InputValue): Detection | null {
  if (typeof value !== 'string') return null;
  const parsedMode = parseSymbolicMode(value) ?? parseChmodCommand(value) ?? parseOctalMode(value);
  if (parsedMode === null) return null;
  const { mode, typeSymbol = '', trailingText = '', confidence } = parsedMode;
  const symbolic = formatSymbolicMode(mode);
  const octal = mode.toString(8).padStart(3, '0');
  const specialNames = USER_CLASSES.filter(({ specialBit }) => mode & specialBit).map(
    ({ specialName }) => specialName,
  );
  // The permissions of a symbolic link are unused, and the sticky bit makes a shared directory safe.
  const isWorldWritable = (mode & 0o1002) === 0o0002 && typeSymbol !== 'l';
  return {
    confidence,
    headline: symbolic,
    details: [octal, ...specialNames],
    fields: compact([
      createField('Octal', octal.padStart(4, '0')),
      createField('Symbolic', typeSymbol + symbolic),
      createField('File type', TYPE_NAMES[typeSymbol]),
      ...USER_CLASSES.map(({ name, shift }) => createField(name, listPermissions(mode >> shift))),
      createField('Special bits', specialNames.join(', ')),
    ]),
    nestedValues: [createMember('file', trailingText.trim())],
    notices: isWorldWritable ? [createWarning('Every user can write to it')] : [],
  };
}

export const fileModeDetector: Detector<'file-mode'> = {
  kind: 'file-mode',
  label: 'File mode',
  detect: detectFileMode,
};
