/**
 * The work that an inspection may still do. A cost is an estimate in microseconds on Hermes, computed from the
 * input and never from a clock, so that equal inputs give equal cards.
 */
export class WorkBudget {
  constructor(private remainingCost: number) {}

  canAfford(cost: number): boolean {
    return cost <= this.remainingCost;
  }

  /** Records work that is already done, even if it exceeds the budget. */
  charge(cost: number): void {
    this.remainingCost -= cost;
  }

  /** Charges `cost` and returns true, or charges nothing and returns false if `cost` exceeds the budget. */
  reserve(cost: number): boolean {
    if (!this.canAfford(cost)) return false;
    this.charge(cost);
    return true;
  }
}
