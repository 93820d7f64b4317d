/** Options of `useInfiniteQuery` for an operation that takes `cursor` and returns `nextCursor`. */
export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Page extends { nextCursor: string | null }>(page: Page): string | null =>
    page.nextCursor,
};
