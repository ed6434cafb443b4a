import { getOpeningStatus, type CarPark } from '@garbi/shared';
import Clock from 'lucide-react-native/icons/clock';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { Chip } from '../../ui/Chip';
import { InlineAlert } from '../../ui/InlineAlert';
import { Row } from '../../ui/Row';

export function CarParkFacts({ carPark, now }: { carPark: CarPark; now: Date }): ReactNode {
  const { t } = useI18n();
  const { openingHours, chargerCount, accessNotes } = carPark;
  const openingStatus = getOpeningStatus(openingHours, now);
  const isAlwaysOpen = openingStatus.state === 'always_open';

  return (
    <>
      <Row gap="$sm" flexWrap="wrap">
        <Chip
          icon={Clock}
          label={isAlwaysOpen ? t('carPark.openingStatus.always_open') : openingHours.replace('-', '–')}
        />
        <Chip icon={PlugZap} label={t('carPark.chargerCount', { count: chargerCount })} />
      </Row>
      {openingStatus.state === 'closing_soon' && (
        <InlineAlert
          tone="warning"
          icon={Clock}
          title={t('carPark.closingSoon.title', { closingTime: openingStatus.closingTime })}
          message={t('carPark.closingSoon.message')}
        />
      )}
      {openingStatus.state === 'closed' && (
        <InlineAlert
          tone="warning"
          icon={Clock}
          title={t('carPark.closed.title', { openingTime: openingStatus.openingTime })}
          message={t('carPark.closed.message')}
        />
      )}
      {accessNotes ? <InlineAlert message={accessNotes} /> : null}
    </>
  );
}
