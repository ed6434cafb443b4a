import type { Trip } from '@garbi/shared';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/Button';
import { GroupedList } from '../../ui/GroupedList';
import { ListItem } from '../../ui/ListItem';
import { ModalSheet } from '../../ui/ModalSheet';
import { canDisputeTrip } from './billed-trip';

export function ReportProblemButton({ trip }: { trip: Trip }): ReactNode {
  const { t } = useI18n();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  function openForm(route: string): void {
    closeSheet();
    router.navigate(route);
  }

  return (
    <>
      <Button variant="text" label={t('history.problem.action')} onPress={() => setIsSheetOpen(true)} />
      <ModalSheet
        isOpen={isSheetOpen}
        title={t('history.problem.title')}
        onClose={closeSheet}
        footer={<Button variant="text" label={t('common.close')} onPress={closeSheet} />}
      >
        <GroupedList>
          <ListItem
            icon={MessageCircle}
            title={t('history.problem.question')}
            subtitle={t('history.problem.questionHint')}
            onPress={() => openForm(`/support/new?tripId=${trip.id}`)}
          />
          {canDisputeTrip(trip) && (
            <ListItem
              icon={Scale}
              title={t('history.problem.dispute')}
              subtitle={t('history.problem.disputeHint')}
              onPress={() => openForm(`/trips/${trip.id}/dispute`)}
            />
          )}
        </GroupedList>
      </ModalSheet>
    </>
  );
}
