import type { Access, Entitlement } from '@/types/entitlement';

export const TRIAL_DAY_COUNT = 14;

const MILLISECONDS_PER_DAY = 86_400_000;

/** `entitlement` is null if it could not be read. */
export function getAccess(entitlement: Entitlement | null, now: Date): Access {
  if (entitlement === null) return { status: 'unreadable' };
  if (entitlement.purchased) return { status: 'purchased' };
  if (entitlement.trialStartedAt === null) return { status: 'notStarted' };

  const endsAt = new Date(Date.parse(entitlement.trialStartedAt) + TRIAL_DAY_COUNT * MILLISECONDS_PER_DAY);
  if (endsAt <= now) return { status: 'expired', endsAt };
  const remainingDayCount = Math.ceil((endsAt.getTime() - now.getTime()) / MILLISECONDS_PER_DAY);
  // The count exceeds the trial's length if the clock was set back.
  return { status: 'trial', endsAt, remainingDayCount: Math.min(remainingDayCount, TRIAL_DAY_COUNT) };
}
