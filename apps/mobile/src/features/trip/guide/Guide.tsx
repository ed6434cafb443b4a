import { useState, type ReactNode } from 'react';
import { useI18n } from '../../../i18n/use-i18n';
import { navigateBack } from '../../../navigation/navigate';
import { useBackHandler } from '../../../navigation/use-back-handler';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { ScreenTitle } from '../../../ui/ScreenTitle';
import { StepProgress } from '../../../ui/StepProgress';
import { Text } from '../../../ui/Text';
import { useIsCompact } from '../../../ui/theme/use-is-compact';
import { InstructionList } from '../InstructionList';
import type { GuideSteps } from './guide-steps';

const SCENE_HEIGHT = 280;

interface GuideProps {
  steps: GuideSteps;
  doneLabel: string;
  skipLabel?: string;
}

export function Guide({ steps, doneLabel, skipLabel }: GuideProps): ReactNode {
  const { t } = useI18n();
  const isCompact = useIsCompact();
  const [stepIndex, setStepIndex] = useState(0);
  const { name, Scene } = steps[stepIndex] ?? steps[0];
  const textKey = `trip.guide.${name}` as const;
  const description = t(`${textKey}.description`);

  function showPreviousStep(): void {
    setStepIndex(stepIndex - 1);
  }

  useBackHandler(stepIndex > 0, showPreviousStep);

  const header = (
    <ScreenHeader onBack={stepIndex > 0 ? showPreviousStep : navigateBack}>
      <StepProgress stepNumber={stepIndex + 1} stepCount={steps.length} />
    </ScreenHeader>
  );
  const footer =
    stepIndex === steps.length - 1 ? (
      <Button label={doneLabel} onPress={navigateBack} />
    ) : (
      <>
        <Button label={t('common.next')} onPress={() => setStepIndex(stepIndex + 1)} />
        {skipLabel ? <Button variant="text" label={skipLabel} onPress={navigateBack} /> : null}
      </>
    );
  return (
    // The key resets the scroll position for each step.
    <Screen key={name} header={header} footer={footer}>
      <Scene height={SCENE_HEIGHT} />
      <ScreenTitle
        title={t(`${textKey}.title`)}
        accent={t(`${textKey}.accent`)}
        isAnnounced
        description={isCompact ? undefined : description}
      />
      <InstructionList instructionKeys={[`${textKey}.first`, `${textKey}.second`, `${textKey}.third`]} />
      {isCompact && <Text color="$textSecondary">{description}</Text>}
    </Screen>
  );
}
