import type { Content, Parameter, ParameterRange, Product, Sanitizer } from '@/domain/types';

/** The products that the rules name. Content without one of them is invalid. */
export const PRODUCT_IDS = {
  alkalinityUp: 'alkalinity-up',
  alkalinityDown: 'alkalinity-down',
  phUp: 'ph-up',
  phDown: 'ph-down',
  calciumUp: 'calcium-up',
  chlorineGranules: 'chlorine-granules',
  bromineGranules: 'bromine-granules',
  chlorineShock: 'chlorine-shock',
  nonChlorineShock: 'non-chlorine-shock',
  scaleStainControl: 'scale-stain-control',
} as const;

export const RAISING_PRODUCT_IDS: Record<Exclude<Parameter, 'combinedChlorine'>, string> = {
  totalAlkalinity: PRODUCT_IDS.alkalinityUp,
  ph: PRODUCT_IDS.phUp,
  calciumHardness: PRODUCT_IDS.calciumUp,
  freeChlorine: PRODUCT_IDS.chlorineGranules,
  bromine: PRODUCT_IDS.bromineGranules,
};

export type Catalogue = Pick<Content, 'products' | 'parameterRanges'>;

/** Use for an id in a stored record, whose product may since have left the catalogue. */
export function findProduct(
  catalogue: Catalogue,
  productId: string | undefined,
): Product | undefined {
  return catalogue.products.find((product) => product.id === productId);
}

export function getProduct(catalogue: Catalogue, productId: string): Product {
  const product = findProduct(catalogue, productId);
  if (!product) throw new Error(`content.products has no entry with id "${productId}"`);
  return product;
}

export function getRange(catalogue: Catalogue, parameter: Parameter): ParameterRange {
  const range = catalogue.parameterRanges.find((candidate) => candidate.parameter === parameter);
  if (!range) throw new Error(`content.parameterRanges has no entry for parameter "${parameter}"`);
  return range;
}

export function isProductForSanitizer(product: Product, sanitizer: Sanitizer): boolean {
  return product.sanitizer === undefined || product.sanitizer === sanitizer;
}
