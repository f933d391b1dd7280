import { ALKALINITY_DRAWS, percent, treatWaters } from '../../support/outcomes';

describe('following the amounts as shown', () => {
  const waters = treatWaters(ALKALINITY_DRAWS.byRatio, 6000, 1);
  const byChemicals = waters.filter((water) => water.byChemicals);

  test('balances 99.5% in one plan where chemicals alone can', () => {
    expect(byChemicals.length).toBeGreaterThan(3000);
    expect(percent(byChemicals, 'afterOne')).toBeGreaterThanOrEqual(99.5);
  });

  test('balances 93% of those with the strip misread', () => {
    expect(percent(byChemicals, 'whenMisread')).toBeGreaterThanOrEqual(93);
  });

  test('balances 78% of all waters in one plan, and 99% by the third test', () => {
    expect(percent(waters, 'afterOne')).toBeGreaterThanOrEqual(78);
    expect(percent(waters, 'afterThree')).toBeGreaterThanOrEqual(99);
  });

  test('never leaves misread water below pH 6.75 after a portion of acid', () => {
    expect(Math.min(...waters.map((water) => water.lowestPh))).toBeGreaterThanOrEqual(6.75);
  });
});

test('one plan balances all but the waters that the portion limit or a rescue holds back', () => {
  const withinReach = treatWaters(ALKALINITY_DRAWS.evenly, 2000, 2).filter(
    ({ type, strip }) =>
      strip.alkalinity <= 162 && (strip.pH >= 6.8 || type === 'hotTub' || type === 'swimSpa'),
  );
  expect(percent(withinReach, 'afterOne')).toBeGreaterThanOrEqual(99.5);
});
