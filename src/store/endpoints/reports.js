import { serverApi, SYNCED_DATA_TAG } from '../serverApi';

export const { getReport } = serverApi.injectEndpoints({
  endpoints: build => ({
    // The argument's `language` only keys the cache, since row labels are translated.
    getReport: build.query({
      query: ({ type, parameters }) => ({
        url: `/reports/${type.replace('_', '-')}`,
        params: parameters,
      }),
      providesTags: [SYNCED_DATA_TAG],
    }),
  }),
}).endpoints;
