import { HISTORY_TAG, serverApi } from '../serverApi';

export const { useGetOrderQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    getOrder: build.query({
      query: orderId => `/orders/${orderId}`,
      providesTags: [{ type: HISTORY_TAG, id: 'orders' }],
    }),
  }),
});
