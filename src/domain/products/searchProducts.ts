import type { Product } from '@/domain/types';

interface ProductGroup {
  title: string;
  products: Product[];
}

const GROUP_TITLES = [
  'Balance the water',
  'Sanitize and shock',
  'Keep it clear',
  'Deep clean',
] as const;

const GROUP_TITLE_BY_KIND: Record<Product['kind'], (typeof GROUP_TITLES)[number]> = {
  alk_up: 'Balance the water',
  ph_up: 'Balance the water',
  ph_down: 'Balance the water',
  calcium_up: 'Balance the water',
  chlorine: 'Sanitize and shock',
  bromine: 'Sanitize and shock',
  shock: 'Sanitize and shock',
  scale_stain: 'Keep it clear',
  clarifier: 'Keep it clear',
  antifoam: 'Keep it clear',
  line_cleaner: 'Deep clean',
  filter_cleaner: 'Deep clean',
};

/** Lowers the case, unifies spelling variants and splits at every other character. */
function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .replaceAll('&', ' and ')
    .replaceAll('sanitis', 'sanitiz')
    .replaceAll('sulph', 'sulf')
    .split(/[^\p{L}\d]+/u)
    .filter(Boolean);
}

/** Matches the name without its spaces, or the start of a word for each of `queryWords`. */
function matchesQuery(product: Product, queryWords: string[]): boolean {
  if (splitWords(product.name).join('').includes(queryWords.join(''))) return true;
  const words = splitWords(`${product.name} ${product.ingredient} ${product.purpose}`);
  return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
}

export function searchProducts(products: readonly Product[], query: string): Product[] {
  const queryWords = splitWords(query);
  return products.filter((product) => matchesQuery(product, queryWords));
}

/** Omits the groups that have no product. */
export function groupProducts(products: readonly Product[]): ProductGroup[] {
  return GROUP_TITLES.map((title) => ({
    title,
    products: products.filter((product) => GROUP_TITLE_BY_KIND[product.kind] === title),
  })).filter((group) => group.products.length > 0);
}
