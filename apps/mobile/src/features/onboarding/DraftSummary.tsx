import { LICENCE_SIDES, personNameSchema } from '@garbi/shared';
import IdCard from 'lucide-react-native/icons/id-card';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { GroupedList } from '../../ui/GroupedList';
import { IconButton } from '../../ui/IconButton';
import { ListItem } from '../../ui/ListItem';
import { parseMaskedDate } from '../../ui/masks/date-mask';
import { formatPhoneNumber } from '../../ui/masks/phone-mask';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { LicencePhoto } from './LicencePhoto';
import type { OnboardingDraft, OnboardingStep } from './onboarding-draft';

interface DraftSummaryProps {
  draft: OnboardingDraft;
  onEdit: (step: OnboardingStep) => void;
}

export function DraftSummary({ draft, onEdit }: DraftSummaryProps): ReactNode {
  const { t, formatDate } = useI18n();
  const birthDate = parseMaskedDate(draft.birthDate);
  // The month's name reveals a day and month that were typed in the wrong order.
  const birthDateText = birthDate ? formatDate(birthDate, 'long') : draft.birthDate;
  return (
    <GroupedList>
      <ListItem
        icon={UserRound}
        title={personNameSchema.safeParse(draft.fullName).data ?? draft.fullName}
        subtitle={`${birthDateText}\n${formatPhoneNumber(draft.phone)}`}
        trailing={
          <IconButton
            variant="tonal"
            icon={Pencil}
            label={t('onboarding.review.editDetails')}
            onPress={() => onEdit('details')}
          />
        }
      />
      <ListItem
        icon={IdCard}
        title={t('profile.licence')}
        subtitle={t('profile.licenceSummary', { category: draft.category ?? '', expiry: draft.expiry })}
        trailing={
          <IconButton
            variant="tonal"
            icon={Pencil}
            label={t('onboarding.review.editLicence')}
            onPress={() => onEdit('licence')}
          />
        }
      />
      <Row alignItems="flex-end" gap="$md" padding={14}>
        {LICENCE_SIDES.map((side) => {
          const label = t(`onboarding.photo.${side}.label`);
          return (
            <Touchable key={side} label={label} onPress={() => onEdit(side)} flex={1} gap={6}>
              <LicencePhoto uri={draft.photoUris[side]} label={label} />
              <Text variant="captionStrong" color="$primaryText" textAlign="center">
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </GroupedList>
  );
}
