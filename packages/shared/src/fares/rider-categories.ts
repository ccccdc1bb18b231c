import { memoizeByBundle, STANDARD_RIDER_CATEGORY } from '../bundle';

/** `standard`, then the listed categories, then those that only a tier or a plan names. */
export const getRiderCategoryIds = memoizeByBundle((bundle): string[] => [
  ...new Set([
    STANDARD_RIDER_CATEGORY,
    ...bundle.riderCategories.map((category) => category.id),
    ...[...bundle.ticketTiers, ...bundle.subscriptionPlans].map(
      (price) => price.category ?? STANDARD_RIDER_CATEGORY,
    ),
  ]),
]);
