import type { NestedValue } from '@/engine/detector';

const SECRET_NAME =
  /(?:pass(?:word|wd|phrase)|(?:^|[_.-])(?:pwd|pass)|secret|token|(?:api|access|private|secret)[_.-]?key|credentials?)$/i;
const MAX_NAME_LENGTH = 64;

/** Whether a key, parameter or header called `name` conventionally holds a secret. */
export function isSecretName(name: string): boolean {
  return SECRET_NAME.test(name.slice(-MAX_NAME_LENGTH));
}

/** A named member of a container. It is marked as a secret if `origin` ends in a name such as "password". */
export function createMember(origin: string, value: string): NestedValue {
  return { role: 'member', origin, value, isSecret: isSecretName(origin) };
}
