import { View } from '@tamagui/core';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useRiderStatus } from '../../../api/me';
import { useServiceConfig } from '../../../api/service-config';
import { useI18n } from '../../../i18n/use-i18n';
import { useServices } from '../../../runtime/runtime-context';
import { Button } from '../../../ui/Button';
import { GroupedList } from '../../../ui/GroupedList';
import { ListItem } from '../../../ui/ListItem';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { ScreenTitle } from '../../../ui/ScreenTitle';
import { SectionLabel } from '../../../ui/SectionLabel';
import { InsuranceDetails } from '../../insurance/InsuranceDetails';
import { formatPlate } from '../../reservation/format-plate';
import { StageFallback } from '../../reservation/StageFallback';
import { useLastDefined } from '../../reservation/use-last-defined';
import { SupportPhoneItem } from '../../support/SupportPhoneItem';
import { InstructionList } from '../InstructionList';

const EMERGENCY_PHONE_NUMBER = '112';

const ACCIDENT_STEP_KEYS = [
  'trip.help.accident.getSafe',
  'trip.help.accident.takePhotos',
  'trip.help.accident.exchangeDetails',
  'trip.help.accident.tellSupport',
] as const;

export function TripHelpScreen(): ReactNode {
  const { t } = useI18n();
  const { device } = useServices();
  // Support may end the trip after an accident, while the rider still needs this screen.
  const trip = useLastDefined(useRiderStatus().data?.trip);
  const supportPhone = useServiceConfig().data?.supportPhone;
  if (!trip) return <StageFallback />;

  const footer = (
    <Button
      variant="destructive"
      icon={Siren}
      label={t('trip.help.callEmergency')}
      onPress={() => void device.callPhoneNumber(EMERGENCY_PHONE_NUMBER)}
    />
  );
  return (
    <Screen header={<ScreenHeader />} footer={footer}>
      <ScreenTitle title={t('trip.help.title')} accent={t('trip.help.accent')} />
      <GroupedList>
        {supportPhone ? <SupportPhoneItem phoneNumber={supportPhone} /> : null}
        <ListItem
          icon={MessageCircle}
          iconTone="primary"
          title={t('trip.help.sendMessage')}
          subtitle={t('trip.help.aboutTrip', { plate: formatPlate(trip.vehicle) })}
          onPress={() => router.navigate({ pathname: '/support/new', params: { tripId: trip.id } })}
        />
      </GroupedList>
      <View gap="$sm">
        <SectionLabel>{t('trip.help.accident.title')}</SectionLabel>
        <InstructionList instructionKeys={ACCIDENT_STEP_KEYS} />
      </View>
      <View gap="$sm">
        <SectionLabel>{t('trip.help.insurance')}</SectionLabel>
        <InsuranceDetails insurance={trip.insurance} />
      </View>
    </Screen>
  );
}
