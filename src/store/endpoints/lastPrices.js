import { HISTORY_TAG, serverApi } from '../serverApi';

export const { useGetLastPricesQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    getLastPrices: build.query({
      query: contactId => `/contacts/${contactId}/last-prices`,
      providesTags: [{ type: HISTORY_TAG, id: 'orders' }],
    }),
  }),
});
