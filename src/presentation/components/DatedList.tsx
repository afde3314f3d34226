import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { getIndiaDay, type Day } from '@tipahiya/domain/periods';
import { useEffect, useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { PAGE_SIZE, type PageCursor } from '../../infrastructure/firebase/driverRecords';
import { trimPages } from '../../infrastructure/queryCache';
import { Button } from '../../shared/components/button';
import { layoutStyles } from '../../shared/components/layout';
import { AppText } from '../../shared/components/text';
import { describeDay } from '../../shared/i18n/format';
import { useText } from '../../shared/i18n/TextContext';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { SPACING } from '../../shared/theme/tokens';
import { useToday } from '../hooks/useNow';
import { LoadStatus } from './LoadStatus';

type DatedRecord = NonNullable<PageCursor>;

interface DatedListProps<Item> {
  queryName: string;
  fetchPage(cursor: PageCursor): Promise<Item[]>;
  renderItem(item: Item): ReactElement;
  header?: ReactElement;
  /** Shown only once the server has said that there is nothing. */
  empty: ReactElement;
}

function groupByDay<Item extends DatedRecord>(items: Item[]): { key: Day; data: Item[] }[] {
  const itemsByDay = new Map<Day, Item[]>();
  for (const item of items) {
    const day = getIndiaDay(item.createdAt);
    itemsByDay.set(day, [...(itemsByDay.get(day) ?? []), item]);
  }
  return [...itemsByDay].map(([key, data]) => ({ key, data }));
}

function getNextCursor(page: DatedRecord[]): PageCursor {
  if (page.length < PAGE_SIZE) return null;
  const { id, createdAt } = page[page.length - 1];
  return { id, createdAt };
}

/** Loads records in pages, newest first, and lists them under a band for each day. */
export function DatedList<Item extends DatedRecord>(props: DatedListProps<Item>): ReactElement {
  const { queryName, fetchPage, renderItem, header, empty } = props;
  const text = useText();
  const today = useToday();
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: [queryName],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as PageCursor,
    getNextPageParam: getNextCursor,
  });
  const sections = useMemo(() => groupByDay(query.data?.pages.flat() ?? []), [query.data]);
  useEffect(() => {
    return () => {
      const updatedAt = queryClient.getQueryState([queryName])?.dataUpdatedAt;
      queryClient.setQueryData<object>([queryName], data => data && trimPages(data), { updatedAt });
      void queryClient.invalidateQueries({ queryKey: [queryName], refetchType: 'none' });
    };
  }, [queryClient, queryName]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <SectionList
      sections={sections}
      keyExtractor={item => item.id}
      contentContainerStyle={layoutStyles.grow}
      tabIndex={0}
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.3}
      renderItem={({ item }) => (
        <View style={[styles.item, { borderColor: colors.border }]}>{renderItem(item)}</View>
      )}
      renderSectionHeader={({ section }) => (
        <AppText
          role="heading"
          variant="caption"
          color="secondary"
          style={[styles.band, { backgroundColor: colors.band }]}
        >
          {describeDay(section.key, today, text)}
        </AppText>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {query.data && <LoadStatus query={query} />}
        </View>
      }
      ListEmptyComponent={query.data ? empty : <LoadStatus query={query} />}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            label={text.common.loadMore}
            kind="plain"
            isBusy={query.isFetching}
            onPress={loadNextPage}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.medium, paddingHorizontal: SPACING.list, paddingBottom: SPACING.small },
  band: { paddingHorizontal: SPACING.list, paddingVertical: SPACING.small },
  item: {
    marginHorizontal: SPACING.list,
    paddingVertical: SPACING.medium,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
