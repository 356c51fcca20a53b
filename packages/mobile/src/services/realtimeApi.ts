// Requests that resynchronize the app. They are mutations because RTK Query
// shares a query that is in flight, whose response could predate a subscription.

import {
  api,
  type BoundingBox,
  type Features,
  type GetFeaturesApiArg,
  type ReportList,
} from './api.generated';

export const { fetchAreaReports, fetchFeatures } = api.injectEndpoints({
  endpoints: build => ({
    fetchAreaReports: build.mutation<ReportList, BoundingBox>({
      query: bbox => ({ url: '/reports', params: { bbox: bbox.join(',') } }),
    }),
    fetchFeatures: build.mutation<Features, GetFeaturesApiArg>({
      query: params => ({ url: '/features', params }),
    }),
  }),
}).endpoints;
