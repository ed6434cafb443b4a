import { sizes, spacing } from '@garbi/shared';
import { View } from '@tamagui/core';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCarParks } from '../../api/car-parks';
import { useI18n } from '../../i18n/use-i18n';
import { IconButton } from '../../ui/IconButton';
import { InlineAlert, type InlineAlertProps } from '../../ui/InlineAlert';
import { Row } from '../../ui/Row';
import { StatusBadge } from '../../ui/StatusBadge';
import { SearchButton } from './SearchButton';
import type { ListModeState } from './use-list-mode';

interface MapTopControlsProps extends ListModeState {
  notice: InlineAlertProps | null;
}

export function MapTopControls({ listMode, setListMode, notice }: MapTopControlsProps): ReactNode {
  const { t } = useI18n();
  const { isLoading } = useCarParks();
  const top = useSafeAreaInsets().top + spacing.sm;
  const isListOpen = listMode !== 'hidden';

  return (
    <View position="absolute" top={top} left="$lg" right="$lg" gap="$sm">
      <Row gap="$sm">
        <SearchButton />
        {setListMode && (
          <IconButton
            variant="floating"
            size={sizes.button}
            icon={isListOpen ? MapIcon : List}
            label={t(isListOpen ? 'map.showMap' : 'map.showList')}
            onPress={() => setListMode(isListOpen ? 'hidden' : 'full')}
          />
        )}
      </Row>
      {notice && <InlineAlert tone="warning" {...notice} />}
      {isLoading && !isListOpen && (
        <Row justifyContent="center">
          <StatusBadge tone="primary" label={t('map.loading')} hasDot />
        </Row>
      )}
    </View>
  );
}
