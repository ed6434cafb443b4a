import { CATEGORY_B_MINIMUM_YEARS, LICENCE_CATEGORIES, type LicenceCategory } from '@garbi/shared';
import { View } from '@tamagui/core';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useI18n } from '../../i18n/use-i18n';
import { useRuntime } from '../../runtime/runtime-context';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/FieldError';
import { FormTextField } from '../../ui/FormTextField';
import { InlineAlert } from '../../ui/InlineAlert';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { CategoryRefusalAlert } from './CategoryRefusalAlert';
import { getDateFieldProps } from './field-props';
import { createLicenceSchema } from './step-schemas';
import { StepPanel } from './StepPanel';
import { StepScreen } from './StepScreen';
import type { OnboardingFlow } from './use-onboarding-flow';
import { useStepForm } from './use-step-form';

const CATEGORY_OPTIONS = LICENCE_CATEGORIES.map((category) => ({ value: category, label: category }));

interface CategoryFieldProps {
  category: LicenceCategory | null;
  isInvalid: boolean;
  onSelect: (category: LicenceCategory) => void;
}

function CategoryField({ category, isInvalid, onSelect }: CategoryFieldProps): ReactNode {
  const { t } = useI18n();
  const label = t('onboarding.fields.category');
  return (
    <View gap="$sm">
      <Text variant="captionStrong" color="$textSecondary">
        {label}
      </Text>
      <SegmentedControl
        label={label}
        options={CATEGORY_OPTIONS}
        selectedValue={category}
        onSelect={onSelect}
      />
      {isInvalid && <FieldError message={t('onboarding.errors.category')} />}
      {category && <CategoryRefusalAlert category={category} />}
      {category === 'B' && (
        <InlineAlert message={t('onboarding.eligibility.categoryB', { years: CATEGORY_B_MINIMUM_YEARS })} />
      )}
    </View>
  );
}

export function LicenceStep({ flow }: { flow: OnboardingFlow }): ReactNode {
  const { t } = useI18n();
  const { serverClock } = useRuntime();
  const { control, handleSubmit } = useStepForm(createLicenceSchema(t, serverClock.getNow()), flow);
  const { field: categoryField, fieldState: categoryState } = useController({ control, name: 'category' });
  const submitForm = handleSubmit(flow.openNextStep);

  function selectCategory(category: LicenceCategory): void {
    categoryField.onChange(category);
    flow.updateDraft({ category });
  }

  return (
    <StepScreen flow={flow} footer={<Button label={t('common.next')} onPress={() => void submitForm()} />}>
      <StepPanel icon={IdCard} />
      <ScreenTitle
        title={t('onboarding.licence.title')}
        accent={t('onboarding.licence.accent')}
        description={t('onboarding.licence.message')}
      />
      <CategoryField
        category={flow.draft.category}
        isInvalid={categoryState.invalid}
        onSelect={selectCategory}
      />
      <FormTextField
        control={control}
        name="expiry"
        {...getDateFieldProps('expiry', t)}
        hint={t('onboarding.fields.expiryHint')}
        autoComplete="off"
        returnKeyType="done"
        onChangeText={(expiry) => flow.updateDraft({ expiry })}
        onSubmitEditing={() => void submitForm()}
      />
    </StepScreen>
  );
}
