import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createSecretField } from '@/engine/shared/fields';
import { createError, createWarning } from '@/engine/shared/notices';
import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import { parseSchemeFields, resolveEscapes } from './escapedFields';

const MAX_LENGTH = 2000;
const START_PATTERN = /^WIFI:[A-Z]{1,2}2?:/i;
/** A value that would be read as hex is written in double quotes. */
const QUOTED_HEX_PATTERN = /^"([\da-f]+)"$/i;
const OPEN_SECURITY = 'Open';

const SECURITY_NAMES = new Map([
  ['NOPASS', OPEN_SECURITY],
  ['NONE', OPEN_SECURITY],
  ['WPA', 'WPA/WPA2'],
  ['SAE', 'WPA3'],
  ['WPA2-EAP', 'WPA2 Enterprise'],
]);

function getSecurityName(type: string, isOpenByDefault: boolean): string {
  if (type === '') return isOpenByDefault ? OPEN_SECURITY : 'Security not stated';
  return SECURITY_NAMES.get(type.toUpperCase()) ?? type.toUpperCase();
}

function createVerdict(networkName: string, security: string): Notice | undefined {
  if (networkName === '') return createError('No network name');
  if (security === OPEN_SECURITY) return createWarning('Not encrypted');
  return security === 'WEP' ? createWarning('Weak encryption') : undefined;
}

function detectWifi(value: InputValue): Detection | null {
  if (typeof value !== 'string' || value.length > MAX_LENGTH || !START_PATTERN.test(value)) return null;
  const escapedValues = new Map(parseSchemeFields(value));
  function getValue(name: string): string {
    return resolveEscapes((escapedValues.get(name) ?? '').replace(QUOTED_HEX_PATTERN, '$1'));
  }

  const networkName = getValue('S');
  const password = getValue('P');
  const isComplete = value.endsWith(';');
  const security = getSecurityName(getValue('T'), isComplete && password === '');
  const isHidden = getValue('H').toLowerCase() === 'true';
  return {
    confidence: Confidence.certain,
    verdict: createVerdict(networkName, security),
    headline: networkName || security,
    details: compact([networkName !== '' && security, isHidden && 'hidden']),
    fields: compact([
      createField('Network name', networkName),
      createSecretField('Password', password),
      createField('Security', security),
      createField('Hidden', isHidden ? 'Yes' : 'No'),
      createField('EAP method', getValue('E')),
      createField('Phase 2 method', getValue('PH2')),
      createField('Identity', getValue('I')),
      createField('Anonymous identity', getValue('A')),
    ]),
    notices: isComplete ? [] : [createWarning('The code may be cut off: it has no closing semicolon')],
    secrets: compact([escapedValues.get('P')]),
  };
}

export const wifiDetector: Detector<'wifi'> = {
  kind: 'wifi',
  label: 'Wi-Fi network',
  supersedes: ['url'],
  detect: detectWifi,
};
