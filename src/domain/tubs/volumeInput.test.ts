import {
  changeVolumeUnits,
  createVolumeInput,
  findVolumeError,
  parseVolumeInput,
} from './volumeInput';

describe('parseVolumeInput', () => {
  it.each(['1500', '1,500', '1.500', '1 500', ' 1500 '])('reads "%s" as 1500 litres', (text) => {
    expect(parseVolumeInput(text, 'metric').litres).toBe(1500);
  });

  it('converts US gallons to litres', () => {
    expect(parseVolumeInput('400', 'imperial').litres).toBe(1514.2);
  });
});

describe('changeVolumeUnits', () => {
  it('shows the same volume in the other unit', () => {
    expect(changeVolumeUnits(createVolumeInput(1500, 'metric'), 'imperial').text).toBe('396');
  });

  it('keeps the exact litres through a round trip', () => {
    const inGallons = changeVolumeUnits(createVolumeInput(1500, 'metric'), 'imperial');
    expect(changeVolumeUnits(inGallons, 'metric')).toMatchObject({ text: '1,500', litres: 1500 });
  });

  it('reads a rejected figure in the new unit instead of converting it', () => {
    const tooManyGallons = parseVolumeInput('1500', 'imperial');
    expect(changeVolumeUnits(tooManyGallons, 'metric').litres).toBe(1500);
  });
});

describe('findVolumeError', () => {
  it.each([
    ['200', 'metric'],
    ['5000', 'metric'],
    ['53', 'imperial'],
    ['1320', 'imperial'],
  ] as const)('accepts the stated limit %s in %s units', (text, units) => {
    expect(findVolumeError(parseVolumeInput(text, units))).toBeUndefined();
  });

  it.each([
    ['199', 'metric', 'Volume must be 200–5000 L'],
    ['5001', 'metric', 'Volume must be 200–5000 L'],
    ['52', 'imperial', 'Volume must be 53–1320 US gal'],
    ['1321', 'imperial', 'Volume must be 53–1320 US gal'],
    ['abc', 'metric', 'Volume must be a number'],
    [' ', 'metric', 'Enter how much water the tub holds'],
  ] as const)('rejects "%s" in %s units with "%s"', (text, units, expectedMessage) => {
    expect(findVolumeError(parseVolumeInput(text, units))).toBe(expectedMessage);
  });

  it('accepts a stored 5000 litres whose gallon text rounds above the limit', () => {
    expect(findVolumeError(createVolumeInput(5000, 'imperial'))).toBeUndefined();
  });
});
