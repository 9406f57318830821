import { parse } from 'papaparse';
import { buildDose, buildTest, buildTub, getHoursAgo } from '../../../dev/testing/fixtures';
import { seedContent } from '../../../dev/testing/seedContent';
import { buildHistoryCsv } from './historyCsv';

type CsvInput = Partial<Parameters<typeof buildHistoryCsv>[0]>;

function buildCsv(input: CsvInput) {
  return buildHistoryCsv({
    tub: buildTub(),
    tests: [],
    doses: [],
    catalogue: seedContent,
    ...input,
  });
}

function parseRows(input: CsvInput) {
  return parse<Record<string, string>>(buildCsv(input), { header: true }).data;
}

describe('buildHistoryCsv', () => {
  it('writes each reading of a test in its own column, with the local time', () => {
    const test = buildTest({
      ph: 7.4,
      totalAlkalinity: 90,
      calciumHardness: 1000,
      freeChlorine: 3.5,
      totalChlorine: 4,
      bromine: 2,
    });

    expect(parseRows({ tests: [test] })).toMatchObject([
      {
        Date: '2027-01-13',
        Time: '18:00',
        Entry: 'Test',
        pH: '7.4',
        'Alkalinity (ppm)': '90',
        'Calcium (ppm)': '1000',
        'Free chlorine (ppm)': '3.5',
        'Total chlorine (ppm)': '4',
        'Bromine (ppm)': '2',
      },
    ]);
  });

  it('distinguishes a reading of zero from an untested parameter', () => {
    const [row] = parseRows({ tests: [buildTest({ freeChlorine: 0 })] });

    expect(row).toMatchObject({ 'Free chlorine (ppm)': '0', pH: '' });
  });

  it('writes a dose with its product, amount and source', () => {
    const [row] = parseRows({ doses: [buildDose('clarifier', { amount: 40, source: 'weekly' })] });

    expect(row).toMatchObject({
      Entry: 'Dose',
      Product: 'Clarifier',
      Amount: '40',
      Unit: 'ml',
      'Added from': 'Weekly plan',
    });
  });

  it('keeps a dose whose product has left the catalogue', () => {
    const dose = { ...buildDose('clarifier'), productId: 'retired' };

    expect(parseRows({ doses: [dose] })).toMatchObject([{ Product: 'Discontinued product' }]);
  });

  it('omits a withdrawn dose', () => {
    const dose = buildDose('ph-up', { withdrawnAt: getHoursAgo(0) });

    expect(parseRows({ tests: [buildTest()], doses: [dose] })).toMatchObject([{ Entry: 'Test' }]);
  });

  it('round-trips commas, quotes, line breaks and emoji in a note', () => {
    const notes = 'Cloudy, "very"\n=after the party 🎉';

    expect(parseRows({ tests: [buildTest({ notes })] })).toMatchObject([{ Notes: notes }]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', '=1+1\nsecond line', '-a\r\n-b'])(
    'marks the note %j as text',
    (notes) => {
      expect(parseRows({ tests: [buildTest({ notes })] })).toMatchObject([{ Notes: `'${notes}` }]);
    },
  );

  it('marks a tub name that looks like a formula as text', () => {
    const rows = parseRows({ tub: { name: '=Spa' }, tests: [buildTest()] });

    expect(rows).toMatchObject([{ Tub: "'=Spa" }]);
  });

  it('starts with a byte order mark', () => {
    expect(buildCsv({})).toMatch(/^\uFEFFDate,/);
  });
});
