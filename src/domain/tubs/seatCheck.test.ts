import { findSeatWarning } from './seatCheck';

describe('findSeatWarning', () => {
  it.each([400, 2400])('accepts %d litres for 4 seats', (litres) => {
    expect(findSeatWarning({ litres, units: 'metric' }, 4)).toBeUndefined();
  });

  it('warns below 100 litres a seat', () => {
    expect(findSeatWarning({ litres: 399, units: 'metric' }, 4)).toContain('very little water');
  });

  it('warns above 600 litres a seat, in the unit shown', () => {
    expect(findSeatWarning({ litres: 2401, units: 'imperial' }, 4)).toContain(
      '634 US gal is a lot of water for 4 seats',
    );
  });

  it('does not warn without a seat count', () => {
    expect(findSeatWarning({ litres: 5000, units: 'metric' }, 0)).toBeUndefined();
  });

  it('does not warn about a volume that already has an error', () => {
    expect(findSeatWarning({ litres: 15, units: 'metric' }, 4)).toBeUndefined();
  });
});
