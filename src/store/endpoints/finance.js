import { HISTORY_TAG, serverApi, SYNCED_DATA_TAG } from '../serverApi';

export const { getEntryTotals, getStatement } = serverApi.injectEndpoints({
  endpoints: build => ({
    getEntryTotals: build.query({
      query: params => ({ url: '/finance-entries/totals', params }),
      providesTags: [{ type: HISTORY_TAG, id: 'financeEntries' }],
    }),
    getStatement: build.query({
      query: ({ contactId, ...params }) => ({
        url: `/contacts/${contactId}/statement`,
        params,
      }),
      providesTags: [SYNCED_DATA_TAG],
    }),
  }),
}).endpoints;
