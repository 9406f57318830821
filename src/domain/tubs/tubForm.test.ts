import { buildTub, NOW } from '../../../dev/testing/fixtures';
import {
  buildTubFields,
  createEmptyTubDraft,
  createTubDraft,
  createTubFormSchema,
  findSaveHint,
  findTubChanges,
} from './tubForm';
import { changeVolumeUnits } from './volumeInput';

const tub = buildTub({ volumeLitres: 1500, seats: 5, region: 'Leeds' });
const draft = createTubDraft(tub, 'imperial');
const schema = createTubFormSchema(NOW, tub.fillDate);

describe('the tub form schema', () => {
  it.each([
    [{ name: '   ' }, 'Give your tub a name'],
    [{ name: 'x'.repeat(41) }, 'Name can be up to 40 characters'],
    [{ fillDate: '2027-01-14' }, "The fill date can't be in the future"],
    [{ fillDate: '0027-01-01' }, 'Check the year of the fill date'],
    [{ region: 'x'.repeat(61) }, 'Postcode or region can be up to 60 characters'],
  ])('rejects %j', (overrides, expectedMessage) => {
    expect(() => schema.validateSync({ ...draft, ...overrides })).toThrow(expectedMessage);
  });

  it('accepts today as the fill date', () => {
    expect(schema.isValidSync({ ...draft, fillDate: '2027-01-13' })).toBe(true);
  });

  it('accepts an unchanged fill date that is tomorrow in this time zone', () => {
    const fillDate = '2027-01-14';
    expect(createTubFormSchema(NOW, fillDate).isValidSync({ ...draft, fillDate })).toBe(true);
  });
});

describe('findSaveHint', () => {
  it('has no hint for a valid draft', () => {
    expect(findSaveHint(schema, draft)).toBeUndefined();
  });

  it('requires an explicit sanitizer for a new tub', () => {
    const newDraft = { ...createEmptyTubDraft('metric', NOW), name: 'Spa', volume: draft.volume };
    expect(findSaveHint(schema, newDraft)).toBe('To save, choose a sanitizer');
  });
});

describe('buildTubFields', () => {
  it('leaves out an unset seat count and a blank region', () => {
    const fields = buildTubFields({ ...draft, seatCount: 0, region: '  ' });
    expect(fields).toMatchObject({ seats: undefined, region: undefined });
  });
});

describe('findTubChanges', () => {
  it('contains only the name after a rename in gallons', () => {
    expect(findTubChanges(draft, { ...draft, name: ' Spa ' })).toStrictEqual({ name: 'Spa' });
  });

  it('is empty after the volume unit is toggled', () => {
    const volume = changeVolumeUnits(draft.volume, 'metric');
    expect(findTubChanges(draft, { ...draft, volume })).toStrictEqual({});
  });

  it('contains a cleared field as undefined', () => {
    expect(findTubChanges(draft, { ...draft, region: '' })).toStrictEqual({ region: undefined });
  });

  it('is empty for an untouched new tub', () => {
    const emptyDraft = createEmptyTubDraft('metric', NOW);
    expect(findTubChanges(emptyDraft, { ...emptyDraft })).toStrictEqual({});
  });
});
