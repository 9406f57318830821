import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { LinearGradient, Svg } from 'react-native-svg';
import { seedContent } from '../../../dev/testing/seedContent';
import { Illustration, SCENES } from './Illustration';
import { PACKAGING } from './products/packaging';

it('has a scene for every name that the content uses', () => {
  const matches = JSON.stringify(seedContent).matchAll(/"illustration":"([^"]+)"/g);
  const names = [...matches].map(([, name]) => name);
  expect(names).not.toHaveLength(0);
  expect(Object.keys(SCENES)).toEqual(expect.arrayContaining(names));
});

it.each(Object.entries(SCENES))('draws the scene %s', (name, Scene) => {
  render(<Illustration name={name} height={100} />);
  expect(screen.UNSAFE_getAllByType(Scene)).toHaveLength(1);
});

it('draws the full tub for an unknown name', () => {
  render(<Illustration name="added-in-a-later-version" height={100} />);
  expect(screen.UNSAFE_getAllByType(SCENES['tub-full'])).toHaveLength(1);
});

it('is hidden from screen readers', () => {
  render(<Illustration name="filter" height={100} />);
  expect(isHiddenFromAccessibility(screen.UNSAFE_getByType(Svg))).toBe(true);
});

it('shares no gradient id with another illustration', () => {
  render(
    <>
      <Illustration name="filter" height={100} />
      <Illustration name="filter" height={100} />
    </>,
  );
  const ids = screen.UNSAFE_getAllByType(LinearGradient).map(({ props }) => props.id);
  expect(new Set(ids).size).toBe(ids.length);
});

it.each(['container', 'labelColor', 'emblem'])('gives each product kind its own %s', (field) => {
  const values = Object.values(PACKAGING).map((packaging) => packaging[field]);
  expect(new Set(values).size).toBe(values.length);
});
