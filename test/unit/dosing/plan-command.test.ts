import { execFileSync } from 'node:child_process';
import { TUB } from '../../support/plans';

test('the plan command answers each line, and a bad line stops nothing', () => {
  const lines = [
    '{"body":',
    JSON.stringify({ body: { ...TUB, volumeLitres: 5 }, readings: { pH: 8 } }),
    JSON.stringify({ body: TUB, readings: { ph: 8 } }),
    JSON.stringify({ body: TUB }),
    '',
    JSON.stringify({ body: TUB, readings: { pH: 8, alkalinity: 60 } }),
  ];
  const output = execFileSync('npm', ['run', '-s', 'plan'], {
    input: lines.join('\r\n'),
    encoding: 'utf8',
  });
  const results = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

  expect(results.slice(0, 4).map(({ error }) => error)).toEqual([
    expect.stringContaining('not JSON'),
    expect.stringContaining('body.volumeLitres'),
    expect.stringContaining("'ph'"),
    expect.stringContaining('no reading'),
  ]);
  expect(results[4]).toMatchObject({ status: 'adjust', soak: 'wait', flags: [], held: [] });
  expect(results[4].steps[0]).toMatchObject({
    order: 1,
    group: 1,
    chemical: 'sodiumBicarbonate',
    amount: '4.0',
    unit: 'oz',
    times: 1,
    aerateToPh: null,
    waitMin: 30,
    startAfterMin: 0,
    jets: 'on',
  });
});
