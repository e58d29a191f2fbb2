import { selectHistoryBoundary } from '../cacheSlice';
import { HISTORY_TAG, serverApi } from '../serverApi';

const URL_BY_RESOURCE = {
  orders: '/orders',
  movements: '/movements',
  financeEntries: '/finance-entries',
};

function buildFirstPageRequest({ resource, filters }, state) {
  // `before` is exclusive, and the cache may hold only some of the records that
  // share the boundary's createdAt.
  const boundaryTime = Date.parse(selectHistoryBoundary(state, resource));
  const before = new Date(boundaryTime + 1).toJSON();
  return { url: URL_BY_RESOURCE[resource], params: { ...filters, before } };
}

// Only the query of `nextUrl` is used: behind a proxy, its origin may be wrong.
function buildNextPageRequest({ resource }, nextUrl) {
  return { url: `${URL_BY_RESOURCE[resource]}?${nextUrl.split('?')[1]}` };
}

export const { useGetOlderRecordsInfiniteQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    // The boundary is not part of the argument, so the loaded pages stay on
    // screen while a sync that moved the boundary refetches them.
    getOlderRecords: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: lastPage => lastPage.next,
      },
      queryFn: ({ queryArg, pageParam }, { getState }, options, baseQuery) =>
        baseQuery(
          pageParam
            ? buildNextPageRequest(queryArg, pageParam)
            : buildFirstPageRequest(queryArg, getState()),
        ),
      providesTags: (result, error, { resource }) => [
        { type: HISTORY_TAG, id: resource },
      ],
    }),
  }),
});
