import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'health',
  'traffic',
  'region',
  'search',
  'routes',
  'roads',
  'trips',
  'passes',
  'auth',
  'me',
  'places',
  'features',
  'reports',
  'moderation',
  'pois',
  'voicePacks',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      checkReadiness: build.query<
        CheckReadinessApiResponse,
        CheckReadinessApiArg
      >({
        query: () => ({ url: `/ready` }),
        providesTags: ['health'],
      }),
      uploadProbes: build.mutation<UploadProbesApiResponse, UploadProbesApiArg>(
        {
          query: queryArg => ({
            url: `/traffic/probes`,
            method: 'POST',
            body: queryArg.probeBatch,
          }),
          invalidatesTags: [],
        }
      ),
      getRegion: build.query<GetRegionApiResponse, GetRegionApiArg>({
        query: () => ({ url: `/region` }),
        providesTags: ['region'],
      }),
      searchPlaces: build.query<SearchPlacesApiResponse, SearchPlacesApiArg>({
        query: queryArg => ({
          url: `/search`,
          params: {
            q: queryArg.q,
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ['search'],
      }),
      findNearestAddress: build.query<
        FindNearestAddressApiResponse,
        FindNearestAddressApiArg
      >({
        query: queryArg => ({
          url: `/search/reverse`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ['search'],
      }),
      findRoutes: build.query<FindRoutesApiResponse, FindRoutesApiArg>({
        query: queryArg => ({
          url: `/routes`,
          method: 'POST',
          body: queryArg.routeRequest,
        }),
        providesTags: ['routes'],
      }),
      forecastRoute: build.query<ForecastRouteApiResponse, ForecastRouteApiArg>(
        {
          query: queryArg => ({
            url: `/routes/forecast`,
            method: 'POST',
            body: queryArg.routeRequest,
          }),
          providesTags: ['routes'],
        }
      ),
      refreshRoute: build.mutation<RefreshRouteApiResponse, RefreshRouteApiArg>(
        {
          query: queryArg => ({
            url: `/routes/${queryArg.routeId}/refresh`,
            method: 'POST',
            body: queryArg.routeRefreshRequest,
          }),
          invalidatesTags: [],
        }
      ),
      getCurrentRoad: build.query<
        GetCurrentRoadApiResponse,
        GetCurrentRoadApiArg
      >({
        query: queryArg => ({
          url: `/roads/current`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            headingDeg: queryArg.headingDeg,
          },
        }),
        providesTags: ['roads'],
      }),
      listTrips: build.query<ListTripsApiResponse, ListTripsApiArg>({
        query: () => ({ url: `/trips` }),
        providesTags: ['trips'],
      }),
      createTrip: build.mutation<CreateTripApiResponse, CreateTripApiArg>({
        query: queryArg => ({
          url: `/trips`,
          method: 'POST',
          body: queryArg.tripCreate,
        }),
        invalidatesTags: ['trips'],
      }),
      deleteTripHistory: build.mutation<
        DeleteTripHistoryApiResponse,
        DeleteTripHistoryApiArg
      >({
        query: () => ({ url: `/trips`, method: 'DELETE' }),
        invalidatesTags: ['trips'],
      }),
      updateTrip: build.mutation<UpdateTripApiResponse, UpdateTripApiArg>({
        query: queryArg => ({
          url: `/trips/${queryArg.tripId}`,
          method: 'PATCH',
          body: queryArg.tripUpdate,
        }),
        invalidatesTags: ['trips'],
      }),
      listPassTypes: build.query<ListPassTypesApiResponse, ListPassTypesApiArg>(
        {
          query: queryArg => ({
            url: `/pass-types`,
            params: {
              language: queryArg.language,
            },
          }),
          providesTags: ['passes'],
        }
      ),
      listPasses: build.query<ListPassesApiResponse, ListPassesApiArg>({
        query: () => ({ url: `/passes` }),
        providesTags: ['passes'],
      }),
      createPass: build.mutation<CreatePassApiResponse, CreatePassApiArg>({
        query: queryArg => ({
          url: `/passes`,
          method: 'POST',
          body: queryArg.passInput,
        }),
        invalidatesTags: ['passes'],
      }),
      updatePass: build.mutation<UpdatePassApiResponse, UpdatePassApiArg>({
        query: queryArg => ({
          url: `/passes/${queryArg.passId}`,
          method: 'PUT',
          body: queryArg.passInput,
        }),
        invalidatesTags: ['passes'],
      }),
      deletePass: build.mutation<DeletePassApiResponse, DeletePassApiArg>({
        query: queryArg => ({
          url: `/passes/${queryArg.passId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['passes'],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: queryArg => ({
          url: `/auth/codes`,
          method: 'POST',
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      createSession: build.mutation<
        CreateSessionApiResponse,
        CreateSessionApiArg
      >({
        query: queryArg => ({
          url: `/auth/sessions`,
          method: 'POST',
          body: queryArg.sessionCreate,
        }),
        invalidatesTags: ['auth'],
      }),
      deleteSession: build.mutation<
        DeleteSessionApiResponse,
        DeleteSessionApiArg
      >({
        query: () => ({ url: `/auth/sessions/current`, method: 'DELETE' }),
        invalidatesTags: ['auth'],
      }),
      getUser: build.query<GetUserApiResponse, GetUserApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['me'],
      }),
      deleteUser: build.mutation<DeleteUserApiResponse, DeleteUserApiArg>({
        query: () => ({ url: `/me`, method: 'DELETE' }),
        invalidatesTags: ['me'],
      }),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: queryArg => ({
          url: `/me`,
          method: 'PATCH',
          body: queryArg.userUpdate,
        }),
        invalidatesTags: ['me'],
      }),
      exportUserData: build.query<
        ExportUserDataApiResponse,
        ExportUserDataApiArg
      >({
        query: () => ({ url: `/me/export` }),
        providesTags: ['me'],
      }),
      listSavedPlaces: build.query<
        ListSavedPlacesApiResponse,
        ListSavedPlacesApiArg
      >({
        query: () => ({ url: `/places` }),
        providesTags: ['places'],
      }),
      createSavedPlace: build.mutation<
        CreateSavedPlaceApiResponse,
        CreateSavedPlaceApiArg
      >({
        query: queryArg => ({
          url: `/places`,
          method: 'POST',
          body: queryArg.savedPlaceCreate,
        }),
        invalidatesTags: ['places'],
      }),
      renameSavedPlace: build.mutation<
        RenameSavedPlaceApiResponse,
        RenameSavedPlaceApiArg
      >({
        query: queryArg => ({
          url: `/places/${queryArg.placeId}`,
          method: 'PATCH',
          body: queryArg.savedPlaceRename,
        }),
        invalidatesTags: ['places'],
      }),
      deleteSavedPlace: build.mutation<
        DeleteSavedPlaceApiResponse,
        DeleteSavedPlaceApiArg
      >({
        query: queryArg => ({
          url: `/places/${queryArg.placeId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['places'],
      }),
      getFeatures: build.query<GetFeaturesApiResponse, GetFeaturesApiArg>({
        query: queryArg => ({
          url: `/features`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            country: queryArg.country,
          },
        }),
        providesTags: ['features'],
      }),
      listCountries: build.query<ListCountriesApiResponse, ListCountriesApiArg>(
        {
          query: queryArg => ({
            url: `/countries`,
            params: {
              language: queryArg.language,
            },
          }),
          providesTags: ['features'],
        }
      ),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: queryArg => ({
            url: `/reports`,
            method: 'POST',
            body: queryArg.reportCreate,
          }),
          invalidatesTags: ['reports'],
        }
      ),
      listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
        query: queryArg => ({
          url: `/reports`,
          params: {
            bbox: queryArg.bbox,
          },
        }),
        providesTags: ['reports'],
      }),
      getReport: build.query<GetReportApiResponse, GetReportApiArg>({
        query: queryArg => ({ url: `/reports/${queryArg.reportId}` }),
        providesTags: ['reports'],
      }),
      createVote: build.mutation<CreateVoteApiResponse, CreateVoteApiArg>({
        query: queryArg => ({
          url: `/reports/${queryArg.reportId}/votes`,
          method: 'POST',
          body: queryArg.voteCreate,
        }),
        invalidatesTags: ['reports'],
      }),
      flagReport: build.mutation<FlagReportApiResponse, FlagReportApiArg>({
        query: queryArg => ({
          url: `/reports/${queryArg.reportId}/flags`,
          method: 'POST',
        }),
        invalidatesTags: ['reports'],
      }),
      listFlaggedReports: build.query<
        ListFlaggedReportsApiResponse,
        ListFlaggedReportsApiArg
      >({
        query: () => ({ url: `/moderation/reports` }),
        providesTags: ['moderation'],
      }),
      moderateReport: build.mutation<
        ModerateReportApiResponse,
        ModerateReportApiArg
      >({
        query: queryArg => ({
          url: `/moderation/reports/${queryArg.reportId}/decision`,
          method: 'POST',
          body: queryArg.moderationDecision,
        }),
        invalidatesTags: ['moderation'],
      }),
      getTraffic: build.query<GetTrafficApiResponse, GetTrafficApiArg>({
        query: queryArg => ({
          url: `/traffic`,
          params: {
            bbox: queryArg.bbox,
          },
        }),
        providesTags: ['traffic'],
      }),
      listRoutePois: build.query<ListRoutePoisApiResponse, ListRoutePoisApiArg>(
        {
          query: queryArg => ({
            url: `/poi`,
            params: {
              route: queryArg.route,
              kind: queryArg.kind,
              offsetM: queryArg.offsetM,
            },
          }),
          providesTags: ['pois'],
        }
      ),
      listNearbyParking: build.query<
        ListNearbyParkingApiResponse,
        ListNearbyParkingApiArg
      >({
        query: queryArg => ({
          url: `/poi/parking`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            outsideZones: queryArg.outsideZones,
            walkToLat: queryArg.walkToLat,
            walkToLng: queryArg.walkToLng,
          },
        }),
        providesTags: ['pois'],
      }),
      updateFuelPrices: build.mutation<
        UpdateFuelPricesApiResponse,
        UpdateFuelPricesApiArg
      >({
        query: queryArg => ({
          url: `/poi/${queryArg.poiId}/fuel-prices`,
          method: 'PUT',
          body: queryArg.fuelPriceUpdate,
        }),
        invalidatesTags: ['pois'],
      }),
      importPrices: build.mutation<ImportPricesApiResponse, ImportPricesApiArg>(
        {
          query: queryArg => ({
            url: `/price-imports/${queryArg.kind}`,
            method: 'POST',
            body: queryArg.bodyImportPrices,
          }),
          invalidatesTags: ['pois'],
        }
      ),
      listVoicePacks: build.query<
        ListVoicePacksApiResponse,
        ListVoicePacksApiArg
      >({
        query: () => ({ url: `/voice-packs` }),
        providesTags: ['voicePacks'],
      }),
      createVoicePack: build.mutation<
        CreateVoicePackApiResponse,
        CreateVoicePackApiArg
      >({
        query: queryArg => ({
          url: `/voice-packs`,
          method: 'POST',
          body: queryArg.bodyCreateVoicePack,
        }),
        invalidatesTags: ['voicePacks'],
      }),
      downloadVoiceClip: build.query<
        DownloadVoiceClipApiResponse,
        DownloadVoiceClipApiArg
      >({
        query: queryArg => ({
          url: `/voice-packs/${queryArg.packId}/clips/${queryArg.fileName}`,
        }),
        providesTags: ['voicePacks'],
      }),
      deleteVoicePack: build.mutation<
        DeleteVoicePackApiResponse,
        DeleteVoicePackApiArg
      >({
        query: queryArg => ({
          url: `/voice-packs/${queryArg.packId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['voicePacks'],
      }),
      openRealtime: build.query<OpenRealtimeApiResponse, OpenRealtimeApiArg>({
        query: () => ({ url: `/realtime` }),
        providesTags: [],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type CheckHealthApiResponse = unknown;
export type CheckHealthApiArg = void;
export type CheckReadinessApiResponse = unknown;
export type CheckReadinessApiArg = void;
export type UploadProbesApiResponse = /** status 202 Successful Response */ any;
export type UploadProbesApiArg = {
  probeBatch: ProbeBatch;
};
export type GetRegionApiResponse =
  /** status 200 Successful Response */ RegionInfo;
export type GetRegionApiArg = void;
export type SearchPlacesApiResponse =
  /** status 200 Successful Response */ SearchResults;
export type SearchPlacesApiArg = {
  q: string;
  lat?: number | null;
  lng?: number | null;
};
export type FindNearestAddressApiResponse =
  /** status 200 Successful Response */ SearchResult;
export type FindNearestAddressApiArg = {
  lat: number;
  lng: number;
};
export type FindRoutesApiResponse =
  /** status 200 Successful Response */ RouteOptions;
export type FindRoutesApiArg = {
  routeRequest: RouteRequest;
};
export type ForecastRouteApiResponse =
  /** status 200 Successful Response */ RouteForecast;
export type ForecastRouteApiArg = {
  routeRequest: RouteRequest;
};
export type RefreshRouteApiResponse =
  /** status 200 Successful Response */ RouteRefresh;
export type RefreshRouteApiArg = {
  routeId: string;
  routeRefreshRequest: RouteRefreshRequest;
};
export type GetCurrentRoadApiResponse =
  /** status 200 Successful Response */ CurrentRoad;
export type GetCurrentRoadApiArg = {
  lat: number;
  lng: number;
  headingDeg?: number | null;
};
export type ListTripsApiResponse =
  /** status 200 Successful Response */ TripList;
export type ListTripsApiArg = void;
export type CreateTripApiResponse = /** status 201 Successful Response */ Trip;
export type CreateTripApiArg = {
  tripCreate: TripCreate;
};
export type DeleteTripHistoryApiResponse = unknown;
export type DeleteTripHistoryApiArg = void;
export type UpdateTripApiResponse = /** status 200 Successful Response */ Trip;
export type UpdateTripApiArg = {
  tripId: string;
  tripUpdate: TripUpdate;
};
export type ListPassTypesApiResponse =
  /** status 200 Successful Response */ PassCatalog;
export type ListPassTypesApiArg = {
  language?: string;
};
export type ListPassesApiResponse =
  /** status 200 Successful Response */ PassList;
export type ListPassesApiArg = void;
export type CreatePassApiResponse = /** status 201 Successful Response */ Pass;
export type CreatePassApiArg = {
  passInput: PassInput;
};
export type UpdatePassApiResponse = /** status 200 Successful Response */ Pass;
export type UpdatePassApiArg = {
  passId: string;
  passInput: PassInput;
};
export type DeletePassApiResponse = unknown;
export type DeletePassApiArg = {
  passId: string;
};
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type CreateSessionApiResponse =
  /** status 200 Successful Response */ SessionCreated;
export type CreateSessionApiArg = {
  sessionCreate: SessionCreate;
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type GetUserApiResponse = /** status 200 Successful Response */ User;
export type GetUserApiArg = void;
export type DeleteUserApiResponse =
  /** status 200 Successful Response */ DeletionRequest;
export type DeleteUserApiArg = void;
export type UpdateUserApiResponse = /** status 200 Successful Response */ User;
export type UpdateUserApiArg = {
  userUpdate: UserUpdate;
};
export type ExportUserDataApiResponse =
  /** status 200 Successful Response */ DataExport;
export type ExportUserDataApiArg = void;
export type ListSavedPlacesApiResponse =
  /** status 200 Successful Response */ SavedPlaceList;
export type ListSavedPlacesApiArg = void;
export type CreateSavedPlaceApiResponse =
  /** status 201 Successful Response */ SavedPlace;
export type CreateSavedPlaceApiArg = {
  savedPlaceCreate: SavedPlaceCreate;
};
export type RenameSavedPlaceApiResponse =
  /** status 200 Successful Response */ SavedPlace;
export type RenameSavedPlaceApiArg = {
  placeId: string;
  savedPlaceRename: SavedPlaceRename;
};
export type DeleteSavedPlaceApiResponse = unknown;
export type DeleteSavedPlaceApiArg = {
  placeId: string;
};
export type GetFeaturesApiResponse =
  /** status 200 Successful Response */ Features;
export type GetFeaturesApiArg = {
  lat: number;
  lng: number;
  country?: string | null;
};
export type ListCountriesApiResponse =
  /** status 200 Successful Response */ CountryList;
export type ListCountriesApiArg = {
  language?: string;
};
export type CreateReportApiResponse =
  /** status 201 Successful Response */ ReportDetail;
export type CreateReportApiArg = {
  reportCreate: ReportCreate;
};
export type ListReportsApiResponse =
  /** status 200 Successful Response */ ReportList;
export type ListReportsApiArg = {
  /** west,south,east,north */
  bbox: string;
};
export type GetReportApiResponse =
  /** status 200 Successful Response */ ReportDetail;
export type GetReportApiArg = {
  reportId: string;
};
export type CreateVoteApiResponse =
  /** status 200 Successful Response */ ReportDetail;
export type CreateVoteApiArg = {
  reportId: string;
  voteCreate: VoteCreate;
};
export type FlagReportApiResponse =
  /** status 200 Successful Response */ ReportDetail;
export type FlagReportApiArg = {
  reportId: string;
};
export type ListFlaggedReportsApiResponse =
  /** status 200 Successful Response */ ModerationQueue;
export type ListFlaggedReportsApiArg = void;
export type ModerateReportApiResponse =
  /** status 200 Successful Response */ Report;
export type ModerateReportApiArg = {
  reportId: string;
  moderationDecision: ModerationDecision;
};
export type GetTrafficApiResponse =
  /** status 200 Successful Response */ TrafficLayer;
export type GetTrafficApiArg = {
  /** west,south,east,north */
  bbox: string;
};
export type ListRoutePoisApiResponse =
  /** status 200 Successful Response */ RoutePoiList;
export type ListRoutePoisApiArg = {
  route: string;
  kind: 'fuel' | 'ev' | 'parking';
  offsetM?: number;
};
export type ListNearbyParkingApiResponse =
  /** status 200 Successful Response */ NearbyParkingList;
export type ListNearbyParkingApiArg = {
  lat: number;
  lng: number;
  outsideZones?: boolean;
  walkToLat?: number | null;
  walkToLng?: number | null;
};
export type UpdateFuelPricesApiResponse =
  /** status 200 Successful Response */ Poi;
export type UpdateFuelPricesApiArg = {
  poiId: string;
  fuelPriceUpdate: FuelPriceUpdate;
};
export type ImportPricesApiResponse =
  /** status 200 Successful Response */ PriceImportSummary;
export type ImportPricesApiArg = {
  kind: 'fuel' | 'parking' | 'tolls';
  bodyImportPrices: BodyImportPrices;
};
export type ListVoicePacksApiResponse =
  /** status 200 Successful Response */ VoicePackList;
export type ListVoicePacksApiArg = void;
export type CreateVoicePackApiResponse =
  /** status 201 Successful Response */ VoicePack;
export type CreateVoicePackApiArg = {
  bodyCreateVoicePack: BodyCreateVoicePack;
};
export type DownloadVoiceClipApiResponse =
  /** status 200 Successful Response */ Blob;
export type DownloadVoiceClipApiArg = {
  packId: string;
  fileName: string;
};
export type DeleteVoicePackApiResponse = unknown;
export type DeleteVoicePackApiArg = {
  packId: string;
};
export type OpenRealtimeApiResponse = unknown;
export type OpenRealtimeApiArg = void;
export type ErrorCode =
  | 'invalid_request'
  | 'not_found'
  | 'rate_limited'
  | 'payload_too_large'
  | 'area_too_large'
  | 'limit_reached'
  | 'service_unavailable'
  | 'internal_error'
  | 'sign_in_required'
  | 'session_expired'
  | 'moderator_required'
  | 'code_invalid'
  | 'mail_unavailable'
  | 'region_unavailable'
  | 'not_covered'
  | 'no_route'
  | 'route_expired'
  | 'planned_time_in_past'
  | 'planned_time_too_far'
  | 'trip_status_invalid'
  | 'pass_type_unknown'
  | 'feature_disabled'
  | 'report_too_soon'
  | 'report_duplicate'
  | 'report_too_old'
  | 'report_ended'
  | 'own_report'
  | 'already_voted'
  | 'already_flagged'
  | 'sharing_disabled'
  | 'too_far_from_station'
  | 'price_implausible'
  | 'file_invalid';
export type ProblemCode =
  | 'file_unreadable'
  | 'file_empty'
  | 'file_pair_required'
  | 'header_missing'
  | 'column_duplicate'
  | 'value_count_invalid'
  | 'value_empty'
  | 'choice_invalid'
  | 'degrees_invalid'
  | 'station_id_invalid'
  | 'facility_invalid'
  | 'currency_unknown'
  | 'currency_not_local'
  | 'amount_invalid'
  | 'amount_ambiguous'
  | 'amount_too_large'
  | 'amount_zero'
  | 'price_out_of_range'
  | 'time_invalid'
  | 'time_ambiguous'
  | 'time_out_of_range';
export type ErrorDetail = {
  /** The field path, or the file and line number of an import. */
  location: string;
  message: string;
  /** Set for a problem in a CSV file. The app shows its translation instead of `message`. */
  code?: ProblemCode | null;
  /** The values that the text of `code` names, such as `column` and `value`. */
  values?: {
    [key: string]: string;
  };
};
export type ErrorBody = {
  code: ErrorCode;
  /** Technical description. The app shows its own translation of `code` instead. */
  message: string;
  details: ErrorDetail[];
};
export type ProbeFix = {
  lat: number;
  lng: number;
  recordedAt: string;
};
export type ProbeBatch = {
  fixes: ProbeFix[];
};
export type DrivingSide = 'left' | 'right';
export type BoundingBox = [number, number, number, number];
export type LatLng = {
  lat: number;
  lng: number;
};
export type RegionInfo = {
  name: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  timeZone: string;
  currency: string;
  drivingSide: DrivingSide;
  bbox: BoundingBox;
  center: LatLng;
};
export type PlaceCategory =
  | 'address'
  | 'street'
  | 'locality'
  | 'coordinates'
  | 'airport'
  | 'transit'
  | 'fuel'
  | 'ev'
  | 'parking'
  | 'food'
  | 'cafe'
  | 'shopping'
  | 'lodging'
  | 'health'
  | 'education'
  | 'culture'
  | 'park'
  | 'other';
export type SearchResult = {
  name: string;
  address: string;
  lat: number;
  lng: number;
  category: PlaceCategory;
};
export type SearchResults = {
  results: SearchResult[];
};
export type TrafficLevel = 'free' | 'slow' | 'heavy' | 'standstill' | 'closed';
export type TrafficInterval = {
  startM: number;
  endM: number;
  level: TrafficLevel;
};
export type ReportType =
  | 'accident'
  | 'hazard'
  | 'roadworks'
  | 'police'
  | 'camera_speed'
  | 'camera_redlight'
  | 'closure'
  | 'traffic_jam'
  | 'weather'
  | 'emergency_vehicle'
  | 'railway_crossing';
export type DelayCause = {
  /** `traffic_jam` also stands for slow traffic that nobody reported. */
  type: ReportType;
  roadName: string | null;
};
export type ReportSubtype =
  | 'minor'
  | 'major'
  | 'pothole'
  | 'object'
  | 'stopped_vehicle'
  | 'animal'
  | 'speed_bump'
  | 'sharp_curve'
  | 'visible'
  | 'hidden'
  | 'moderate'
  | 'heavy'
  | 'standstill'
  | 'fog'
  | 'flood'
  | 'ice'
  | 'hail';
export type ReportLane = 'left' | 'center' | 'right' | 'shoulder' | 'opposite';
export type ReportStatus = 'active' | 'expired' | 'flagged' | 'removed';
export type Report = {
  id: string;
  type: ReportType;
  subtype: ReportSubtype | null;
  lane: ReportLane | null;
  lat: number;
  lng: number;
  /** Direction of the traffic that the report affects. */
  headingDeg: number;
  isBidirectional: boolean;
  roadName: string | null;
  createdAt: string;
  expiresAt: string | null;
  upVotes: number;
  downVotes: number;
  status: ReportStatus;
  reporterCount: number;
  /** Null unless the first reporter turned `anonymousReports` off. */
  reporterName: string | null;
};
export type SpeedUnit = 'kph' | 'mph';
export type SpeedLimitInterval = {
  startM: number;
  endM: number;
  /** The number on the sign. */
  value: number;
  unit: SpeedUnit;
};
export type Interval = {
  startM: number;
  endM: number;
};
export type HazardKind =
  | 'camera_speed'
  | 'camera_redlight'
  | 'speed_bump'
  | 'railway_crossing'
  | 'sharp_curve';
export type MappedHazard = {
  /** The same on every path that passes the hazard. */
  id: string;
  kind: HazardKind;
  lat: number;
  lng: number;
  offsetM: number;
};
export type Maneuver =
  | 'depart'
  | 'straight'
  | 'slight_left'
  | 'left'
  | 'sharp_left'
  | 'slight_right'
  | 'right'
  | 'sharp_right'
  | 'uturn_left'
  | 'uturn_right'
  | 'keep_left'
  | 'keep_right'
  | 'exit_left'
  | 'exit_right'
  | 'merge_left'
  | 'merge_right'
  | 'roundabout'
  | 'ferry'
  | 'arrive_stop'
  | 'arrive';
export type LaneIndication =
  | 'straight'
  | 'slight_left'
  | 'left'
  | 'sharp_left'
  | 'slight_right'
  | 'right'
  | 'sharp_right'
  | 'uturn';
export type Lane = {
  indications: LaneIndication[];
  valid: boolean;
  /** The arrow that the route follows in a valid lane. */
  validIndication: LaneIndication | null;
};
export type Roundabout = {
  exitNumber: number;
  /** Exit bearing minus entry bearing, from -180 (left) to 180 (right). */
  turnDeg: number;
  exitM: number;
};
export type Step = {
  instruction: string;
  maneuver: Maneuver;
  /** The road or signposted direction after the maneuver; empty when it has no name. */
  roadName: string;
  startM: number;
  distanceM: number;
  /** Lanes that approach the maneuver, from left to right. */
  lanes: Lane[];
  speedLimitKph: number | null;
  roundabout: Roundabout | null;
  /** One sentence without a distance, such as "Turn left onto Main Street."; null is silent. */
  spokenText: string | null;
};
export type Route = {
  /** Pairs of offset in metres and elapsed seconds, for linear interpolation. */
  timeline: [number, number][];
  traffic: TrafficInterval[];
  trafficDelayS: number;
  delayCause: DelayCause | null;
  /** Visible reports on the route, in its direction, in driving order. */
  reports: Report[];
  /** Encoded polyline with precision 6. */
  geometry: string;
  distanceM: number;
  /** ISO 3166-1 alpha-2. */
  country: string;
  drivingSide: DrivingSide;
  /** Sorted. A gap means that the limit is unknown. */
  speedLimits: SpeedLimitInterval[];
  /** Sorted stretches of motorway or trunk road. */
  highways: Interval[];
  /** Sorted by `offsetM`. */
  hazards: MappedHazard[];
  id: string;
  tripId: string | null;
  /** The road that best tells this option from the others. */
  via: string;
  durationS: number;
  departAt: string;
  arriveAt: string;
  hasToll: boolean;
  /** Null without a toll, and when the price is unknown. */
  tollCost: number | string | null;
  tollCurrency: string | null;
  requiresPassTypes: string[];
  /** Required types that the caller does not hold on the day of travel. */
  missingPassTypes: string[];
  steps: Step[];
  tunnels: Interval[];
};
export type RouteWarning = {
  code:
    | 'toll_unavoidable'
    | 'highway_unavoidable'
    | 'origin_in_zone'
    | 'destination_in_zone'
    | 'no_traffic_history';
  passType: string | null;
  /** For `destination_in_zone`: a road point just outside the zone, near the destination. */
  zoneEdge: LatLng | null;
};
export type RouteOptions = {
  /** Sorted by duration: up to three that the caller may drive, and those that lack a pass. */
  routes: Route[];
  warnings: RouteWarning[];
};
export type RouteRequest = {
  departAt?: string | null;
  arriveBy?: string | null;
  origin: LatLng;
  destination: LatLng;
  stops?: LatLng[];
  avoidTolls?: boolean;
  avoidHighways?: boolean;
  useHov?: boolean;
  headingDeg?: number | null;
  /** Language of `instruction` and of the spoken text. */
  language?: string;
};
export type ForecastSample = {
  departAt: string;
  durationS: number;
};
export type RouteForecast = {
  /** Departures 30 minutes apart around the requested time. */
  samples: ForecastSample[];
  hasTrafficHistory: boolean;
};
export type RemainingRoute = {
  /** Pairs of offset in metres and elapsed seconds, for linear interpolation. */
  timeline: [number, number][];
  traffic: TrafficInterval[];
  trafficDelayS: number;
  delayCause: DelayCause | null;
  /** Visible reports on the route, in its direction, in driving order. */
  reports: Report[];
  remainingDurationS: number;
  /** True when a closure that applies to the caller lies ahead. */
  isClosed: boolean;
};
export type RouteRefresh = {
  /** Sorted by duration: up to three that the caller may drive, and those that lack a pass. */
  routes: Route[];
  warnings: RouteWarning[];
  current: RemainingRoute;
};
export type RouteRefreshRequest = {
  departAt?: string | null;
  arriveBy?: string | null;
  origin: LatLng;
  destination: LatLng;
  stops?: LatLng[];
  avoidTolls?: boolean;
  avoidHighways?: boolean;
  useHov?: boolean;
  headingDeg?: number | null;
  /** Language of `instruction` and of the spoken text. */
  language?: string;
  /** The car's progress along the route that is refreshed. */
  offsetM: number;
};
export type RoadAhead = {
  /** Encoded polyline with precision 6. */
  geometry: string;
  distanceM: number;
  /** ISO 3166-1 alpha-2. */
  country: string;
  drivingSide: DrivingSide;
  /** Sorted. A gap means that the limit is unknown. */
  speedLimits: SpeedLimitInterval[];
  /** Sorted stretches of motorway or trunk road. */
  highways: Interval[];
  /** Sorted by `offsetM`. */
  hazards: MappedHazard[];
  name: string | null;
};
export type CurrentRoad = {
  /** Null away from any road of the imported region. */
  road: RoadAhead | null;
};
export type TripStatus =
  'planned' | 'active' | 'rerouted' | 'arrived' | 'cancelled';
export type Trip = {
  id: string;
  userId: string | null;
  origin: LatLng;
  destination: LatLng;
  destinationName: string;
  stops: LatLng[];
  departAt: string | null;
  arriveBy: string | null;
  avoidTolls: boolean;
  avoidHighways: boolean;
  useHov: boolean;
  status: TripStatus;
  etaAt: string;
  distanceM: number;
  createdAt: string;
  endedAt: string | null;
};
export type TripList = {
  trips: Trip[];
};
export type TripCreate = {
  departAt?: string | null;
  arriveBy?: string | null;
  origin: LatLng;
  destination: LatLng;
  stops?: LatLng[];
  avoidTolls?: boolean;
  avoidHighways?: boolean;
  useHov?: boolean;
  status?: 'planned' | 'active';
  destinationName?: string;
  etaAt: string;
  distanceM: number;
  routeId?: string | null;
};
export type TripUpdate = {
  departAt?: string | null;
  arriveBy?: string | null;
  status?: TripStatus | null;
  origin?: LatLng | null;
  destination?: LatLng | null;
  destinationName?: string | null;
  stops?: LatLng[] | null;
  avoidTolls?: boolean | null;
  avoidHighways?: boolean | null;
  useHov?: boolean | null;
  etaAt?: string | null;
  distanceM?: number | null;
  routeId?: string | null;
};
export type PassKind = 'hov' | 'vignette' | 'zone';
export type PassType = {
  /** `kind:region`, as in a route's `requiresPassTypes`. */
  type: string;
  kind: PassKind;
  region: string;
  /** The country's name in the requested language, or the zone's own name. */
  regionName: string;
};
export type PassCatalog = {
  passTypes: PassType[];
};
export type PassStatus = 'valid' | 'expiring' | 'expired';
export type Pass = {
  id: string;
  userId: string;
  type: string;
  kind: PassKind;
  region: string;
  label: string;
  validUntil: string | null;
  status: PassStatus;
};
export type PassList = {
  passes: Pass[];
};
export type PassInput = {
  kind: PassKind;
  region: string;
  label: string;
  /** Last valid day in the region's time zone; null never expires. */
  validUntil?: string | null;
};
export type CodeRequest = {
  email: string;
  language?: string;
};
export type Role = 'driver' | 'moderator';
export type Units = 'metric' | 'imperial';
export type Preferences = {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | 'en' | 'es';
  voiceLanguage: string;
  soundMode: 'on' | 'alerts' | 'muted';
  disabledAlertTypes: ReportType[];
  cameraAlerts: boolean;
  avoidTolls: boolean;
  avoidHighways: boolean;
  useHov: boolean;
  carDisplay: boolean;
};
export type User = {
  shareLocation: boolean;
  keepHistory: boolean;
  anonymousReports: boolean;
  id: string;
  email: string;
  displayName: string;
  role: Role;
  /** Chosen in Settings. It can only restrict the features of the current position. */
  country: string | null;
  units: Units;
  voicePackId: string;
  speedOffsetPct: number;
  createdAt: string;
  /** Null until a phone first uploads its settings. */
  preferences: Preferences | null;
};
export type SessionCreated = {
  token: string;
  user: User;
};
export type SessionCreate = {
  email: string;
  code: string;
};
export type DeletionRequest = {
  id: string;
  userId: string | null;
  requestedAt: string;
  status: 'pending' | 'done';
};
export type UserUpdate = {
  displayName?: string | null;
  country?: string | null;
  units?: Units | null;
  voicePackId?: string | null;
  speedOffsetPct?: number | null;
  shareLocation?: boolean | null;
  keepHistory?: boolean | null;
  anonymousReports?: boolean | null;
  preferences?: Preferences | null;
};
export type PlaceKind = 'home' | 'work' | 'custom';
export type SavedPlace = {
  label: string;
  kind: PlaceKind;
  lat: number;
  lng: number;
  address: string;
  id: string;
  userId: string;
};
export type VoteValue = 'up' | 'down';
export type Vote = {
  reportId: string;
  value: VoteValue;
  createdAt: string;
};
export type DataExport = {
  user: User;
  places: SavedPlace[];
  passes: Pass[];
  trips: Trip[];
  reports: Report[];
  votes: Vote[];
  flaggedReportIds: string[];
};
export type SavedPlaceList = {
  places: SavedPlace[];
};
export type SavedPlaceCreate = {
  label: string;
  kind: PlaceKind;
  lat: number;
  lng: number;
  address: string;
};
export type SavedPlaceRename = {
  label: string;
};
export type Features = {
  /** Country of the position; null at sea. */
  country: string | null;
  cameraAlerts: boolean;
  policeAlerts: boolean;
};
export type Country = {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
};
export type CountryList = {
  countries: Country[];
};
export type ReportDetail = {
  id: string;
  type: ReportType;
  subtype: ReportSubtype | null;
  lane: ReportLane | null;
  lat: number;
  lng: number;
  /** Direction of the traffic that the report affects. */
  headingDeg: number;
  isBidirectional: boolean;
  roadName: string | null;
  createdAt: string;
  expiresAt: string | null;
  upVotes: number;
  downVotes: number;
  status: ReportStatus;
  reporterCount: number;
  /** Null unless the first reporter turned `anonymousReports` off. */
  reporterName: string | null;
  isOwn: boolean;
  ownVote: VoteValue | null;
  hasFlagged: boolean;
};
export type ReportCreate = {
  type: ReportType;
  lat: number;
  lng: number;
  /** Clockwise from north. */
  headingDeg: number;
  subtype?: ReportSubtype | null;
  /** `opposite` places the report on the oncoming side: the server reverses the heading. */
  lane?: ReportLane | null;
  /** False when the phone has not moved yet. The report then applies in both directions. */
  isHeadingKnown?: boolean;
  /** Seconds since the driver observed it, for a report that was queued offline. */
  ageS?: number;
  idempotencyKey?: string | null;
};
export type ReportList = {
  reports: Report[];
  /** True when the area holds more reports than one response returns. */
  isTruncated: boolean;
};
export type VoteCreate = {
  value: VoteValue;
};
export type FlaggedReport = {
  id: string;
  type: ReportType;
  subtype: ReportSubtype | null;
  lane: ReportLane | null;
  lat: number;
  lng: number;
  /** Direction of the traffic that the report affects. */
  headingDeg: number;
  isBidirectional: boolean;
  roadName: string | null;
  createdAt: string;
  expiresAt: string | null;
  upVotes: number;
  downVotes: number;
  status: ReportStatus;
  reporterCount: number;
  /** Null unless the first reporter turned `anonymousReports` off. */
  reporterName: string | null;
  flagCount: number;
};
export type ModerationQueue = {
  reports: FlaggedReport[];
};
export type ModerationDecision = {
  /** Keeping a closure also confirms it. */
  action: 'keep' | 'remove';
};
export type TrafficSegment = {
  /** Encoded polyline with precision 6, in the direction of travel. */
  geometry: string;
  level: TrafficLevel;
};
export type TrafficLayer = {
  /** At most 1,500. In an area with more, the longest and most severe ones. */
  segments: TrafficSegment[];
};
export type PoiKind = 'fuel' | 'ev' | 'parking';
export type FuelType =
  'petrol' | 'petrol_premium' | 'diesel' | 'diesel_premium' | 'lpg' | 'cng';
export type FuelPrice = {
  fuelType: FuelType;
  price: string;
  currency: string;
  updatedAt: string;
};
export type Connector = {
  /** Display name, such as "CCS2". */
  type: string;
  kw: number | null;
};
export type RoutePoi = {
  id: string;
  kind: PoiKind;
  /** Empty when the map has no name, brand or operator for it. */
  name: string;
  address: string;
  lat: number;
  lng: number;
  currency: string;
  fuelPrices: FuelPrice[] | null;
  connectors: Connector[] | null;
  /** Null when unknown, and zero when parking is free. */
  pricePerHour: string | null;
  isCustomersOnly: boolean;
  detourDurationS: number;
  distanceAheadM: number;
};
export type RoutePoiList = {
  pois: RoutePoi[];
};
export type NearbyParking = {
  id: string;
  kind: PoiKind;
  /** Empty when the map has no name, brand or operator for it. */
  name: string;
  address: string;
  lat: number;
  lng: number;
  currency: string;
  fuelPrices: FuelPrice[] | null;
  connectors: Connector[] | null;
  /** Null when unknown, and zero when parking is free. */
  pricePerHour: string | null;
  isCustomersOnly: boolean;
  /** An estimate from the straight-line distance. */
  walkingDistanceM: number;
};
export type NearbyParkingList = {
  pois: NearbyParking[];
};
export type Poi = {
  id: string;
  kind: PoiKind;
  /** Empty when the map has no name, brand or operator for it. */
  name: string;
  address: string;
  lat: number;
  lng: number;
  currency: string;
  fuelPrices: FuelPrice[] | null;
  connectors: Connector[] | null;
  /** Null when unknown, and zero when parking is free. */
  pricePerHour: string | null;
  isCustomersOnly: boolean;
};
export type FuelPriceInput = {
  fuelType: FuelType;
  price: number | string;
};
export type FuelPriceUpdate = {
  /** The driver's position, which must be near the station. */
  position: LatLng;
  prices: FuelPriceInput[];
};
export type PriceImportSummary = {
  importedCount: number;
  /** Rows for which the same or a newer price is stored. */
  unchangedCount: number;
  /** Valid rows that match nothing in the imported region, or are for an unlisted product. */
  skippedCount: number;
};
export type BodyImportPrices = {
  files: Blob[];
};
export type VoiceClip = {
  /** `maneuver_<Maneuver>`, `alert_<ReportType or HazardKind>`, `rerouting`, `faster_route`,
    `speeding` or `gps_lost`. */
  key: string;
  /** Download path relative to the API's address; it ends with the audio file's extension. */
  path: string;
};
export type VoicePack = {
  id: string;
  name: string;
  language: string;
  sizeBytes: number;
  clips: VoiceClip[];
};
export type VoicePackList = {
  voicePacks: VoicePack[];
};
export type BodyCreateVoicePack = {
  name: string;
  language: string;
  files: Blob[];
};
export type AuthenticateMessage = {
  type: 'authenticate';
  token: string;
};
export type PingMessage = {
  type: 'ping';
};
export type SubscriptionArea = 'viewport' | 'route';
export type SubscribeMessage = {
  type: 'subscribe';
  bbox: BoundingBox;
  area?: SubscriptionArea;
};
export type UnsubscribeMessage = {
  type: 'unsubscribe';
  area: SubscriptionArea;
};
export type ClientMessage =
  | ({
      type: 'authenticate';
    } & AuthenticateMessage)
  | ({
      type: 'ping';
    } & PingMessage)
  | ({
      type: 'subscribe';
    } & SubscribeMessage)
  | ({
      type: 'unsubscribe';
    } & UnsubscribeMessage);
export type ReportMessage = {
  type: 'report.created' | 'report.updated' | 'report.removed';
  report: Report;
};
export type SubscribedMessage = {
  type: 'subscribed';
  area: SubscriptionArea;
};
export type ResyncMessage = {
  type: 'resync';
};
export type PongMessage = {
  type: 'pong';
};
export type ErrorMessage = {
  type: 'error';
  code: ErrorCode;
  message: string;
};
export type ServerMessage =
  | ReportMessage
  | SubscribedMessage
  | ResyncMessage
  | PongMessage
  | ErrorMessage;
export const {
  useCheckHealthQuery,
  useLazyCheckHealthQuery,
  useCheckReadinessQuery,
  useLazyCheckReadinessQuery,
  useUploadProbesMutation,
  useGetRegionQuery,
  useLazyGetRegionQuery,
  useSearchPlacesQuery,
  useLazySearchPlacesQuery,
  useFindNearestAddressQuery,
  useLazyFindNearestAddressQuery,
  useFindRoutesQuery,
  useLazyFindRoutesQuery,
  useForecastRouteQuery,
  useLazyForecastRouteQuery,
  useRefreshRouteMutation,
  useGetCurrentRoadQuery,
  useLazyGetCurrentRoadQuery,
  useListTripsQuery,
  useLazyListTripsQuery,
  useCreateTripMutation,
  useDeleteTripHistoryMutation,
  useUpdateTripMutation,
  useListPassTypesQuery,
  useLazyListPassTypesQuery,
  useListPassesQuery,
  useLazyListPassesQuery,
  useCreatePassMutation,
  useUpdatePassMutation,
  useDeletePassMutation,
  useRequestCodeMutation,
  useCreateSessionMutation,
  useDeleteSessionMutation,
  useGetUserQuery,
  useLazyGetUserQuery,
  useDeleteUserMutation,
  useUpdateUserMutation,
  useExportUserDataQuery,
  useLazyExportUserDataQuery,
  useListSavedPlacesQuery,
  useLazyListSavedPlacesQuery,
  useCreateSavedPlaceMutation,
  useRenameSavedPlaceMutation,
  useDeleteSavedPlaceMutation,
  useGetFeaturesQuery,
  useLazyGetFeaturesQuery,
  useListCountriesQuery,
  useLazyListCountriesQuery,
  useCreateReportMutation,
  useListReportsQuery,
  useLazyListReportsQuery,
  useGetReportQuery,
  useLazyGetReportQuery,
  useCreateVoteMutation,
  useFlagReportMutation,
  useListFlaggedReportsQuery,
  useLazyListFlaggedReportsQuery,
  useModerateReportMutation,
  useGetTrafficQuery,
  useLazyGetTrafficQuery,
  useListRoutePoisQuery,
  useLazyListRoutePoisQuery,
  useListNearbyParkingQuery,
  useLazyListNearbyParkingQuery,
  useUpdateFuelPricesMutation,
  useImportPricesMutation,
  useListVoicePacksQuery,
  useLazyListVoicePacksQuery,
  useCreateVoicePackMutation,
  useDownloadVoiceClipQuery,
  useLazyDownloadVoiceClipQuery,
  useDeleteVoicePackMutation,
  useOpenRealtimeQuery,
  useLazyOpenRealtimeQuery,
} = injectedRtkApi;
