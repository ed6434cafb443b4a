import type { ComponentType } from 'react';
import { CloseTopCaseScene } from '../../../ui/illustrations/CloseTopCaseScene';
import { HelmetScene } from '../../../ui/illustrations/HelmetScene';
import { KeyUnderSeatScene } from '../../../ui/illustrations/KeyUnderSeatScene';
import { OpenTopCaseScene } from '../../../ui/illustrations/OpenTopCaseScene';
import { PowerScene } from '../../../ui/illustrations/PowerScene';
import type { SceneProps } from '../../../ui/illustrations/ScenePanel';
import { StartScene } from '../../../ui/illustrations/StartScene';
import { UnplugScene } from '../../../ui/illustrations/UnplugScene';

interface GuideStep {
  /** Selects the texts under `trip.guide`. */
  name: 'unplug' | 'helmet' | 'openTopCase' | 'power' | 'start' | 'closeTopCase' | 'returnKey';
  Scene: ComponentType<SceneProps>;
}

export type GuideSteps = readonly [GuideStep, ...GuideStep[]];

export const STARTING_STEPS: GuideSteps = [
  { name: 'unplug', Scene: UnplugScene },
  { name: 'helmet', Scene: HelmetScene },
  { name: 'openTopCase', Scene: OpenTopCaseScene },
  { name: 'power', Scene: PowerScene },
  { name: 'start', Scene: StartScene },
];

export const CLOSING_STEPS: GuideSteps = [
  { name: 'closeTopCase', Scene: CloseTopCaseScene },
  { name: 'returnKey', Scene: KeyUnderSeatScene },
];
