import { signInLinkRequestSchema } from '@garbi/shared';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useRequestSignInLink } from '../../api/auth';
import { createResolver } from '../../forms/create-resolver';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { LinkRequestErrorAlert } from './LinkRequestErrorAlert';

const emailFormSchema = signInLinkRequestSchema.pick({ email: true });

interface EmailFormProps {
  initialEmail: string;
  onLinkSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onLinkSent }: EmailFormProps): ReactNode {
  const { t, language } = useI18n();
  const linkRequest = useRequestSignInLink();
  const { control, handleSubmit } = useForm({
    resolver: createResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  const submitForm = handleSubmit(({ email }) => {
    if (linkRequest.isPending) return;
    linkRequest.mutate({ email, language }, { onSuccess: () => onLinkSent(email) });
  });

  return (
    <>
      <LinkRequestErrorAlert error={linkRequest.error} />
      <FormTextField
        control={control}
        name="email"
        label={t('auth.welcome.email')}
        icon={Mail}
        placeholder={t('auth.welcome.emailPlaceholder')}
        errorMessage={t('auth.welcome.emailError')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={t('auth.welcome.sendLink')}
        isLoading={linkRequest.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
