import { mixed, number, object, string, type ObjectSchema } from 'yup';
import { formatCalendarDate } from '@/domain/format/dates';
import { createTextSchema, parseOptionalText, regionSchema } from '@/domain/textFields';
import type { Sanitizer, Tub, Units } from '@/domain/types';
import { MAX_TUB_NAME_LENGTH } from './limits';
import {
  createVolumeInput,
  findVolumeError,
  parseVolumeInput,
  type VolumeInput,
} from './volumeInput';

const MIN_FILL_DATE = '2000-01-01';

export interface TubFormValues {
  name: string;
  volume: VolumeInput;
  sanitizer: Sanitizer;
  /** 0 when the user has not given it. */
  seatCount: number;
  filterCount: number;
  fillDate: string;
  region: string;
}

/** A new tub has no sanitizer preselected: a wrong default would prescribe the wrong products. */
export interface TubFormDraft extends Omit<TubFormValues, 'sanitizer'> {
  sanitizer?: Sanitizer;
}

const SAVE_HINTS: [field: keyof TubFormValues, hint: string][] = [
  ['name', 'To save, give your tub a short name'],
  ['volume', 'To save, enter the water volume'],
  ['sanitizer', 'To save, choose a sanitizer'],
  ['fillDate', 'To save, correct the fill date'],
  ['region', 'To save, shorten the postcode or region'],
];

type EditableTubFields = Pick<
  Tub,
  'name' | 'volumeLitres' | 'sanitizer' | 'seats' | 'filterCount' | 'fillDate' | 'region'
>;

/** `initialFillDate` is always accepted: a phone in a later time zone may have stored it. */
export function createTubFormSchema(
  now: Date,
  initialFillDate: string,
): ObjectSchema<TubFormValues> {
  return object({
    name: createTextSchema('Name', MAX_TUB_NAME_LENGTH).required('Give your tub a name'),
    volume: mixed<VolumeInput>()
      .required()
      .test('volume', (volume, { createError }) => {
        const message = findVolumeError(volume);
        return message === undefined || createError({ message });
      }),
    sanitizer: string<Sanitizer>().required('Choose chlorine or bromine'),
    seatCount: number().required(),
    filterCount: number().required(),
    fillDate: string()
      .required()
      .test(
        'notInFuture',
        "The fill date can't be in the future",
        (fillDate) => fillDate === initialFillDate || fillDate <= formatCalendarDate(now),
      )
      .test('minDate', 'Check the year of the fill date', (fillDate) => fillDate >= MIN_FILL_DATE),
    region: regionSchema,
  });
}

/** Names the first invalid field as the reason that Save is disabled. */
export function findSaveHint(
  schema: ObjectSchema<TubFormValues>,
  draft: TubFormDraft,
): string | undefined {
  return SAVE_HINTS.find(([field]) => !schema.pick([field]).isValidSync(draft))?.[1];
}

export function createEmptyTubDraft(units: Units, now: Date): TubFormDraft {
  return {
    name: '',
    volume: parseVolumeInput('', units),
    sanitizer: undefined,
    seatCount: 0,
    filterCount: 1,
    fillDate: formatCalendarDate(now),
    region: '',
  };
}

export function createTubDraft(tub: Tub, units: Units): TubFormValues {
  return {
    name: tub.name,
    volume: createVolumeInput(tub.volumeLitres, units),
    sanitizer: tub.sanitizer,
    seatCount: tub.seats ?? 0,
    filterCount: tub.filterCount,
    fillDate: tub.fillDate,
    region: tub.region ?? '',
  };
}

function buildDraftFields(draft: TubFormDraft): Omit<EditableTubFields, 'sanitizer'> {
  return {
    name: draft.name.trim(),
    volumeLitres: draft.volume.litres,
    seats: draft.seatCount || undefined,
    filterCount: draft.filterCount,
    fillDate: draft.fillDate,
    region: parseOptionalText(draft.region),
  };
}

export function buildTubFields(values: TubFormValues): EditableTubFields {
  return { ...buildDraftFields(values), sanitizer: values.sanitizer };
}

/** Returns only the edited fields, so that a save keeps another phone's changes to the rest. */
export function findTubChanges(
  initialDraft: TubFormDraft,
  draft: TubFormDraft,
): Partial<EditableTubFields> {
  const initialFields: Record<string, unknown> = {
    ...buildDraftFields(initialDraft),
    sanitizer: initialDraft.sanitizer,
  };
  const fields = { ...buildDraftFields(draft), sanitizer: draft.sanitizer };
  return Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => !Object.is(value, initialFields[field])),
  );
}
