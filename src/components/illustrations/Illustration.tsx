import type { ComponentType, ReactElement } from 'react';
import { Canvas } from './Canvas';
import { ScaleScene, ScumLineScene, StainingScene } from './scenes/depositScenes';
import { BreakerScene, FilterScene, ThermometerScene } from './scenes/equipmentScenes';
import { ClothScene, SpoonScene, TestStripScene } from './scenes/toolScenes';
import {
  CoverScene,
  DrainingTubScene,
  EmptyTubScene,
  FullTubScene,
  RefillingTubScene,
} from './scenes/tubScenes';
import { CloudyScene, FoamingScene, LowSanitizerScene, SmellScene } from './scenes/waterScenes';

const SCENE_VIEW_BOX = { width: 240, height: 180 };

export const SCENES: Readonly<Record<string, ComponentType>> = {
  'tub-full': FullTubScene,
  'tub-draining': DrainingTubScene,
  'tub-refilling': RefillingTubScene,
  'tub-empty': EmptyTubScene,
  filter: FilterScene,
  'test-strip': TestStripScene,
  spoon: SpoonScene,
  cloth: ClothScene,
  cover: CoverScene,
  breaker: BreakerScene,
  thermometer: ThermometerScene,
  'problem-cloudy': CloudyScene,
  'problem-foaming': FoamingScene,
  'problem-smell': SmellScene,
  'problem-scale': ScaleScene,
  'problem-staining': StainingScene,
  'problem-low-sanitizer': LowSanitizerScene,
  'problem-scum-line': ScumLineScene,
};

interface IllustrationProps {
  /** A key of `SCENES`. Content can name a scene that this version lacks, which draws the tub. */
  name: string;
  height: number;
}

export function Illustration({ name, height }: IllustrationProps): ReactElement {
  const Scene = SCENES[name] ?? FullTubScene;
  return (
    <Canvas viewBox={SCENE_VIEW_BOX} height={height}>
      <Scene />
    </Canvas>
  );
}
