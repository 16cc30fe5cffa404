import { createRepeatFilter, splitReaderInput } from '../scanning';
import { parseSale } from '../till';

describe('the repeat filter', () => {
  it('reports a code once while it stays in view, and again after it has left', () => {
    const isNewScan = createRepeatFilter();
    expect([0, 900, 1800, 2700, 5000].map((timeMs) => isNewScan('A', timeMs, false))).toEqual([
      true,
      false,
      false,
      false,
      true,
    ]);
  });

  it('reports each of two codes in view once', () => {
    const isNewScan = createRepeatFilter();
    expect([...'ABAB'].map((code, index) => isNewScan(code, index * 100, false))).toEqual([true, true, false, false]);
  });

  it('reports a code shown during a pause when the pause ends', () => {
    const isNewScan = createRepeatFilter();
    expect([isNewScan('A', 0, true), isNewScan('A', 300, false)]).toEqual([false, true]);
  });
});

describe('the till', () => {
  it.each([
    ['2,504021775308', '2,50', '4021775308'],
    ['4021775308', '', '4021775308'],
    ['1.5K7M2QX4P', '1.5', 'K7M2QX4P'],
    ['12', '12', undefined],
  ])('splits "%s" into an amount and a code', (text, typedText, code) => {
    expect(splitReaderInput(text)).toEqual({ typedText, code });
  });

  it.each([
    ['2', 'K7M2QX4P', 'pass'],
    ['', '4021775308', 'noAmount'],
    ['0', '4021775308', 'badAmount'],
    ['2', '123', 'badCard'],
  ])('refuses the amount "%s" with the code "%s" as %s', (amountText, code, problem) => {
    expect(parseSale(amountText, code)).toEqual({ problem });
  });
});
