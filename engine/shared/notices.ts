import type { Notice } from '@/types/notice';

export function createError(message: string): Notice {
  return { severity: 'error', message };
}

export function createWarning(message: string): Notice {
  return { severity: 'warning', message };
}

export function createSuccess(message: string): Notice {
  return { severity: 'success', message };
}

export function createChecksumVerdict(isValid: boolean): Notice {
  return isValid ? createSuccess('Valid checksum') : createError('Invalid checksum');
}
