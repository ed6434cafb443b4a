import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useI18n } from '../../../i18n/use-i18n';
import { Chip } from '../../../ui/Chip';

export function GuideChip(): ReactNode {
  const { t } = useI18n();
  return (
    <Chip icon={BookOpen} label={t('trip.active.guide')} onPress={() => router.navigate('/trip/guide')} />
  );
}
