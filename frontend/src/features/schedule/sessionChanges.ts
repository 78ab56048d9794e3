import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { queryKeys } from '../../api/queryKeys';
import type { Session } from '../../api/types';
import { hasUnknownReference, type Directory } from './directory';
import { selectNewerSession, upsertSession } from './sessionVersions';

/** Keeps the query's age and error, because the rest of its data was not refetched. */
function patchQueryData<Data>(queryClient: QueryClient, queryKey: QueryKey, patchData: (data: Data) => Data): void {
  const query = queryClient.getQueryCache().find<Data>({ queryKey });
  if (query?.state.data !== undefined) {
    const { dataUpdatedAt, status, error, isInvalidated } = query.state;
    queryClient.setQueryData(queryKey, patchData(query.state.data), { updatedAt: dataUpdatedAt });
    query.setState({ status, error, isInvalidated });
  }
}

function cacheSession(queryClient: QueryClient, session: Session): void {
  patchQueryData<Session[]>(queryClient, queryKeys.schedule, (sessions) => upsertSession(sessions, session));
  patchQueryData<Session>(queryClient, queryKeys.session(session.id), (cached) => selectNewerSession(session, cached));
}

/** Applies a session that a live event delivered. */
export async function applySessionChange(queryClient: QueryClient, session: Session): Promise<void> {
  cacheSession(queryClient, session);

  const directory = queryClient.getQueryData<Directory>(queryKeys.directory);
  if (directory !== undefined && hasUnknownReference(session, directory)) {
    void queryClient.invalidateQueries({ queryKey: queryKeys.directory }, { cancelRefetch: false });
  }

  // A response in flight may predate the event, so the event is applied to it too. This starts no request.
  if (queryClient.isFetching({ queryKey: queryKeys.sessions }) > 0) {
    await queryClient.refetchQueries(
      { queryKey: queryKeys.sessions, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    cacheSession(queryClient, session);
  }
}
