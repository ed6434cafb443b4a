import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useI18n } from '../i18n/use-i18n';
import { navigateBack } from '../navigation/navigate';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface ScreenHeaderProps {
  onBack?: () => void;
  /** Shown after the back button. */
  children?: ReactNode;
}

export function ScreenHeader({ onBack = navigateBack, children }: ScreenHeaderProps): ReactNode {
  const { t } = useI18n();
  return (
    <Row justifyContent="space-between" gap="$md" paddingHorizontal="$lg" paddingVertical="$sm">
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
      {children}
    </Row>
  );
}
