import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { useRuntime } from '../../runtime/runtime-context';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { parseMaskedDate } from '../../ui/masks/date-mask';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { getDateFieldProps, getPhoneFieldProps } from './field-props';
import { createDetailsSchema } from './step-schemas';
import { StepPanel } from './StepPanel';
import { StepScreen } from './StepScreen';
import { UnderAgeAlert } from './UnderAgeAlert';
import type { OnboardingFlow } from './use-onboarding-flow';
import { useStepForm } from './use-step-form';

export function DetailsStep({ flow }: { flow: OnboardingFlow }): ReactNode {
  const { draft, updateDraft } = flow;
  const { t } = useI18n();
  const { serverClock } = useRuntime();
  const schema = createDetailsSchema(t, serverClock.getNow());
  const { control, handleSubmit, setFocus, formState } = useStepForm(schema, flow);
  const submitForm = handleSubmit(flow.openNextStep);
  const parsedBirthDate = parseMaskedDate(draft.birthDate);

  return (
    <StepScreen flow={flow} footer={<Button label={t('common.next')} onPress={() => void submitForm()} />}>
      <StepPanel icon={UserRound} />
      <ScreenTitle
        title={t('onboarding.details.title')}
        accent={t('onboarding.details.accent')}
        description={t('onboarding.details.message')}
      />
      <FormTextField
        control={control}
        name="fullName"
        label={t('onboarding.fields.fullName')}
        icon={UserRound}
        errorMessage={t('onboarding.errors.fullName')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(fullName) => updateDraft({ fullName })}
        onSubmitEditing={() => setFocus('birthDate')}
      />
      <FormTextField
        control={control}
        name="birthDate"
        {...getDateFieldProps('birthDate', t)}
        textContentType="birthdate"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(birthDate) => updateDraft({ birthDate })}
        onSubmitEditing={() => setFocus('phone')}
      />
      {parsedBirthDate !== null && !formState.errors.birthDate && (
        <UnderAgeAlert birthDate={parsedBirthDate} />
      )}
      <FormTextField
        control={control}
        name="phone"
        {...getPhoneFieldProps(t)}
        returnKeyType="done"
        onChangeText={(phone) => updateDraft({ phone })}
        onSubmitEditing={() => void submitForm()}
      />
    </StepScreen>
  );
}
