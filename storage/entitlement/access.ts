import { millisecondsInDay } from 'date-fns/constants';
import type { Access, Entitlement } from '@/types/entitlement';

export const TRIAL_DAY_COUNT = 14;

const TRIAL_MILLISECONDS = TRIAL_DAY_COUNT * millisecondsInDay;

/** `entitlement` is null if it could not be read. */
export function getAccess(entitlement: Entitlement | null, now: Date): Access {
  if (entitlement === null) return { status: 'unreadable' };
  if (entitlement.purchased) return { status: 'purchased' };
  if (entitlement.trialStartedAt === null) return { status: 'notStarted' };

  const startTime = Date.parse(entitlement.trialStartedAt);
  const endsAt = new Date(startTime + TRIAL_MILLISECONDS);
  if (endsAt <= now) return { status: 'expired', endsAt };
  // A trial that started under a clock set years ahead would otherwise run for years.
  if (startTime - now.getTime() > TRIAL_MILLISECONDS) return { status: 'expired', endsAt: now };

  const remainingDayCount = Math.ceil((endsAt.getTime() - now.getTime()) / millisecondsInDay);
  // The count exceeds the trial's length if the clock was set back.
  return { status: 'trial', endsAt, remainingDayCount: Math.min(remainingDayCount, TRIAL_DAY_COUNT) };
}
