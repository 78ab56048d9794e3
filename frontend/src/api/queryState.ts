/** What a screen needs from a query. A `useQuery` result has this shape. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

/** Combines queries into one that has data when all of them do, and is as old as the oldest. */
export function combineQueries<Data extends Record<string, unknown>>(queries: {
  [Name in keyof Data]: QueryState<Data[Name]>;
}): QueryState<Data> {
  const entries = Object.entries<QueryState<unknown>>(queries);
  const states = entries.map(([, query]) => query);
  const unloadedStates = states.filter((query) => query.data === undefined);
  const isLoaded = unloadedStates.length === 0;
  return {
    data: isLoaded ? (Object.fromEntries(entries.map(([name, query]) => [name, query.data])) as Data) : undefined,
    error: (isLoaded ? states : unloadedStates).find((query) => query.error !== null)?.error ?? null,
    dataUpdatedAt: Math.min(...states.map((query) => query.dataUpdatedAt)),
    refetch: () => Promise.all(states.map((query) => query.refetch())),
  };
}

export function replaceQueryData<Data>(query: QueryState<unknown>, data: Data | undefined): QueryState<Data> {
  return { data, error: query.error, dataUpdatedAt: query.dataUpdatedAt, refetch: query.refetch };
}
