export { Illustration } from './Illustration';
export { Logo } from './Logo';
export { ProductIllustration } from './ProductIllustration';
