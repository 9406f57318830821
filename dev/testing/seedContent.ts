import type { Content } from '@/domain/types';
import careSteps from '../../server/content/care-steps.json';
import careTasks from '../../server/content/care-tasks.json';
import guides from '../../server/content/guides.json';
import parameterRanges from '../../server/content/parameter-ranges.json';
import problemGuides from '../../server/content/problem-guides.json';
import products from '../../server/content/products.json';

/** The content that a new database is seeded with. */
export const seedContent = {
  parameterRanges,
  products,
  careSteps,
  careTasks,
  guides,
  problemGuides,
} as Content;
