import type { Pass, PassProduct, Session } from '../../api/types';
import { countDaysBetween, getDatePart, shiftDate } from '../../format/schoolTime';

export const EXPIRY_WARNING_DAYS = 7;
const RECENT_EXPIRY_DAYS = 7;

type PassStatus = Pass['status'];
type PassTerms = Pick<Pass, 'validFrom' | 'validUntil' | 'levelIds'>;

type TermsMismatch = 'startsLater' | 'endsEarlier' | 'otherLevel';
type IneligibilityReason = Exclude<PassStatus, 'active'> | TermsMismatch;

/** A cached pass may have expired since it was fetched. */
export function getPassStatus({ status, validUntil }: Pass, today: string): PassStatus {
  return status === 'active' && validUntil < today ? 'expired' : status;
}

export function findTermsMismatch(
  { validFrom, validUntil, levelIds }: PassTerms,
  session: Session,
): TermsMismatch | null {
  const sessionDate = getDatePart(session.startsAt);
  if (sessionDate < validFrom) {
    return 'startsLater';
  }
  if (sessionDate > validUntil) {
    return 'endsEarlier';
  }
  return levelIds.length > 0 && !levelIds.includes(session.levelId) ? 'otherLevel' : null;
}

/** Returns the last day of the pass that the product becomes if it is paid for today. */
export function getProductEndDate({ validDays }: PassProduct, today: string): string {
  return shiftDate(today, validDays - 1);
}

export function findProductMismatch(product: PassProduct, session: Session, today: string): TermsMismatch | null {
  return findTermsMismatch({ ...product, validFrom: today, validUntil: getProductEndDate(product, today) }, session);
}

export function getIneligibilityReason(pass: Pass, session: Session, today: string): IneligibilityReason | null {
  const status = getPassStatus(pass, today);
  return status === 'active' ? findTermsMismatch(pass, session) : status;
}

/** Returns the passes that fit the session. The first, which expires soonest, is the default. */
export function listEligiblePasses(passes: Pass[], session: Session, today: string): Pass[] {
  return passes
    .filter((pass) => getIneligibilityReason(pass, session, today) === null)
    .sort((first, second) => countDaysBetween(second.validUntil, first.validUntil));
}

/** Returns the passes that do not fit the session, except those that were cancelled or ended long ago. */
export function listIneligiblePasses(
  passes: Pass[],
  session: Session,
  today: string,
): { pass: Pass; reason: Exclude<IneligibilityReason, 'cancelled'> }[] {
  const oldestRelevantDate = shiftDate(today, -RECENT_EXPIRY_DAYS);
  return passes.flatMap((pass) => {
    const reason = getIneligibilityReason(pass, session, today);
    return reason === null || reason === 'cancelled' || pass.validUntil < oldestRelevantDate ? [] : [{ pass, reason }];
  });
}

/** An exhausted pass stays current while it has a future booking. */
export function partitionPasses(
  passes: Pass[],
  bookedPassIds: string[],
  today: string,
): { current: Pass[]; earlier: Pass[] } {
  function isCurrent(pass: Pass): boolean {
    const status = getPassStatus(pass, today);
    return (
      status === 'active' || status === 'pending_payment' || (status === 'exhausted' && bookedPassIds.includes(pass.id))
    );
  }
  // The API lists the latest expiry first.
  return { current: passes.filter(isCurrent).reverse(), earlier: passes.filter((pass) => !isCurrent(pass)) };
}

export function listActivePasses(passes: Pass[], today: string): Pass[] {
  return passes.filter((pass) => getPassStatus(pass, today) === 'active');
}

export function countRemainingSessions(passes: Pass[], today: string): number {
  return listActivePasses(passes, today).reduce((total, pass) => total + pass.sessionsRemaining, 0);
}

/** Includes today and the last day. */
export function countRemainingDays({ validUntil }: Pass, today: string): number {
  return countDaysBetween(today, validUntil) + 1;
}
