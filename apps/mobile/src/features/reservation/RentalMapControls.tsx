import { spacing } from '@garbi/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '../../i18n/use-i18n';
import { navigateToMap } from '../../navigation/navigate';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { HelpButton } from './HelpButton';

/** The buttons that float over the map of a reservation or a trip. */
export function RentalMapControls({ helpRoute }: { helpRoute: string }): ReactNode {
  const { t } = useI18n();
  const topInset = useSafeAreaInsets().top;
  return (
    <Row
      position="absolute"
      top={topInset + spacing.sm}
      left="$lg"
      right="$lg"
      justifyContent="space-between"
      pointerEvents="box-none"
    >
      <IconButton
        variant="floating"
        icon={ChevronDown}
        label={t('common.backToMap')}
        onPress={navigateToMap}
      />
      <HelpButton variant="floating" route={helpRoute} />
    </Row>
  );
}
