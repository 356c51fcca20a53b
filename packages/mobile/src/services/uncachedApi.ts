// Reads that always send their own request. They are mutations because RTK Query
// shares an equal query in flight, whose response could predate a subscription,
// a sign-in or a new pass.

import {
  api,
  type BoundingBox,
  type ExportUserDataApiResponse,
  type Features,
  type GetFeaturesApiArg,
  type ReportList,
  type RouteOptions,
  type RouteRequest,
} from './api.generated';

const { endpoints } = api.injectEndpoints({
  endpoints: build => ({
    fetchAreaReports: build.mutation<ReportList, BoundingBox>({
      query: bbox => ({ url: '/reports', params: { bbox: bbox.join(',') } }),
    }),
    fetchFeatures: build.mutation<Features, GetFeaturesApiArg>({
      query: params => ({ url: '/features', params }),
    }),
    fetchRoutes: build.mutation<RouteOptions, RouteRequest>({
      query: body => ({ url: '/routes', method: 'POST', body }),
    }),
    fetchUserData: build.mutation<ExportUserDataApiResponse, void>({
      query: () => ({ url: '/me/export' }),
    }),
  }),
});

export const fetchAreaReports = (bbox: BoundingBox) =>
  endpoints.fetchAreaReports.initiate(bbox, { track: false });

export const fetchFeatures = (params: GetFeaturesApiArg) =>
  endpoints.fetchFeatures.initiate(params, { track: false });

export const fetchRoutes = (request: RouteRequest) =>
  endpoints.fetchRoutes.initiate(request, { track: false });

export const fetchUserData = () =>
  endpoints.fetchUserData.initiate(undefined, { track: false });
