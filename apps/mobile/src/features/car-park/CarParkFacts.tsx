import { ALWAYS_OPEN, type CarPark } from '@garbi/shared';
import Clock from 'lucide-react-native/icons/clock';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { Chip } from '../../ui/Chip';
import { InlineAlert } from '../../ui/InlineAlert';
import { Row } from '../../ui/Row';

export function CarParkFacts({ carPark }: { carPark: CarPark }): ReactNode {
  const { t } = useI18n();
  const { openingHours, chargerCount, accessNotes } = carPark;
  const openingHoursText =
    openingHours === ALWAYS_OPEN ? t('carPark.openingStatus.always_open') : openingHours.replace('-', '–');

  return (
    <>
      <Row gap="$sm" flexWrap="wrap">
        <Chip icon={Clock} label={openingHoursText} />
        <Chip icon={PlugZap} label={t('carPark.chargerCount', { count: chargerCount })} />
      </Row>
      {accessNotes ? <InlineAlert message={accessNotes} /> : null}
    </>
  );
}
