import { memoizeByBundle, type Bundle, type PlanPeriod, type SubscriptionPlan } from '../bundle';
import { createPriceTables, findCurrentRows } from './price-tables';

export interface PassComparison {
  plan: SubscriptionPlan;
  /** Rides within the plan's period. */
  rideCount: number;
  ticketsCostEGP: number;
  /** Negative when tickets are cheaper. */
  savingEGP: number;
  /** The fewest rides a week at which the plan is cheaper. Undefined when tickets are free. */
  breakEvenRidesPerWeek: number | undefined;
}

const PERIOD_DAYS: Record<PlanPeriod, number> = { month: 30, quarter: 90 };

const getPlanTables = memoizeByBundle((bundle) => createPriceTables(bundle.subscriptionPlans));

/** The plans of every category that are in force at `at`. */
export function getSubscriptionPlans(bundle: Bundle, at: Date): SubscriptionPlan[] {
  const tables = getPlanTables(bundle);
  return [...tables.keys()].flatMap((category) => findCurrentRows(tables, category, at) ?? []);
}

/** The plans that cover `zoneCount` zones, cheapest first. */
export function findMatchingPlans(
  plans: readonly SubscriptionPlan[],
  zoneCount: number,
): SubscriptionPlan[] {
  return plans
    .filter((plan) => plan.zones >= zoneCount)
    .sort((left, right) => left.priceEGP - right.priceEGP);
}

export function comparePassWithTickets(
  plan: SubscriptionPlan,
  fareEGP: number,
  ridesPerWeek: number,
): PassComparison {
  const periodDays = PERIOD_DAYS[plan.period];
  const farePiastres = Math.round(fareEGP * 100);
  const planPiastres = Math.round(plan.priceEGP * 100);
  const rideCount = Math.floor((ridesPerWeek * periodDays) / 7);
  const breakEvenRideCount = Math.floor(planPiastres / farePiastres) + 1;
  return {
    plan,
    rideCount,
    ticketsCostEGP: (rideCount * farePiastres) / 100,
    savingEGP: (rideCount * farePiastres - planPiastres) / 100,
    breakEvenRidesPerWeek:
      farePiastres === 0 ? undefined : Math.ceil((breakEvenRideCount * 7) / periodDays),
  };
}
