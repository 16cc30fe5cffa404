jest.doMock('@/services/storage', () => ({ cacheStorage: { getItem: () => null, setItem: () => null } }));

it('never lets an older revision overwrite a newer one', () => {
  const { applyBalance, useBalanceStore } = require('../balances');

  applyBalance({ dinerId: 'a', balanceCents: 1550, balanceRevision: 3 });
  applyBalance({ dinerId: 'a', balanceCents: 2000, balanceRevision: 2 });

  expect(useBalanceStore.getState().balances.a.balanceCents).toBe(1550);
});
