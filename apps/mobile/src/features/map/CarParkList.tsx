import { sortByDistance, spacing, type CarPark, type Position } from '@garbi/shared';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { View } from '@tamagui/core';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import type { ListRenderItemInfo } from 'react-native';
import { useCarParks } from '../../api/car-parks';
import { useI18n } from '../../i18n/use-i18n';
import { useCurrentMinute } from '../../runtime/use-current-minute';
import { QueryFallback } from '../../ui/QueryFallback';
import { StatusMessage } from '../../ui/StatusMessage';
import { CarParkListItem } from '../car-park/CarParkListItem';
import { BARCELONA_CENTER } from './fit-camera';

const PLACEHOLDER_HEIGHTS = [56, 56, 56, 56, 56];

export interface CarParkListProps {
  riderPosition: Position | null;
  /** The height of the controls that float over the end of the list. */
  bottomInset: number;
  onSelectCarPark: (carPark: CarPark) => void;
}

export function CarParkList({ riderPosition, bottomInset, onSelectCarPark }: CarParkListProps): ReactNode {
  const { t } = useI18n();
  const now = useCurrentMinute();
  const query = useCarParks();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const carParks = useMemo(
    () => sortByDistance(query.data ?? [], riderPosition ?? BARCELONA_CENTER),
    [query.data, riderPosition],
  );

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function renderCarPark({ item, index }: ListRenderItemInfo<CarPark>): ReactElement {
    const topRadius = index === 0 ? '$card' : 0;
    const bottomRadius = index === carParks.length - 1 ? '$card' : 0;
    return (
      <View
        borderColor="$border"
        borderWidth={1}
        borderTopWidth={index === 0 ? 1 : 0}
        borderTopLeftRadius={topRadius}
        borderTopRightRadius={topRadius}
        borderBottomLeftRadius={bottomRadius}
        borderBottomRightRadius={bottomRadius}
      >
        <CarParkListItem carPark={item} origin={riderPosition} now={now} onSelect={onSelectCarPark} />
      </View>
    );
  }

  return (
    <BottomSheetFlatList<CarPark>
      testID="car-park-list"
      data={carParks}
      renderItem={renderCarPark}
      refreshing={isRefreshing && !query.isPaused}
      onRefresh={() => void refreshList()}
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: spacing.lg,
        paddingBottom: bottomInset + spacing.lg,
      }}
      ListEmptyComponent={
        query.data ? (
          <StatusMessage
            icon={SquareParking}
            title={t('map.list.emptyTitle')}
            message={t('map.list.emptyMessage')}
          />
        ) : (
          <QueryFallback query={query} placeholderHeights={PLACEHOLDER_HEIGHTS} />
        )
      }
    />
  );
}
