import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useI18n } from '../i18n/use-i18n';
import { Row } from './Row';
import { Text } from './Text';

interface StepProgressProps {
  /** Counted from 1. */
  stepNumber: number;
  stepCount: number;
}

export function StepProgress({ stepNumber, stepCount }: StepProgressProps): ReactNode {
  const { t } = useI18n();
  return (
    <Row flex={1} gap="$md">
      <Row flex={1} gap={5}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            flex={1}
            height={5}
            borderRadius="$full"
            backgroundColor={index < stepNumber ? '$secondary' : '$border'}
          />
        ))}
      </Row>
      <Text variant="captionStrong" color="$textSecondary" isTabular>
        {t('common.stepProgress', { stepNumber, stepCount })}
      </Text>
    </Row>
  );
}
