import { getServiceDate, spacing } from '@garbi/shared';
import { View } from '@tamagui/core';
import Route from 'lucide-react-native/icons/route';
import { useMemo, type ReactNode } from 'react';
import { RefreshControl, SectionList } from 'react-native';
import { useTripHistory, type TripHistoryQuery } from '../../api/trip-history';
import { useI18n } from '../../i18n/use-i18n';
import { navigateToMap } from '../../navigation/navigate';
import { useCurrentMinute } from '../../runtime/use-current-minute';
import { useIsOnline } from '../../runtime/use-is-online';
import { InlineAlert } from '../../ui/InlineAlert';
import { LoadingPlaceholder } from '../../ui/LoadingPlaceholder';
import { OfflineAlert } from '../../ui/OfflineAlert';
import { QueryFallback } from '../../ui/QueryFallback';
import { RequestErrorAlert } from '../../ui/RequestErrorAlert';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { StatusMessage } from '../../ui/StatusMessage';
import { useColors } from '../../ui/theme/use-colors';
import { useTabBarInset } from '../../ui/use-bottom-inset';
import { usePullToRefresh } from '../../ui/use-pull-to-refresh';
import { groupTripsByMonth } from './group-trips-by-month';
import { MonthHeader } from './MonthHeader';
import { TripRow } from './TripRow';

interface HistoryProps {
  history: TripHistoryQuery;
}

function ListHeader({ history }: HistoryProps): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  return (
    <View gap="$lg" paddingTop="$sm">
      <ScreenTitle title={t('common.tabs.history')} />
      {history.data && !isOnline && <OfflineAlert message={t('history.offline')} />}
      {history.isRefetchError && isOnline && <RequestErrorAlert error={history.error} />}
    </View>
  );
}

function EmptyList({ history }: HistoryProps): ReactNode {
  const { t } = useI18n();
  if (!history.data) {
    return (
      <View flexGrow={1} paddingTop="$lg">
        <QueryFallback query={history} placeholderHeights={[18, 78, 78, 78, 78]} />
      </View>
    );
  }
  return (
    <StatusMessage
      icon={Route}
      title={t('history.empty.title')}
      message={t('history.empty.message')}
      action={{ label: t('history.empty.action'), onPress: navigateToMap }}
    />
  );
}

function ListFooter({ history }: HistoryProps): ReactNode {
  const { t } = useI18n();
  const retryAction = { label: t('common.retry'), onPress: () => void history.fetchNextPage() };
  return (
    <View paddingTop="$md">
      {history.isFetchingNextPage && <LoadingPlaceholder blockHeights={[78]} />}
      {history.isFetchNextPageError && !history.isFetching && (
        <InlineAlert tone="warning" message={t('history.loadMoreFailed')} action={retryAction} />
      )}
    </View>
  );
}

export function HistoryScreen(): ReactNode {
  const history = useTripHistory();
  const { primary } = useColors();
  const tabBarInset = useTabBarInset();
  const currentDate = getServiceDate(useCurrentMinute());
  const refreshProps = usePullToRefresh(history);
  const sections = useMemo(() => groupTripsByMonth(history.data?.pages ?? []), [history.data]);

  function loadNextPage(): void {
    if (history.hasNextPage && !history.isFetchingNextPage && !history.isFetchNextPageError) {
      void history.fetchNextPage();
    }
  }

  return (
    <Screen isScrollable={false}>
      <SectionList
        sections={sections}
        renderSectionHeader={({ section }) => <MonthHeader section={section} />}
        renderItem={({ item, index, section }) => (
          <TripRow
            trip={item}
            currentDate={currentDate}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          />
        )}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={<ListHeader history={history} />}
        ListEmptyComponent={<EmptyList history={history} />}
        ListFooterComponent={<ListFooter history={history} />}
        onEndReached={loadNextPage}
        onEndReachedThreshold={0.5}
        refreshControl={<RefreshControl {...refreshProps} tintColor={primary} colors={[primary]} />}
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: spacing.lg,
          paddingBottom: tabBarInset + spacing.md,
        }}
      />
    </Screen>
  );
}
