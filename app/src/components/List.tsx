import { useState, type ReactElement } from 'react';
import { FlatList, RefreshControl, type FlatListProps } from 'react-native';
import { useTheme } from '@/constants/styles';
import { space } from '@/constants/theme';
import { queryClient } from '@/services/query-client';
import { Loading, Unloaded, type QueryState } from './States';

type Props<Item> = Partial<Omit<FlatListProps<Item>, 'data' | 'renderItem'>> & {
  /** A plain or paged query whose data is the items themselves. */
  query: QueryState & {
    data?: readonly Item[];
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    fetchNextPage?: () => unknown;
  };
  row: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
};

const ROOM_FOR_FLOATING_BUTTON = 96;

/** A virtualised list with paging, pull to refresh, and its three other states. */
export function List<Item extends { id: string }>({
  query,
  row,
  empty,
  header,
  ...rest
}: Props<Item>) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await queryClient.invalidateQueries();
    setRefreshing(false);
  }

  return (
    <FlatList
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => row(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={query.data ? empty : <Unloaded query={query} />}
      ListFooterComponent={query.isFetchingNextPage ? <Loading /> : null}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
      }}
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={refresh}
          tintColor={colors.accent}
        />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap: space.sm,
        padding: space.lg,
        paddingBottom: ROOM_FOR_FLOATING_BUTTON,
      }}
      {...rest}
    />
  );
}
