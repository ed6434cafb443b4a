import type { Prices } from '@garbi/shared';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/Button';
import { ModalSheet } from '../../ui/ModalSheet';
import { CoverComparison } from './CoverComparison';

export function CompareCoversButton({ prices }: { prices: Prices }): ReactNode {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon={ShieldCheck}
        label={t('insurance.comparison.title')}
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet isOpen={isOpen} title={t('insurance.comparison.title')} onClose={() => setIsOpen(false)}>
        <CoverComparison prices={prices} />
      </ModalSheet>
    </>
  );
}
