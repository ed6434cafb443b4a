import { View } from '@tamagui/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useI18n } from '../../../i18n/use-i18n';
import { StepMarker } from '../../../ui/StepMarker';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { RETURN_STEPS, type ReturnStep } from './return-steps';

function getStepState(step: ReturnStep, currentStep: ReturnStep): 'done' | 'current' | 'upcoming' {
  if (step === currentStep) return 'current';
  return RETURN_STEPS.indexOf(step) < RETURN_STEPS.indexOf(currentStep) ? 'done' : 'upcoming';
}

interface ReturnStepItemProps {
  step: ReturnStep;
  currentStep: ReturnStep;
  onSelect: () => void;
}

export function ReturnStepItem({ step, currentStep, onSelect }: ReturnStepItemProps): ReactNode {
  const { t } = useI18n();
  const state = getStepState(step, currentStep);
  const title = t(`trip.end.steps.${step}.title`);
  const hint = t(`trip.end.steps.${step}.hint`);
  const isGuideLink = step === 'topCase';

  function handlePress(): void {
    onSelect();
    if (isGuideLink) router.navigate('/trip/closing-guide');
  }

  return (
    <Touchable
      label={`${title}. ${hint}`}
      onPress={handlePress}
      flexDirection="row"
      alignItems="center"
      gap="$md"
      minHeight={46}
      paddingHorizontal={14}
      paddingVertical="$sm"
    >
      <StepMarker stepNumber={RETURN_STEPS.indexOf(step) + 1} state={state} />
      <View flex={1}>
        <Text variant="bodyStrong" color={state === 'done' ? '$textSecondary' : '$text'}>
          {title}
        </Text>
        {state === 'current' && (
          <Text
            variant={isGuideLink ? 'captionStrong' : 'caption'}
            color={isGuideLink ? '$primaryText' : '$textSecondary'}
          >
            {hint}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
