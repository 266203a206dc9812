import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** What the cache holds for a paged query. */
export type CachedPages<Item> = InfiniteData<Page<Item>>;

type Identified = { id: string };

function isPaged(query: Query): boolean {
  return query.queryKey[2] === 'pages';
}

/** A page repeats items when the one at its cursor was deleted, so each id is kept once. */
export function joinPages<Item>({ pages }: CachedPages<Item>): Page<Item> {
  const items = pages.flatMap((page) => page.items);
  const uniqueItems = new Map(items.map((item) => [(item as Identified).id ?? item, item]));
  return { items: [...uniqueItems.values()], nextCursor: pages.at(-1)?.nextCursor ?? null };
}

/** Puts each item on the page that had it, and a new item on the page of the one before it, so the cursors stay valid. */
function splitPages(previous: CachedPages<Identified>, items: Identified[]): CachedPages<Identified> {
  const pageIndexes = new Map(
    previous.pages.flatMap((page, index) => page.items.map(({ id }) => [id, index] as const)),
  );
  const pages = previous.pages.map((page) => ({ ...page, items: [] as Identified[] }));
  let pageIndex = 0;
  for (const item of items) {
    pageIndex = Math.max(pageIndex, pageIndexes.get(item.id) ?? 0);
    pages[pageIndex]?.items.push(item);
  }
  return { ...previous, pages };
}

/** The query's cached response. For a paged query, it is one page with all loaded items. */
export function readResponse<Response>(query: Query): Response | undefined {
  const { data } = query.state;
  return (data && isPaged(query) ? joinPages(data as CachedPages<unknown>) : data) as Response | undefined;
}

/** The inverse of `readResponse`. It leaves the query as stale as it was. */
export function writeResponse(queryClient: QueryClient, query: Query, response: unknown): void {
  const { data, dataUpdatedAt, isInvalidated } = query.state;
  const pages = (data ?? { pages: [response], pageParams: [null] }) as CachedPages<Identified>;
  const nextData = isPaged(query) ? splitPages(pages, (response as Page<Identified>).items) : response;
  queryClient.setQueryData(query.queryKey, nextData, { updatedAt: dataUpdatedAt });
  if (isInvalidated) query.invalidate();
}
