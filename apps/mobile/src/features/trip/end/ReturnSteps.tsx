import type { ReactNode } from 'react';
import { useI18n } from '../../../i18n/use-i18n';
import { GroupedList } from '../../../ui/GroupedList';
import { ScreenTitle } from '../../../ui/ScreenTitle';
import { useIsCompact } from '../../../ui/theme/use-is-compact';
import { RETURN_SCENES, RETURN_STEPS, type ReturnStep } from './return-steps';
import { ReturnStepItem } from './ReturnStepItem';

const SCENE_HEIGHT_POINTS = 184;
const REDUCED_SCENE_HEIGHT_POINTS = 156;

interface ReturnStepsProps {
  currentStep: ReturnStep;
  /** The scene gives up the room that a warning in the footer takes from the steps. */
  hasWarning: boolean;
  onSelectStep: (step: ReturnStep) => void;
}

export function ReturnSteps({ currentStep, hasWarning, onSelectStep }: ReturnStepsProps): ReactNode {
  const { t } = useI18n();
  const isCompact = useIsCompact();
  const Scene = RETURN_SCENES[currentStep];
  // A compact screen lists only the last finished step, which keeps the current one in view.
  const firstListedIndex = isCompact ? Math.max(0, RETURN_STEPS.indexOf(currentStep) - 1) : 0;

  return (
    <>
      {!(hasWarning && isCompact) && (
        <Scene height={hasWarning ? REDUCED_SCENE_HEIGHT_POINTS : SCENE_HEIGHT_POINTS} />
      )}
      <ScreenTitle title={t('trip.end.title')} accent={t('trip.end.accent')} />
      <GroupedList>
        {RETURN_STEPS.slice(firstListedIndex).map((step) => (
          <ReturnStepItem
            key={step}
            step={step}
            currentStep={currentStep}
            onSelect={() => onSelectStep(step)}
          />
        ))}
      </GroupedList>
    </>
  );
}
