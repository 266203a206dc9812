import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { SearchResultRow } from '../../components/search/SearchResultRow';
import {
  Button,
  CardListSkeleton,
  ChipRow,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SectionHeading,
  Stack,
  TextField,
} from '../../components/ui';
import { OVERVIEW_RESULT_COUNT, useSearch, type SearchType } from '../../hooks/search/useSearch';
import { useIsConnected } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';

type Filter = SearchType | 'all';

interface ResultRow {
  id: string;
  result: Schemas['SearchResult'];
  isFirstOfGroup: boolean;
  hasMoreAfter: boolean;
}

const TYPES: SearchType[] = ['person', 'event', 'trip', 'post', 'comment', 'answer', 'journal', 'message'];
const FILTERS: Filter[] = ['all', ...TYPES];

function createResultRows(results: Schemas['SearchResult'][], filter: Filter): ResultRow[] {
  const rowLimit = filter === 'all' ? OVERVIEW_RESULT_COUNT : Infinity;
  return (filter === 'all' ? TYPES : [filter]).flatMap((type) => {
    const group = results.filter((result) => result.type === type);
    return group.slice(0, rowLimit).map((result, index) => ({
      id: result.id,
      result,
      isFirstOfGroup: index === 0,
      hasMoreAfter: index === rowLimit - 1 && group.length > rowLimit,
    }));
  });
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const isConnected = useIsConnected();
  const query = useSearch(text, filter === 'all' ? undefined : filter);

  function renderRow({ result, isFirstOfGroup, hasMoreAfter }: ResultRow): ReactNode {
    const group = t(`search.filters.${result.type}`);
    return (
      <Stack>
        {isFirstOfGroup && <SectionHeading title={group} />}
        <SearchResultRow result={result} />
        {hasMoreAfter && (
          <Button
            label={t('search.showAll', { group })}
            variant="text"
            size="small"
            onPress={() => setFilter(result.type)}
          />
        )}
      </Stack>
    );
  }

  return (
    <Screen title={t('common.search')} layout="fixed">
      <Stack style={{ padding: spacing.page, paddingBottom: spacing.xs }}>
        <TextField
          label={t('search.fieldLabel')}
          placeholder={t('search.fieldLabel')}
          icon="search"
          isLabelHidden
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          limit={LIMITS.searchQueryLength}
          value={text}
          onChangeText={setText}
          accessory={
            text !== '' && (
              <IconButton icon="x" label={t('search.clear')} color="textMuted" onPress={() => setText('')} />
            )
          }
        />
        <ChipRow
          options={FILTERS.map((value) => ({ value, label: t(`search.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </Stack>
      {text.trim() === '' || !isConnected ? (
        <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={{ padding: spacing.page }}>
          {isConnected ? (
            <EmptyState
              icon="search"
              backIcon="image"
              title={t('search.startTitle')}
              message={t('search.startMessage')}
            />
          ) : (
            <EmptyState
              icon="wifi-off"
              backIcon="search"
              title={t('search.offlineTitle')}
              message={t('search.offlineMessage')}
            />
          )}
        </ScrollView>
      ) : (
        <PagedList
          query={query}
          items={query.data && createResultRows(query.data, filter)}
          keyboardDismissMode="on-drag"
          skeleton={<CardListSkeleton />}
          renderItem={({ item }) => <>{renderRow(item)}</>}
          empty={
            <EmptyState
              icon="search"
              backIcon="wind"
              title={t('search.emptyTitle')}
              message={t('search.emptyMessage')}
              action={filter === 'all' ? undefined : { label: t('search.searchAll'), onPress: () => setFilter('all') }}
            />
          }
        />
      )}
    </Screen>
  );
}
