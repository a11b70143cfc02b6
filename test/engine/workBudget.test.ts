import { WorkBudget } from '@/engine/workBudget';

test('a refused reservation leaves the budget unchanged', () => {
  const workBudget = new WorkBudget(10);

  expect([workBudget.reserve(11), workBudget.reserve(10), workBudget.reserve(1)]).toEqual([
    false,
    true,
    false,
  ]);
});

test('a charge beyond the budget refuses all further work', () => {
  const workBudget = new WorkBudget(10);

  workBudget.charge(11);

  expect(workBudget.canAfford(0)).toBe(false);
});
