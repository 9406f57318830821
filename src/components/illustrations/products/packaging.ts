import type { Product } from '@/domain/types';
import { PALETTE } from '../palette';
import { CONTAINERS, type Container } from './containers';

interface Packaging {
  container: Container;
  labelColor: string;
  /** A stroked path within 20 units of the label's centre. */
  emblem: string;
}

const LETTERS_PH = 'M-20 -3V14M-20 2a5 5 0 1 1 0 0.1M-4 -9V7M5 -9V7M-4 -1H5';
const ARROW_UP = 'M16 7V-9M11 -4l5 -5l5 5';

export const PACKAGING: Record<Product['kind'], Packaging> = {
  ph_up: {
    container: CONTAINERS.canister,
    labelColor: PALETTE.violet,
    emblem: LETTERS_PH + ARROW_UP,
  },
  // Without letters, because this kind also lowers alkalinity.
  ph_down: {
    container: CONTAINERS.taperedCanister,
    labelColor: PALETTE.red,
    emblem: 'M0 -14V14M-11 3L0 14L11 3',
  },
  alk_up: {
    container: CONTAINERS.jar,
    labelColor: PALETTE.green,
    emblem: `M-23 -9h12M-17 -9V7M-9 7l7 -16l7 16M-6.5 2.5h9${ARROW_UP}`,
  },
  calcium_up: {
    container: CONTAINERS.squareJar,
    labelColor: PALETTE.indigo,
    emblem: `M-10 -7a8 8 0 1 0 0 12M5 -3V7M5 2a5 5 0 1 0 0 0.1${ARROW_UP}`,
  },
  chlorine: {
    container: CONTAINERS.pail,
    labelColor: PALETTE.blue,
    emblem: 'M3 -8a11 11 0 1 0 0 16M12 -12V11',
  },
  bromine: {
    container: CONTAINERS.drum,
    labelColor: PALETTE.orange,
    emblem: 'M-14 -11V11h8a6 6 0 0 0 0 -12h-8h7a5 5 0 0 0 0 -10ZM8 -3V11M8 4q1 -7 8 -7',
  },
  shock: {
    container: CONTAINERS.pouch,
    labelColor: PALETTE.amberDark,
    emblem: 'M4 -17L-11 3H-1L-4 17L11 -3H1Z',
  },
  clarifier: {
    container: CONTAINERS.bottle,
    labelColor: PALETTE.waterDeep,
    emblem: 'M-2 -12Q0 0 11 2Q0 4 -2 16Q-4 4 -15 2Q-4 0 -2 -12ZM12 -15v8M8 -11h8',
  },
  antifoam: {
    container: CONTAINERS.squeezeBottle,
    labelColor: PALETTE.pink,
    emblem: 'M4 5a9 9 0 1 0 0 0.1M14 -9a5 5 0 1 0 0 0.1M13 11a1.5 1.5 0 1 0 0 0.1',
  },
  scale_stain: {
    container: CONTAINERS.flask,
    labelColor: PALETTE.teal,
    emblem: 'M0 -15l13 5v9q0 11 -13 16q-13 -5 -13 -16v-9ZM-5 0l4 4l7 -8',
  },
  filter_cleaner: {
    container: CONTAINERS.sprayer,
    labelColor: PALETTE.lime,
    emblem: 'M-13 -13h26M-13 13h26M-10 -13V13M-3.3 -13V13M3.3 -13V13M10 -13V13',
  },
  line_cleaner: {
    container: CONTAINERS.jug,
    labelColor: PALETTE.slateLight,
    emblem: 'M-18 -12H8a6 6 0 0 1 0 12H-8a6 6 0 0 0 0 12H18M13 7l5 5l-5 5',
  },
};
