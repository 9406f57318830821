import type { Readings } from '@/domain/types';

const CHLORINE_COLORS = ['#F8F3D8', '#E9DEE8', '#CDB6E2', '#B497D8', '#A07CCB'];

/** Typical strip colours from low to high. They only help to find a number: brands differ. */
export const SWATCH_COLORS: Record<keyof Readings, readonly string[]> = {
  totalAlkalinity: ['#E9CA5B', '#BBC15E', '#94B470', '#70AB86', '#5BA29B', '#5799B0'],
  ph: ['#F6C45A', '#F4A552', '#EF8B54', '#E9745F', '#E5667A'],
  freeChlorine: CHLORINE_COLORS,
  totalChlorine: CHLORINE_COLORS,
  bromine: ['#F8F3D8', '#EEE5E2', '#DDCBE5', '#CDB6E2', '#B497D8', '#A07CCB'],
  calciumHardness: ['#7DB3E0', '#8CA2DE', '#A093D9', '#B689CF', '#C97FBE'],
};
