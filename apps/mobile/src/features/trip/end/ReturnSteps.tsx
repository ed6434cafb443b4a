import type { ReactNode } from 'react';
import { useI18n } from '../../../i18n/use-i18n';
import { GroupedList } from '../../../ui/GroupedList';
import { ScreenTitle } from '../../../ui/ScreenTitle';
import { useIsCompact } from '../../../ui/theme/use-is-compact';
import { RETURN_SCENES, RETURN_STEPS, type ReturnStep } from './return-steps';
import { ReturnStepItem } from './ReturnStepItem';

const SCENE_HEIGHT = 184;

interface ReturnStepsProps {
  currentStep: ReturnStep;
  onSelectStep: (step: ReturnStep) => void;
}

export function ReturnSteps({ currentStep, onSelectStep }: ReturnStepsProps): ReactNode {
  const { t } = useI18n();
  const Scene = RETURN_SCENES[currentStep];
  // A compact screen lists only the last finished step, which keeps the current one in view.
  const firstListedIndex = useIsCompact() ? Math.max(0, RETURN_STEPS.indexOf(currentStep) - 1) : 0;

  return (
    <>
      <Scene height={SCENE_HEIGHT} />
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
