export const PLANS = ['month', 'sixMonth'] as const;

export type Plan = (typeof PLANS)[number];

export const MONTH_COUNT_BY_PLAN: Record<Plan, number> = { month: 1, sixMonth: 6 };

/** Both stores use the same product ids. */
export const PRODUCT_ID_BY_PLAN: Record<Plan, string> = {
  month: 'midpath.month',
  sixMonth: 'midpath.six_month',
};

/** A plan at the price that the user's store charges. */
export interface PlanOffer {
  plan: Plan;
  /** Per billing period, in the currency's major unit. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

export function findPlanByProductId(productId: string): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_ID_BY_PLAN[plan] === productId);
}

export function computeMonthlyPrice({ plan, price }: PlanOffer): number {
  return price / MONTH_COUNT_BY_PLAN[plan];
}

/** Compares `offer` with the highest monthly price in `offers`. Rounds down, so it never overstates. */
export function computeSavingPercent(offer: PlanOffer, offers: readonly PlanOffer[]): number {
  const highestMonthlyPrice = Math.max(...offers.map(computeMonthlyPrice));
  return Math.floor(100 - (100 * computeMonthlyPrice(offer)) / highestMonthlyPrice);
}
