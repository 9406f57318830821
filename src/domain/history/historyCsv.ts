import { unparse } from 'papaparse';
import type { Catalogue } from '@/domain/content/catalogue';
import { formatCalendarDate, formatTime } from '@/domain/format/dates';
import type { DoseRecord, Tub, WaterTest } from '@/domain/types';
import { DOSE_SOURCE_LABELS, getDoseProductName } from './labels';
import { listHistoryEntries } from './timeline';

const COLUMNS = [
  'Date',
  'Time',
  'Tub',
  'Entry',
  'pH',
  'Alkalinity (ppm)',
  'Calcium (ppm)',
  'Free chlorine (ppm)',
  'Total chlorine (ppm)',
  'Bromine (ppm)',
  'Product',
  'Amount',
  'Unit',
  'Added from',
  'Notes',
] as const;

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number>>;

/** Papa Parse's default pattern does not match a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Without it, Excel does not decode the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

interface HistoryCsvInput {
  tub: Pick<Tub, 'name'>;
  tests: readonly WaterTest[];
  doses: readonly DoseRecord[];
  catalogue: Catalogue;
}

function buildTestCells(test: WaterTest): CsvRow {
  return {
    Entry: 'Test',
    pH: test.ph,
    'Alkalinity (ppm)': test.totalAlkalinity,
    'Calcium (ppm)': test.calciumHardness,
    'Free chlorine (ppm)': test.freeChlorine,
    'Total chlorine (ppm)': test.totalChlorine,
    'Bromine (ppm)': test.bromine,
    Notes: test.notes,
  };
}

function buildDoseCells(dose: DoseRecord, catalogue: Catalogue): CsvRow {
  return {
    Entry: 'Dose',
    Product: getDoseProductName(dose, catalogue),
    Amount: dose.amount,
    Unit: dose.unit,
    'Added from': DOSE_SOURCE_LABELS[dose.source],
  };
}

/** Returns one row for each test and active dose, newest first, in local time. */
export function buildHistoryCsv({ tub, tests, doses, catalogue }: HistoryCsvInput): string {
  const rows = listHistoryEntries(tests, doses).map((entry): CsvRow => ({
    Date: formatCalendarDate(entry.time),
    Time: formatTime(entry.time),
    Tub: tub.name,
    ...(entry.type === 'test' ? buildTestCells(entry.test) : buildDoseCells(entry.dose, catalogue)),
  }));
  const csv = unparse({ fields: [...COLUMNS], data: rows }, { escapeFormulae: FORMULA_PATTERN });
  return BYTE_ORDER_MARK + csv;
}
