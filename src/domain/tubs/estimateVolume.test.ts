import { estimateVolume, findEstimateError, type Measurements } from './estimateVolume';

const MEASUREMENTS: Measurements = {
  shape: 'rectangular',
  length: '200',
  width: '150',
  depth: '50',
};

describe('estimateVolume', () => {
  it('multiplies length, width and depth', () => {
    expect(estimateVolume(MEASUREMENTS, 'metric')).toBe(1500);
  });

  it('uses the area of a circle for a round tub and ignores the width', () => {
    expect(estimateVolume({ ...MEASUREMENTS, shape: 'round' }, 'metric')).toBe(1570);
  });

  it('reads imperial measurements as inches', () => {
    const inches = { ...MEASUREMENTS, length: '70', width: '70', depth: '20' };
    expect(estimateVolume(inches, 'imperial')).toBe(1610);
  });

  it('has no result while a dimension is empty', () => {
    expect(estimateVolume({ ...MEASUREMENTS, depth: '' }, 'metric')).toBeNaN();
  });
});

describe('findEstimateError', () => {
  it('reports nothing while a dimension is empty', () => {
    expect(findEstimateError({ ...MEASUREMENTS, depth: '' }, 'metric')).toBeUndefined();
  });

  it('names the dimension that is not a number', () => {
    expect(findEstimateError({ ...MEASUREMENTS, width: '1m50' }, 'metric')).toBe(
      'Width must be a number',
    );
  });

  it('asks about the unit when the measurements are in metres', () => {
    const metres = { ...MEASUREMENTS, length: '2', width: '1.5', depth: '0.5' };
    expect(findEstimateError(metres, 'metric')).toContain('in centimetres?');
  });
});
