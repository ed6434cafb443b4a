import { View } from '@tamagui/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { SelectionIndicator } from '../../ui/SelectionIndicator';
import { Text } from '../../ui/Text';
import { TextLink } from '../../ui/TextLink';
import { Touchable } from '../../ui/Touchable';

interface TermsCheckboxProps {
  isChecked: boolean;
  onToggle: () => void;
}

export function TermsCheckbox({ isChecked, onToggle }: TermsCheckboxProps): ReactNode {
  const { t } = useI18n();
  const label = t('onboarding.review.acceptTerms');
  return (
    <View gap="$md" padding={14} borderRadius="$card" backgroundColor="$surface">
      <Touchable
        role="checkbox"
        label={label}
        isChecked={isChecked}
        onPress={onToggle}
        flexDirection="row"
        alignItems="center"
        gap="$md"
        minHeight="$touchTarget"
      >
        <SelectionIndicator isSelected={isChecked} shape="square" />
        <Text variant="callout" flex={1}>
          {label}
        </Text>
      </Touchable>
      <View paddingLeft={40}>
        <TextLink label={t('onboarding.review.readTerms')} onPress={() => router.navigate('/terms')} />
      </View>
    </View>
  );
}
