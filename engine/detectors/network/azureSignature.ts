import { createField } from '@/engine/shared/fields';
import { compact } from '@/utils/compact';
import { parseUtcTime, type SignedParameters, type UrlSignature } from './urlSignature';

const PERMISSIONS = new Map([
  ['r', 'read'],
  ['a', 'add'],
  ['c', 'create'],
  ['w', 'write'],
  ['u', 'update'],
  ['d', 'delete'],
  ['x', 'delete versions'],
  ['y', 'delete permanently'],
  ['l', 'list'],
  ['t', 'tags'],
  ['f', 'find by tag'],
  ['m', 'move'],
  ['e', 'execute'],
  ['o', 'change owner'],
  ['p', 'process messages or change permissions'],
  ['i', 'set immutability policy'],
]);

const RESOURCES = new Map([
  ['b', 'One blob'],
  ['bs', 'One blob snapshot'],
  ['bv', 'One blob version'],
  ['c', 'A whole container'],
  ['d', 'A directory'],
  ['f', 'One file'],
  ['s', 'A whole file share'],
]);

function listPermissions(letters: string): string {
  return compact([...new Set(letters)].map((letter) => PERMISSIONS.get(letter))).join(', ');
}

/** A user delegation signature stops working at `se` or when its key expires at `ske`, whichever is first. */
function readExpiry(parameters: SignedParameters): Date | null {
  const expiry = parseUtcTime(parameters.get('se'));
  const keyExpiry = parseUtcTime(parameters.get('ske'));
  return expiry && keyExpiry && keyExpiry < expiry ? keyExpiry : expiry;
}

/** Reads an Azure Storage shared access signature (SAS) for a service, an account or a user delegation. */
export function readAzureSignature(parameters: SignedParameters): UrlSignature | null {
  const hasVersion = /^\d{4}-\d\d-\d\d$/.test(parameters.get('sv') ?? '');
  if (!hasVersion || !['sig', 'se', 'si'].some((name) => parameters.has(name))) return null;
  return {
    provider: 'Azure Storage',
    period: { notBefore: parseUtcTime(parameters.get('st')), expiresAt: readExpiry(parameters) },
    signatureName: 'sig',
    fields: [
      createField('Allows', listPermissions(parameters.get('sp') ?? '')),
      createField(
        'Scope',
        parameters.has('ss') ? 'The storage account' : RESOURCES.get(parameters.get('sr') ?? ''),
      ),
      createField('Stored access policy', parameters.get('si')),
    ],
  };
}
