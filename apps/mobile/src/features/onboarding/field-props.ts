import Calendar from 'lucide-react-native/icons/calendar';
import Phone from 'lucide-react-native/icons/phone';
import type { Translate } from '../../i18n/translate';
import { getDateMask } from '../../ui/masks/date-mask';
import { getPhoneMask } from '../../ui/masks/phone-mask';
import type { TextFieldProps } from '../../ui/TextField';

type FieldProps = Omit<TextFieldProps, 'onChangeText'> & { errorMessage?: string };

export function getDateFieldProps(name: 'birthDate' | 'expiry', t: Translate): FieldProps {
  return {
    label: t(`onboarding.fields.${name}`),
    icon: Calendar,
    mask: getDateMask,
    placeholder: t('onboarding.fields.datePlaceholder'),
    keyboardType: 'number-pad',
  };
}

export function getPhoneFieldProps(t: Translate): FieldProps {
  return {
    label: t('onboarding.fields.phone'),
    icon: Phone,
    mask: getPhoneMask,
    placeholder: '612 34 56 78',
    hint: t('onboarding.fields.phoneHint'),
    errorMessage: t('onboarding.errors.phone'),
    keyboardType: 'phone-pad',
    autoComplete: 'tel',
  };
}
