import type { Trip } from '@garbi/shared';
import { View } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { useServiceConfig } from '../../../api/service-config';
import { useSendSupportMessage } from '../../../api/support';
import { useI18n } from '../../../i18n/use-i18n';
import { useIsOnline } from '../../../runtime/use-is-online';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { InlineAlert } from '../../../ui/InlineAlert';
import { ModalSheet } from '../../../ui/ModalSheet';
import { OfflineAlert } from '../../../ui/OfflineAlert';
import { RadioCard } from '../../../ui/RadioCard';
import { RequestErrorAlert } from '../../../ui/RequestErrorAlert';
import { SelectionIndicator } from '../../../ui/SelectionIndicator';
import { Text } from '../../../ui/Text';
import { SupportPhoneItem } from '../../support/SupportPhoneItem';

const PROBLEMS = ['charger', 'access', 'other'] as const;

interface CannotFinishSheetProps {
  trip: Trip;
  firstAttemptAt: string;
  isOpen: boolean;
  onClose: () => void;
}

export function CannotFinishSheet({
  trip,
  firstAttemptAt,
  isOpen,
  onClose,
}: CannotFinishSheetProps): ReactNode {
  const { t, formatDate } = useI18n();
  const isOnline = useIsOnline();
  const supportPhone = useServiceConfig().data?.supportPhone;
  const report = useSendSupportMessage();
  const [selectedProblem, setSelectedProblem] = useState<(typeof PROBLEMS)[number]>('other');
  const time = formatDate(firstAttemptAt, 'time');

  function sendReport(): void {
    const problem = t(`trip.cannotFinish.problems.${selectedProblem}`);
    const date = formatDate(firstAttemptAt, 'numeric');
    report.mutate({
      tripId: trip.id,
      body: t('trip.cannotFinish.body', { plate: trip.vehicle.plate, problem, time, date }),
    });
  }

  const supportPhoneCard = supportPhone ? (
    <Card>
      <SupportPhoneItem phoneNumber={supportPhone} />
    </Card>
  ) : null;
  if (report.isSuccess) {
    return (
      <ModalSheet
        isOpen={isOpen}
        title={t('trip.cannotFinish.sentTitle')}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <InlineAlert tone="primary" message={t('trip.cannotFinish.sentMessage', { time })} />
        {supportPhoneCard}
      </ModalSheet>
    );
  }

  const footer = (
    <>
      {isOnline ? (
        <RequestErrorAlert error={report.error} />
      ) : (
        <OfflineAlert message={t('trip.cannotFinish.offline')} />
      )}
      <Button
        label={t('trip.cannotFinish.send')}
        isLoading={report.isPending}
        isDisabled={!isOnline}
        onPress={sendReport}
      />
      <Button variant="text" label={t('trip.cannotFinish.dismiss')} onPress={onClose} />
    </>
  );
  return (
    <ModalSheet isOpen={isOpen} title={t('trip.cannotFinish.title')} onClose={onClose} footer={footer}>
      <Text color="$textSecondary">{t('trip.cannotFinish.message', { time })}</Text>
      <View role="radiogroup" gap="$sm">
        {PROBLEMS.map((problem) => (
          <RadioCard
            key={problem}
            label={t(`trip.cannotFinish.problems.${problem}`)}
            isSelected={problem === selectedProblem}
            onPress={() => setSelectedProblem(problem)}
            paddingVertical={10}
          >
            <SelectionIndicator isSelected={problem === selectedProblem} />
            <Text variant="bodyStrong" flex={1}>
              {t(`trip.cannotFinish.problems.${problem}`)}
            </Text>
          </RadioCard>
        ))}
      </View>
      {supportPhoneCard}
    </ModalSheet>
  );
}
