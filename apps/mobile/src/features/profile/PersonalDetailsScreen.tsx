import { submitLicenceRequestSchema, type User } from '@garbi/shared';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useUpdateUser } from '../../api/account';
import { useAccount } from '../../api/me';
import { createResolver } from '../../forms/create-resolver';
import { useI18n } from '../../i18n/use-i18n';
import { navigateBack } from '../../navigation/navigate';
import { Button } from '../../ui/Button';
import { DetailRow } from '../../ui/DetailRow';
import { FormTextField } from '../../ui/FormTextField';
import { GroupedList } from '../../ui/GroupedList';
import { InlineAlert } from '../../ui/InlineAlert';
import { QueryFallback } from '../../ui/QueryFallback';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { showSnackbar } from '../../ui/Snackbar';
import { getPhoneFieldProps } from '../onboarding/field-props';

const phoneFormSchema = submitLicenceRequestSchema.pick({ phone: true });

function ReadOnlyDetails({ user: { email, fullName, birthDate } }: { user: User }): ReactNode {
  const { t, formatDate } = useI18n();
  return (
    <GroupedList>
      {fullName !== null && (
        <DetailRow icon={UserRound} label={t('onboarding.fields.fullName')} value={fullName} />
      )}
      {birthDate !== null && (
        <DetailRow
          icon={Calendar}
          label={t('onboarding.fields.birthDate')}
          value={formatDate(birthDate, 'long')}
        />
      )}
      <DetailRow icon={Mail} label={t('auth.welcome.email')} value={email} />
    </GroupedList>
  );
}

function LicenceDetailsAlert({ hasDetails }: { hasDetails: boolean }): ReactNode {
  const { t } = useI18n();
  return (
    <InlineAlert
      message={t(hasDetails ? 'profile.details.reviewNote' : 'profile.details.incomplete')}
      action={{
        label: t(hasDetails ? 'profile.details.change' : 'onboarding.verification.addLicence'),
        onPress: () => router.replace('/onboarding'),
      }}
    />
  );
}

function PersonalDetailsForm({ user }: { user: User }): ReactNode {
  const { t } = useI18n();
  const userUpdate = useUpdateUser();
  const { control, handleSubmit } = useForm({
    resolver: createResolver(phoneFormSchema),
    defaultValues: { phone: user.phone ?? '' },
  });

  function handleSaved(): void {
    showSnackbar(t('profile.details.phoneSaved'));
    navigateBack();
  }

  const submitForm = handleSubmit(({ phone }) => userUpdate.mutate({ phone }, { onSuccess: handleSaved }));
  const footer = (
    <>
      <RequestErrorAlert error={userUpdate.error} />
      <Button
        label={t('profile.details.savePhone')}
        isLoading={userUpdate.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <ScreenTitle title={t('profile.details.title')} accent={t('profile.details.accent')} />
      <ReadOnlyDetails user={user} />
      <FormTextField
        control={control}
        name="phone"
        {...getPhoneFieldProps(t)}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <LicenceDetailsAlert hasDetails={user.fullName !== null} />
    </Screen>
  );
}

export function PersonalDetailsScreen(): ReactNode {
  const accountQuery = useAccount();
  if (accountQuery.data) return <PersonalDetailsForm user={accountQuery.data.user} />;

  return (
    <Screen header={<ScreenHeader />}>
      <QueryFallback query={accountQuery} placeholderHeights={[36, 180, 90, 72]} />
    </Screen>
  );
}
