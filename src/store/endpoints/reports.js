import { serverApi } from '../serverApi';

export const { getReport } = serverApi.injectEndpoints({
  endpoints: build => ({
    // The argument's `language` only keys the cache, since row labels are translated.
    // A report is too costly to refetch on every sync, so it has a syncCursor and no tag.
    getReport: build.query({
      async queryFn({ type, parameters }, { getState }, options, baseQuery) {
        const syncCursor = getState().cache.cursor;
        const { data, error } = await baseQuery({
          url: `/reports/${type.replace('_', '-')}`,
          params: parameters,
        });
        return error ? { error } : { data: { ...data, syncCursor } };
      },
    }),
  }),
}).endpoints;
