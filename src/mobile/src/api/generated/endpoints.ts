/**
 * Generated from openapi.yaml by `npm run generate:api`.
 */
import {
  useMutation,
  useQuery
} from '@tanstack/react-query';
import type {
  DataTag,
  DefinedInitialDataOptions,
  DefinedUseQueryResult,
  MutationFunction,
  QueryClient,
  QueryFunction,
  QueryKey,
  UndefinedInitialDataOptions,
  UseMutationOptions,
  UseMutationResult,
  UseQueryOptions,
  UseQueryResult
} from '@tanstack/react-query';

import type {
  Account,
  Ad,
  AdExport,
  AppStoreNotificationRequest,
  AppleSignInRequest,
  Clip,
  ClipUsage,
  Config,
  ErrorResponse,
  Job,
  ListClipsParams,
  ListLedgerEntriesParams,
  ListProductsParams,
  ListProjectsParams,
  ListStoreProductsParams,
  ListVoicesParams,
  NewClipRequest,
  NewProductRequest,
  NewProjectRequest,
  NewUploadRequest,
  NewVoiceRequest,
  PaginatedClipList,
  PaginatedLedgerEntryList,
  PaginatedProductList,
  PaginatedProjectList,
  PaginatedVoiceList,
  PatchedAccountUpdateRequest,
  PatchedAdUpdateRequest,
  PatchedClipUpdateRequest,
  PatchedProductInputRequest,
  Product,
  ProductLookupRequest,
  ProductPage,
  Project,
  PronunciationPreview,
  PronunciationPreviewRequest,
  ReceiptRequest,
  Redemption,
  RenderRequest,
  RevoiceRequest,
  SendUploadChunkParams,
  Session,
  SignInCodeRequest,
  SignInEmailRequest,
  StoreProductList,
  TimelineRequest,
  Upload,
  Voice,
  VoiceChangeRequest,
  VoiceSampleRequest
} from './model.ts';

import { sendRequest } from '../sendRequest.ts';
import type { ErrorType } from '../sendRequest.ts';
type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];



const withQueryKey = <T extends object, K>(query: T, queryKey: K): T & { queryKey: K } => {
  const result = { queryKey } as T & { queryKey: K };
  for (const key of Object.keys(query)) {
    // The explicit queryKey always wins, matching the previous
    // `{ ...query, queryKey }` spread where it was set last.
    if (key === 'queryKey') continue;
    Object.defineProperty(result, key, {
      enumerable: true,
      configurable: true,
      get: () => (query as Record<string, unknown>)[key],
    });
  }
  return result;
};

export const getAccount = (

 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Account>(
      {url: `/account`, method: 'GET', signal
    },
      options);
    }




export const getGetAccountQueryKey = () => {
    const queryKey = [
    `/account`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getAccount>>, ErrorType<ErrorResponse>>;
    }


export const getGetAccountQueryOptions = <TData = Awaited<ReturnType<typeof getAccount>>, TError = ErrorType<ErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAccount>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetAccountQueryKey();



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getAccount>>> = ({ signal }) => getAccount(requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getAccount>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAccount>>, TError> }
}

export type GetAccountQueryResult = NonNullable<Awaited<ReturnType<typeof getAccount>>>
export type GetAccountQueryError = ErrorType<ErrorResponse>


export function useGetAccount<TData = Awaited<ReturnType<typeof getAccount>>, TError = ErrorType<ErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAccount>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getAccount>>,
          TError,
          Awaited<ReturnType<typeof getAccount>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAccount>>, TError> }
export function useGetAccount<TData = Awaited<ReturnType<typeof getAccount>>, TError = ErrorType<ErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAccount>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getAccount>>,
          TError,
          Awaited<ReturnType<typeof getAccount>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAccount>>, TError> }
export function useGetAccount<TData = Awaited<ReturnType<typeof getAccount>>, TError = ErrorType<ErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAccount>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAccount>>, TError> }
export function useGetAccount<TData = Awaited<ReturnType<typeof getAccount>>, TError = ErrorType<ErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAccount>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAccount>>, TError> } {

  const queryOptions = getGetAccountQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAccount>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const updateAccount = (
    patchedAccountUpdateRequest?: PatchedAccountUpdateRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Account>(
      {url: `/account`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: patchedAccountUpdateRequest, signal
    },
      options);
    }




export const getUpdateAccountMutationKey = () => ['updateAccount'] as const;

export const getUpdateAccountMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateAccount>>, TError,UpdateAccountMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof updateAccount>>, TError,UpdateAccountMutationVariables, TContext> => {

const mutationKey = getUpdateAccountMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof updateAccount>>, UpdateAccountMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  updateAccount(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type UpdateAccountMutationResult = NonNullable<Awaited<ReturnType<typeof updateAccount>>>
    export type UpdateAccountMutationBody = PatchedAccountUpdateRequest | undefined
    export type UpdateAccountMutationError = ErrorType<ErrorResponse>
    export type UpdateAccountMutationVariables = {data?: PatchedAccountUpdateRequest}

    export const useUpdateAccount = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateAccount>>, TError,UpdateAccountMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof updateAccount>>,
        TError,
        UpdateAccountMutationVariables,
        TContext
      > => {
      return useMutation(getUpdateAccountMutationOptions(options), queryClient);
    }

/**
 * End every session and delete the account's rows and files.
 */
export const deleteAccount = (

 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/account`, method: 'DELETE', signal
    },
      options);
    }




export const getDeleteAccountMutationKey = () => ['deleteAccount'] as const;

export const getDeleteAccountMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteAccount>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deleteAccount>>, TError,void, TContext> => {

const mutationKey = getDeleteAccountMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deleteAccount>>, void> = () => {


          return  deleteAccount(requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type DeleteAccountMutationResult = NonNullable<Awaited<ReturnType<typeof deleteAccount>>>

    export type DeleteAccountMutationError = ErrorType<ErrorResponse>


    /** End every session and delete the account's rows and files. */
export const useDeleteAccount = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteAccount>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deleteAccount>>,
        TError,
        void,
        TContext
      > => {
      return useMutation(getDeleteAccountMutationOptions(options), queryClient);
    }

export const getAd = (
    adId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Ad>(
      {url: `/ads/${adId}`, method: 'GET', signal
    },
      options);
    }




export const getGetAdQueryKey = (adId: string,) => {
    const queryKey = [
    `/ads/${adId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getAd>>, ErrorType<ErrorResponse>>;
    }


export const getGetAdQueryOptions = <TData = Awaited<ReturnType<typeof getAd>>, TError = ErrorType<ErrorResponse>>(adId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAd>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetAdQueryKey(adId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getAd>>> = ({ signal }) => getAd(adId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: adId !== null && adId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getAd>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAd>>, TError> }
}

export type GetAdQueryResult = NonNullable<Awaited<ReturnType<typeof getAd>>>
export type GetAdQueryError = ErrorType<ErrorResponse>


export function useGetAd<TData = Awaited<ReturnType<typeof getAd>>, TError = ErrorType<ErrorResponse>>(
 adId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAd>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getAd>>,
          TError,
          Awaited<ReturnType<typeof getAd>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAd>>, TError> }
export function useGetAd<TData = Awaited<ReturnType<typeof getAd>>, TError = ErrorType<ErrorResponse>>(
 adId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAd>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getAd>>,
          TError,
          Awaited<ReturnType<typeof getAd>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAd>>, TError> }
export function useGetAd<TData = Awaited<ReturnType<typeof getAd>>, TError = ErrorType<ErrorResponse>>(
 adId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAd>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAd>>, TError> }
export function useGetAd<TData = Awaited<ReturnType<typeof getAd>>, TError = ErrorType<ErrorResponse>>(
 adId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAd>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAd>>, TError> } {

  const queryOptions = getGetAdQueryOptions(adId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getAd>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const updateAd = (
    adId: string,
    patchedAdUpdateRequest?: PatchedAdUpdateRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Ad>(
      {url: `/ads/${adId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: patchedAdUpdateRequest, signal
    },
      options);
    }




export const getUpdateAdMutationKey = () => ['updateAd'] as const;

export const getUpdateAdMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateAd>>, TError,UpdateAdMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof updateAd>>, TError,UpdateAdMutationVariables, TContext> => {

const mutationKey = getUpdateAdMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof updateAd>>, UpdateAdMutationVariables> = (props) => {
          const {adId,data} = props ?? {};

          return  updateAd(adId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type UpdateAdMutationResult = NonNullable<Awaited<ReturnType<typeof updateAd>>>
    export type UpdateAdMutationBody = PatchedAdUpdateRequest | undefined
    export type UpdateAdMutationError = ErrorType<ErrorResponse>
    export type UpdateAdMutationVariables = {adId: string;data?: PatchedAdUpdateRequest}

    export const useUpdateAd = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateAd>>, TError,UpdateAdMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof updateAd>>,
        TError,
        UpdateAdMutationVariables,
        TContext
      > => {
      return useMutation(getUpdateAdMutationOptions(options), queryClient);
    }

/**
 * Errors: 409 `ad_not_ready`.
 */
export const approveAd = (
    adId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Ad>(
      {url: `/ads/${adId}/approve`, method: 'POST', signal
    },
      options);
    }




export const getApproveAdMutationKey = () => ['approveAd'] as const;

export const getApproveAdMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof approveAd>>, TError,ApproveAdMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof approveAd>>, TError,ApproveAdMutationVariables, TContext> => {

const mutationKey = getApproveAdMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof approveAd>>, ApproveAdMutationVariables> = (props) => {
          const {adId} = props ?? {};

          return  approveAd(adId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ApproveAdMutationResult = NonNullable<Awaited<ReturnType<typeof approveAd>>>

    export type ApproveAdMutationError = ErrorType<ErrorResponse>
    export type ApproveAdMutationVariables = {adId: string}

    /** Errors: 409 `ad_not_ready`. */
export const useApproveAd = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof approveAd>>, TError,ApproveAdMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof approveAd>>,
        TError,
        ApproveAdMutationVariables,
        TContext
      > => {
      return useMutation(getApproveAdMutationOptions(options), queryClient);
    }

/**
 * Start an AI caption; poll the ad's `caption_state`.
 *
 * Errors: 402 `insufficient_credits`, 409 `ad_not_ready`.
 */
export const generateCaption = (
    adId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Ad>(
      {url: `/ads/${adId}/caption`, method: 'POST', signal
    },
      options);
    }




export const getGenerateCaptionMutationKey = () => ['generateCaption'] as const;

export const getGenerateCaptionMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof generateCaption>>, TError,GenerateCaptionMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof generateCaption>>, TError,GenerateCaptionMutationVariables, TContext> => {

const mutationKey = getGenerateCaptionMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof generateCaption>>, GenerateCaptionMutationVariables> = (props) => {
          const {adId} = props ?? {};

          return  generateCaption(adId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type GenerateCaptionMutationResult = NonNullable<Awaited<ReturnType<typeof generateCaption>>>

    export type GenerateCaptionMutationError = ErrorType<ErrorResponse>
    export type GenerateCaptionMutationVariables = {adId: string}

    /**
 * Start an AI caption; poll the ad's `caption_state`.
 *
 * Errors: 402 `insufficient_credits`, 409 `ad_not_ready`.
 */
export const useGenerateCaption = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof generateCaption>>, TError,GenerateCaptionMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof generateCaption>>,
        TError,
        GenerateCaptionMutationVariables,
        TContext
      > => {
      return useMutation(getGenerateCaptionMutationOptions(options), queryClient);
    }

/**
 * Errors: 409 `ad_not_ready`, `script_not_approved` or `render_outdated`.
 */
export const exportAd = (
    adId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<AdExport>(
      {url: `/ads/${adId}/export`, method: 'POST', signal
    },
      options);
    }




export const getExportAdMutationKey = () => ['exportAd'] as const;

export const getExportAdMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof exportAd>>, TError,ExportAdMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof exportAd>>, TError,ExportAdMutationVariables, TContext> => {

const mutationKey = getExportAdMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof exportAd>>, ExportAdMutationVariables> = (props) => {
          const {adId} = props ?? {};

          return  exportAd(adId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ExportAdMutationResult = NonNullable<Awaited<ReturnType<typeof exportAd>>>

    export type ExportAdMutationError = ErrorType<ErrorResponse>
    export type ExportAdMutationVariables = {adId: string}

    /** Errors: 409 `ad_not_ready`, `script_not_approved` or `render_outdated`. */
export const useExportAd = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof exportAd>>, TError,ExportAdMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof exportAd>>,
        TError,
        ExportAdMutationVariables,
        TContext
      > => {
      return useMutation(getExportAdMutationOptions(options), queryClient);
    }

/**
 * Render the saved timeline, at the line price for each distinct unvoiced text.
 *
 * It supersedes a running render. Errors: 400 `clip_missing`, `ad_too_short`, `ad_too_long`,
 * `speech_cut_off` or `nothing_to_say`, 402 `insufficient_credits`, 409 `timeline_conflict`,
 * `ad_not_ready` or `voice_deleted`.
 */
export const renderAd = (
    adId: string,
    renderRequest?: RenderRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Ad>(
      {url: `/ads/${adId}/render`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: renderRequest, signal
    },
      options);
    }




export const getRenderAdMutationKey = () => ['renderAd'] as const;

export const getRenderAdMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof renderAd>>, TError,RenderAdMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof renderAd>>, TError,RenderAdMutationVariables, TContext> => {

const mutationKey = getRenderAdMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof renderAd>>, RenderAdMutationVariables> = (props) => {
          const {adId,data} = props ?? {};

          return  renderAd(adId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RenderAdMutationResult = NonNullable<Awaited<ReturnType<typeof renderAd>>>
    export type RenderAdMutationBody = RenderRequest | undefined
    export type RenderAdMutationError = ErrorType<ErrorResponse>
    export type RenderAdMutationVariables = {adId: string;data?: RenderRequest}

    /**
 * Render the saved timeline, at the line price for each distinct unvoiced text.
 *
 * It supersedes a running render. Errors: 400 `clip_missing`, `ad_too_short`, `ad_too_long`,
 * `speech_cut_off` or `nothing_to_say`, 402 `insufficient_credits`, 409 `timeline_conflict`,
 * `ad_not_ready` or `voice_deleted`.
 */
export const useRenderAd = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof renderAd>>, TError,RenderAdMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof renderAd>>,
        TError,
        RenderAdMutationVariables,
        TContext
      > => {
      return useMutation(getRenderAdMutationOptions(options), queryClient);
    }

/**
 * Generate a failed ad again, at the project's `retry_credits`.
 *
 * Errors: 402 `insufficient_credits`, 409 `ad_not_failed`, `clip_missing` or `voice_deleted`.
 */
export const retryAd = (
    adId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Ad>(
      {url: `/ads/${adId}/retry`, method: 'POST', signal
    },
      options);
    }




export const getRetryAdMutationKey = () => ['retryAd'] as const;

export const getRetryAdMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof retryAd>>, TError,RetryAdMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof retryAd>>, TError,RetryAdMutationVariables, TContext> => {

const mutationKey = getRetryAdMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof retryAd>>, RetryAdMutationVariables> = (props) => {
          const {adId} = props ?? {};

          return  retryAd(adId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RetryAdMutationResult = NonNullable<Awaited<ReturnType<typeof retryAd>>>

    export type RetryAdMutationError = ErrorType<ErrorResponse>
    export type RetryAdMutationVariables = {adId: string}

    /**
 * Generate a failed ad again, at the project's `retry_credits`.
 *
 * Errors: 402 `insufficient_credits`, 409 `ad_not_failed`, `clip_missing` or `voice_deleted`.
 */
export const useRetryAd = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof retryAd>>, TError,RetryAdMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof retryAd>>,
        TError,
        RetryAdMutationVariables,
        TContext
      > => {
      return useMutation(getRetryAdMutationOptions(options), queryClient);
    }

/**
 * Discard the edits since the last render, free of charge.
 *
 * Errors: 409 `ad_not_ready` during a render, or `render_outdated` unless `can_revert`.
 */
export const revertAd = (
    adId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Ad>(
      {url: `/ads/${adId}/revert`, method: 'POST', signal
    },
      options);
    }




export const getRevertAdMutationKey = () => ['revertAd'] as const;

export const getRevertAdMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof revertAd>>, TError,RevertAdMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof revertAd>>, TError,RevertAdMutationVariables, TContext> => {

const mutationKey = getRevertAdMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof revertAd>>, RevertAdMutationVariables> = (props) => {
          const {adId} = props ?? {};

          return  revertAd(adId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RevertAdMutationResult = NonNullable<Awaited<ReturnType<typeof revertAd>>>

    export type RevertAdMutationError = ErrorType<ErrorResponse>
    export type RevertAdMutationVariables = {adId: string}

    /**
 * Discard the edits since the last render, free of charge.
 *
 * Errors: 409 `ad_not_ready` during a render, or `render_outdated` unless `can_revert`.
 */
export const useRevertAd = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof revertAd>>, TError,RevertAdMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof revertAd>>,
        TError,
        RevertAdMutationVariables,
        TContext
      > => {
      return useMutation(getRevertAdMutationOptions(options), queryClient);
    }

/**
 * Set a line's text and speak it. A text that the ad has already paid for is free.
 *
 * Errors: 400 `nothing_to_say`, 402 `insufficient_credits`, 409 `ad_not_ready` or
 * `voice_deleted`.
 */
export const revoiceLine = (
    adId: string,
    revoiceRequest: RevoiceRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Job>(
      {url: `/ads/${adId}/revoice`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: revoiceRequest, signal
    },
      options);
    }




export const getRevoiceLineMutationKey = () => ['revoiceLine'] as const;

export const getRevoiceLineMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof revoiceLine>>, TError,RevoiceLineMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof revoiceLine>>, TError,RevoiceLineMutationVariables, TContext> => {

const mutationKey = getRevoiceLineMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof revoiceLine>>, RevoiceLineMutationVariables> = (props) => {
          const {adId,data} = props ?? {};

          return  revoiceLine(adId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RevoiceLineMutationResult = NonNullable<Awaited<ReturnType<typeof revoiceLine>>>
    export type RevoiceLineMutationBody = RevoiceRequest
    export type RevoiceLineMutationError = ErrorType<ErrorResponse>
    export type RevoiceLineMutationVariables = {adId: string;data: RevoiceRequest}

    /**
 * Set a line's text and speak it. A text that the ad has already paid for is free.
 *
 * Errors: 400 `nothing_to_say`, 402 `insufficient_credits`, 409 `ad_not_ready` or
 * `voice_deleted`.
 */
export const useRevoiceLine = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof revoiceLine>>, TError,RevoiceLineMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof revoiceLine>>,
        TError,
        RevoiceLineMutationVariables,
        TContext
      > => {
      return useMutation(getRevoiceLineMutationOptions(options), queryClient);
    }

/**
 * Save a draft, free of charge. Unchanged content keeps its `timeline_version`.
 *
 * Errors: 400 `segment_too_short` or `segment_outside_clip`, 409 `timeline_conflict` or
 * `ad_not_ready`.
 */
export const saveTimeline = (
    adId: string,
    timelineRequest: TimelineRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Ad>(
      {url: `/ads/${adId}/timeline`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: timelineRequest, signal
    },
      options);
    }




export const getSaveTimelineMutationKey = () => ['saveTimeline'] as const;

export const getSaveTimelineMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof saveTimeline>>, TError,SaveTimelineMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof saveTimeline>>, TError,SaveTimelineMutationVariables, TContext> => {

const mutationKey = getSaveTimelineMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof saveTimeline>>, SaveTimelineMutationVariables> = (props) => {
          const {adId,data} = props ?? {};

          return  saveTimeline(adId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SaveTimelineMutationResult = NonNullable<Awaited<ReturnType<typeof saveTimeline>>>
    export type SaveTimelineMutationBody = TimelineRequest
    export type SaveTimelineMutationError = ErrorType<ErrorResponse>
    export type SaveTimelineMutationVariables = {adId: string;data: TimelineRequest}

    /**
 * Save a draft, free of charge. Unchanged content keeps its `timeline_version`.
 *
 * Errors: 400 `segment_too_short` or `segment_outside_clip`, 409 `timeline_conflict` or
 * `ad_not_ready`.
 */
export const useSaveTimeline = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof saveTimeline>>, TError,SaveTimelineMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof saveTimeline>>,
        TError,
        SaveTimelineMutationVariables,
        TContext
      > => {
      return useMutation(getSaveTimelineMutationOptions(options), queryClient);
    }

/**
 * Set the ad's voice, at the line price for each distinct text without a take in it.
 *
 * Errors: 402 `insufficient_credits`, 409 `ad_not_ready`, `voice_not_ready` or
 * `voice_deleted`.
 */
export const changeAdVoice = (
    adId: string,
    voiceChangeRequest: VoiceChangeRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Job>(
      {url: `/ads/${adId}/voice`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: voiceChangeRequest, signal
    },
      options);
    }




export const getChangeAdVoiceMutationKey = () => ['changeAdVoice'] as const;

export const getChangeAdVoiceMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof changeAdVoice>>, TError,ChangeAdVoiceMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof changeAdVoice>>, TError,ChangeAdVoiceMutationVariables, TContext> => {

const mutationKey = getChangeAdVoiceMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof changeAdVoice>>, ChangeAdVoiceMutationVariables> = (props) => {
          const {adId,data} = props ?? {};

          return  changeAdVoice(adId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ChangeAdVoiceMutationResult = NonNullable<Awaited<ReturnType<typeof changeAdVoice>>>
    export type ChangeAdVoiceMutationBody = VoiceChangeRequest
    export type ChangeAdVoiceMutationError = ErrorType<ErrorResponse>
    export type ChangeAdVoiceMutationVariables = {adId: string;data: VoiceChangeRequest}

    /**
 * Set the ad's voice, at the line price for each distinct text without a take in it.
 *
 * Errors: 402 `insufficient_credits`, 409 `ad_not_ready`, `voice_not_ready` or
 * `voice_deleted`.
 */
export const useChangeAdVoice = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof changeAdVoice>>, TError,ChangeAdVoiceMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof changeAdVoice>>,
        TError,
        ChangeAdVoiceMutationVariables,
        TContext
      > => {
      return useMutation(getChangeAdVoiceMutationOptions(options), queryClient);
    }

/**
 * Errors: 400 `invalid_identity_token`, 503 `apple_unavailable`.
 */
export const signInWithApple = (
    appleSignInRequest: AppleSignInRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Session>(
      {url: `/auth/apple`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: appleSignInRequest, signal
    },
      options);
    }




export const getSignInWithAppleMutationKey = () => ['signInWithApple'] as const;

export const getSignInWithAppleMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signInWithApple>>, TError,SignInWithAppleMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof signInWithApple>>, TError,SignInWithAppleMutationVariables, TContext> => {

const mutationKey = getSignInWithAppleMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof signInWithApple>>, SignInWithAppleMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  signInWithApple(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SignInWithAppleMutationResult = NonNullable<Awaited<ReturnType<typeof signInWithApple>>>
    export type SignInWithAppleMutationBody = AppleSignInRequest
    export type SignInWithAppleMutationError = ErrorType<ErrorResponse>
    export type SignInWithAppleMutationVariables = {data: AppleSignInRequest}

    /** Errors: 400 `invalid_identity_token`, 503 `apple_unavailable`. */
export const useSignInWithApple = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signInWithApple>>, TError,SignInWithAppleMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof signInWithApple>>,
        TError,
        SignInWithAppleMutationVariables,
        TContext
      > => {
      return useMutation(getSignInWithAppleMutationOptions(options), queryClient);
    }

/**
 * Email a code. Errors: 429 `rate_limited`, 503 `email_unavailable`.
 */
export const requestSignInCode = (
    signInEmailRequest: SignInEmailRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/auth/code/request`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: signInEmailRequest, signal
    },
      options);
    }




export const getRequestSignInCodeMutationKey = () => ['requestSignInCode'] as const;

export const getRequestSignInCodeMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestSignInCode>>, TError,RequestSignInCodeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof requestSignInCode>>, TError,RequestSignInCodeMutationVariables, TContext> => {

const mutationKey = getRequestSignInCodeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof requestSignInCode>>, RequestSignInCodeMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  requestSignInCode(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RequestSignInCodeMutationResult = NonNullable<Awaited<ReturnType<typeof requestSignInCode>>>
    export type RequestSignInCodeMutationBody = SignInEmailRequest
    export type RequestSignInCodeMutationError = ErrorType<ErrorResponse>
    export type RequestSignInCodeMutationVariables = {data: SignInEmailRequest}

    /** Email a code. Errors: 429 `rate_limited`, 503 `email_unavailable`. */
export const useRequestSignInCode = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestSignInCode>>, TError,RequestSignInCodeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof requestSignInCode>>,
        TError,
        RequestSignInCodeMutationVariables,
        TContext
      > => {
      return useMutation(getRequestSignInCodeMutationOptions(options), queryClient);
    }

/**
 * Errors: 400 `invalid_code` or `code_expired`, 429 `rate_limited`.
 */
export const verifySignInCode = (
    signInCodeRequest: SignInCodeRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Session>(
      {url: `/auth/code/verify`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: signInCodeRequest, signal
    },
      options);
    }




export const getVerifySignInCodeMutationKey = () => ['verifySignInCode'] as const;

export const getVerifySignInCodeMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof verifySignInCode>>, TError,VerifySignInCodeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof verifySignInCode>>, TError,VerifySignInCodeMutationVariables, TContext> => {

const mutationKey = getVerifySignInCodeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof verifySignInCode>>, VerifySignInCodeMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  verifySignInCode(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type VerifySignInCodeMutationResult = NonNullable<Awaited<ReturnType<typeof verifySignInCode>>>
    export type VerifySignInCodeMutationBody = SignInCodeRequest
    export type VerifySignInCodeMutationError = ErrorType<ErrorResponse>
    export type VerifySignInCodeMutationVariables = {data: SignInCodeRequest}

    /** Errors: 400 `invalid_code` or `code_expired`, 429 `rate_limited`. */
export const useVerifySignInCode = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof verifySignInCode>>, TError,VerifySignInCodeMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof verifySignInCode>>,
        TError,
        VerifySignInCodeMutationVariables,
        TContext
      > => {
      return useMutation(getVerifySignInCodeMutationOptions(options), queryClient);
    }

/**
 * Revoke this device's bearer token and push token.
 */
export const signOut = (

 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/auth/signout`, method: 'POST', signal
    },
      options);
    }




export const getSignOutMutationKey = () => ['signOut'] as const;

export const getSignOutMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signOut>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof signOut>>, TError,void, TContext> => {

const mutationKey = getSignOutMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof signOut>>, void> = () => {


          return  signOut(requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SignOutMutationResult = NonNullable<Awaited<ReturnType<typeof signOut>>>

    export type SignOutMutationError = ErrorType<ErrorResponse>


    /** Revoke this device's bearer token and push token. */
export const useSignOut = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signOut>>, TError,void, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof signOut>>,
        TError,
        void,
        TContext
      > => {
      return useMutation(getSignOutMutationOptions(options), queryClient);
    }

/**
 * Clips grouped by product, newest product and newest clip first.
 */
export const listClips = (
    params?: ListClipsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PaginatedClipList>(
      {url: `/clips`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListClipsQueryKey = (params?: ListClipsParams,) => {
    const queryKey = [
    `/clips`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listClips>>, ErrorType<ErrorResponse>>;
    }


export const getListClipsQueryOptions = <TData = Awaited<ReturnType<typeof listClips>>, TError = ErrorType<ErrorResponse>>(params?: ListClipsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listClips>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListClipsQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listClips>>> = ({ signal }) => listClips(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listClips>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listClips>>, TError> }
}

export type ListClipsQueryResult = NonNullable<Awaited<ReturnType<typeof listClips>>>
export type ListClipsQueryError = ErrorType<ErrorResponse>


/** Clips grouped by product, newest product and newest clip first. */
export function useListClips<TData = Awaited<ReturnType<typeof listClips>>, TError = ErrorType<ErrorResponse>>(
 params: undefined |  ListClipsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listClips>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listClips>>,
          TError,
          Awaited<ReturnType<typeof listClips>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listClips>>, TError> }
/** Clips grouped by product, newest product and newest clip first. */
export function useListClips<TData = Awaited<ReturnType<typeof listClips>>, TError = ErrorType<ErrorResponse>>(
 params?: ListClipsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listClips>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listClips>>,
          TError,
          Awaited<ReturnType<typeof listClips>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listClips>>, TError> }
/** Clips grouped by product, newest product and newest clip first. */
export function useListClips<TData = Awaited<ReturnType<typeof listClips>>, TError = ErrorType<ErrorResponse>>(
 params?: ListClipsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listClips>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listClips>>, TError> }
/** Clips grouped by product, newest product and newest clip first. */
export function useListClips<TData = Awaited<ReturnType<typeof listClips>>, TError = ErrorType<ErrorResponse>>(
 params?: ListClipsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listClips>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listClips>>, TError> } {

  const queryOptions = getListClipsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listClips>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







/**
 * Errors: 400 `not_video`, `too_short` or `too_long`, 409 `upload_incomplete`.
 */
export const createClip = (
    newClipRequest: NewClipRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Clip>(
      {url: `/clips`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newClipRequest, signal
    },
      options);
    }




export const getCreateClipMutationKey = () => ['createClip'] as const;

export const getCreateClipMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createClip>>, TError,CreateClipMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof createClip>>, TError,CreateClipMutationVariables, TContext> => {

const mutationKey = getCreateClipMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createClip>>, CreateClipMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  createClip(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CreateClipMutationResult = NonNullable<Awaited<ReturnType<typeof createClip>>>
    export type CreateClipMutationBody = NewClipRequest
    export type CreateClipMutationError = ErrorType<ErrorResponse>
    export type CreateClipMutationVariables = {data: NewClipRequest}

    /** Errors: 400 `not_video`, `too_short` or `too_long`, 409 `upload_incomplete`. */
export const useCreateClip = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createClip>>, TError,CreateClipMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createClip>>,
        TError,
        CreateClipMutationVariables,
        TContext
      > => {
      return useMutation(getCreateClipMutationOptions(options), queryClient);
    }

export const getClip = (
    clipId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Clip>(
      {url: `/clips/${clipId}`, method: 'GET', signal
    },
      options);
    }




export const getGetClipQueryKey = (clipId: string,) => {
    const queryKey = [
    `/clips/${clipId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getClip>>, ErrorType<ErrorResponse>>;
    }


export const getGetClipQueryOptions = <TData = Awaited<ReturnType<typeof getClip>>, TError = ErrorType<ErrorResponse>>(clipId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getClip>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetClipQueryKey(clipId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getClip>>> = ({ signal }) => getClip(clipId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: clipId !== null && clipId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getClip>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getClip>>, TError> }
}

export type GetClipQueryResult = NonNullable<Awaited<ReturnType<typeof getClip>>>
export type GetClipQueryError = ErrorType<ErrorResponse>


export function useGetClip<TData = Awaited<ReturnType<typeof getClip>>, TError = ErrorType<ErrorResponse>>(
 clipId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getClip>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getClip>>,
          TError,
          Awaited<ReturnType<typeof getClip>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getClip>>, TError> }
export function useGetClip<TData = Awaited<ReturnType<typeof getClip>>, TError = ErrorType<ErrorResponse>>(
 clipId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getClip>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getClip>>,
          TError,
          Awaited<ReturnType<typeof getClip>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getClip>>, TError> }
export function useGetClip<TData = Awaited<ReturnType<typeof getClip>>, TError = ErrorType<ErrorResponse>>(
 clipId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getClip>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getClip>>, TError> }
export function useGetClip<TData = Awaited<ReturnType<typeof getClip>>, TError = ErrorType<ErrorResponse>>(
 clipId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getClip>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getClip>>, TError> } {

  const queryOptions = getGetClipQueryOptions(clipId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getClip>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const updateClip = (
    clipId: string,
    patchedClipUpdateRequest?: PatchedClipUpdateRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Clip>(
      {url: `/clips/${clipId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: patchedClipUpdateRequest, signal
    },
      options);
    }




export const getUpdateClipMutationKey = () => ['updateClip'] as const;

export const getUpdateClipMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateClip>>, TError,UpdateClipMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof updateClip>>, TError,UpdateClipMutationVariables, TContext> => {

const mutationKey = getUpdateClipMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof updateClip>>, UpdateClipMutationVariables> = (props) => {
          const {clipId,data} = props ?? {};

          return  updateClip(clipId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type UpdateClipMutationResult = NonNullable<Awaited<ReturnType<typeof updateClip>>>
    export type UpdateClipMutationBody = PatchedClipUpdateRequest | undefined
    export type UpdateClipMutationError = ErrorType<ErrorResponse>
    export type UpdateClipMutationVariables = {clipId: string;data?: PatchedClipUpdateRequest}

    export const useUpdateClip = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateClip>>, TError,UpdateClipMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof updateClip>>,
        TError,
        UpdateClipMutationVariables,
        TContext
      > => {
      return useMutation(getUpdateClipMutationOptions(options), queryClient);
    }

/**
 * Errors: 409 `clip_in_use`.
 */
export const deleteClip = (
    clipId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/clips/${clipId}`, method: 'DELETE', signal
    },
      options);
    }




export const getDeleteClipMutationKey = () => ['deleteClip'] as const;

export const getDeleteClipMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteClip>>, TError,DeleteClipMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deleteClip>>, TError,DeleteClipMutationVariables, TContext> => {

const mutationKey = getDeleteClipMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deleteClip>>, DeleteClipMutationVariables> = (props) => {
          const {clipId} = props ?? {};

          return  deleteClip(clipId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type DeleteClipMutationResult = NonNullable<Awaited<ReturnType<typeof deleteClip>>>

    export type DeleteClipMutationError = ErrorType<ErrorResponse>
    export type DeleteClipMutationVariables = {clipId: string}

    /** Errors: 409 `clip_in_use`. */
export const useDeleteClip = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteClip>>, TError,DeleteClipMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deleteClip>>,
        TError,
        DeleteClipMutationVariables,
        TContext
      > => {
      return useMutation(getDeleteClipMutationOptions(options), queryClient);
    }

export const getClipUsage = (
    clipId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ClipUsage>(
      {url: `/clips/${clipId}/usage`, method: 'GET', signal
    },
      options);
    }




export const getGetClipUsageQueryKey = (clipId: string,) => {
    const queryKey = [
    `/clips/${clipId}/usage`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getClipUsage>>, ErrorType<ErrorResponse>>;
    }


export const getGetClipUsageQueryOptions = <TData = Awaited<ReturnType<typeof getClipUsage>>, TError = ErrorType<ErrorResponse>>(clipId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getClipUsage>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetClipUsageQueryKey(clipId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getClipUsage>>> = ({ signal }) => getClipUsage(clipId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: clipId !== null && clipId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getClipUsage>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getClipUsage>>, TError> }
}

export type GetClipUsageQueryResult = NonNullable<Awaited<ReturnType<typeof getClipUsage>>>
export type GetClipUsageQueryError = ErrorType<ErrorResponse>


export function useGetClipUsage<TData = Awaited<ReturnType<typeof getClipUsage>>, TError = ErrorType<ErrorResponse>>(
 clipId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getClipUsage>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getClipUsage>>,
          TError,
          Awaited<ReturnType<typeof getClipUsage>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getClipUsage>>, TError> }
export function useGetClipUsage<TData = Awaited<ReturnType<typeof getClipUsage>>, TError = ErrorType<ErrorResponse>>(
 clipId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getClipUsage>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getClipUsage>>,
          TError,
          Awaited<ReturnType<typeof getClipUsage>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getClipUsage>>, TError> }
export function useGetClipUsage<TData = Awaited<ReturnType<typeof getClipUsage>>, TError = ErrorType<ErrorResponse>>(
 clipId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getClipUsage>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getClipUsage>>, TError> }
export function useGetClipUsage<TData = Awaited<ReturnType<typeof getClipUsage>>, TError = ErrorType<ErrorResponse>>(
 clipId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getClipUsage>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getClipUsage>>, TError> } {

  const queryOptions = getGetClipUsageQueryOptions(clipId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getClipUsage>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const getConfig = (

 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Config>(
      {url: `/config`, method: 'GET', signal
    },
      options);
    }




export const getGetConfigQueryKey = () => {
    const queryKey = [
    `/config`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getConfig>>, ErrorType<ErrorResponse>>;
    }


export const getGetConfigQueryOptions = <TData = Awaited<ReturnType<typeof getConfig>>, TError = ErrorType<ErrorResponse>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getConfig>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetConfigQueryKey();



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getConfig>>> = ({ signal }) => getConfig(requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getConfig>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getConfig>>, TError> }
}

export type GetConfigQueryResult = NonNullable<Awaited<ReturnType<typeof getConfig>>>
export type GetConfigQueryError = ErrorType<ErrorResponse>


export function useGetConfig<TData = Awaited<ReturnType<typeof getConfig>>, TError = ErrorType<ErrorResponse>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getConfig>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getConfig>>,
          TError,
          Awaited<ReturnType<typeof getConfig>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getConfig>>, TError> }
export function useGetConfig<TData = Awaited<ReturnType<typeof getConfig>>, TError = ErrorType<ErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getConfig>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getConfig>>,
          TError,
          Awaited<ReturnType<typeof getConfig>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getConfig>>, TError> }
export function useGetConfig<TData = Awaited<ReturnType<typeof getConfig>>, TError = ErrorType<ErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getConfig>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getConfig>>, TError> }
export function useGetConfig<TData = Awaited<ReturnType<typeof getConfig>>, TError = ErrorType<ErrorResponse>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getConfig>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getConfig>>, TError> } {

  const queryOptions = getGetConfigQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getConfig>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const listLedgerEntries = (
    params?: ListLedgerEntriesParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PaginatedLedgerEntryList>(
      {url: `/credits/ledger`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListLedgerEntriesQueryKey = (params?: ListLedgerEntriesParams,) => {
    const queryKey = [
    `/credits/ledger`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listLedgerEntries>>, ErrorType<ErrorResponse>>;
    }


export const getListLedgerEntriesQueryOptions = <TData = Awaited<ReturnType<typeof listLedgerEntries>>, TError = ErrorType<ErrorResponse>>(params?: ListLedgerEntriesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLedgerEntries>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListLedgerEntriesQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listLedgerEntries>>> = ({ signal }) => listLedgerEntries(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listLedgerEntries>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listLedgerEntries>>, TError> }
}

export type ListLedgerEntriesQueryResult = NonNullable<Awaited<ReturnType<typeof listLedgerEntries>>>
export type ListLedgerEntriesQueryError = ErrorType<ErrorResponse>


export function useListLedgerEntries<TData = Awaited<ReturnType<typeof listLedgerEntries>>, TError = ErrorType<ErrorResponse>>(
 params: undefined |  ListLedgerEntriesParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLedgerEntries>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listLedgerEntries>>,
          TError,
          Awaited<ReturnType<typeof listLedgerEntries>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listLedgerEntries>>, TError> }
export function useListLedgerEntries<TData = Awaited<ReturnType<typeof listLedgerEntries>>, TError = ErrorType<ErrorResponse>>(
 params?: ListLedgerEntriesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLedgerEntries>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listLedgerEntries>>,
          TError,
          Awaited<ReturnType<typeof listLedgerEntries>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listLedgerEntries>>, TError> }
export function useListLedgerEntries<TData = Awaited<ReturnType<typeof listLedgerEntries>>, TError = ErrorType<ErrorResponse>>(
 params?: ListLedgerEntriesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLedgerEntries>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listLedgerEntries>>, TError> }
export function useListLedgerEntries<TData = Awaited<ReturnType<typeof listLedgerEntries>>, TError = ErrorType<ErrorResponse>>(
 params?: ListLedgerEntriesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listLedgerEntries>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listLedgerEntries>>, TError> } {

  const queryOptions = getListLedgerEntriesQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listLedgerEntries>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const getJob = (
    jobId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Job>(
      {url: `/jobs/${jobId}`, method: 'GET', signal
    },
      options);
    }




export const getGetJobQueryKey = (jobId: string,) => {
    const queryKey = [
    `/jobs/${jobId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getJob>>, ErrorType<ErrorResponse>>;
    }


export const getGetJobQueryOptions = <TData = Awaited<ReturnType<typeof getJob>>, TError = ErrorType<ErrorResponse>>(jobId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getJob>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetJobQueryKey(jobId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getJob>>> = ({ signal }) => getJob(jobId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: jobId !== null && jobId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getJob>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getJob>>, TError> }
}

export type GetJobQueryResult = NonNullable<Awaited<ReturnType<typeof getJob>>>
export type GetJobQueryError = ErrorType<ErrorResponse>


export function useGetJob<TData = Awaited<ReturnType<typeof getJob>>, TError = ErrorType<ErrorResponse>>(
 jobId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getJob>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getJob>>,
          TError,
          Awaited<ReturnType<typeof getJob>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getJob>>, TError> }
export function useGetJob<TData = Awaited<ReturnType<typeof getJob>>, TError = ErrorType<ErrorResponse>>(
 jobId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getJob>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getJob>>,
          TError,
          Awaited<ReturnType<typeof getJob>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getJob>>, TError> }
export function useGetJob<TData = Awaited<ReturnType<typeof getJob>>, TError = ErrorType<ErrorResponse>>(
 jobId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getJob>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getJob>>, TError> }
export function useGetJob<TData = Awaited<ReturnType<typeof getJob>>, TError = ErrorType<ErrorResponse>>(
 jobId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getJob>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getJob>>, TError> } {

  const queryOptions = getGetJobQueryOptions(jobId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getJob>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const listProducts = (
    params?: ListProductsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PaginatedProductList>(
      {url: `/products`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListProductsQueryKey = (params?: ListProductsParams,) => {
    const queryKey = [
    `/products`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listProducts>>, ErrorType<ErrorResponse>>;
    }


export const getListProductsQueryOptions = <TData = Awaited<ReturnType<typeof listProducts>>, TError = ErrorType<ErrorResponse>>(params?: ListProductsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProducts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListProductsQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listProducts>>> = ({ signal }) => listProducts(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listProducts>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listProducts>>, TError> }
}

export type ListProductsQueryResult = NonNullable<Awaited<ReturnType<typeof listProducts>>>
export type ListProductsQueryError = ErrorType<ErrorResponse>


export function useListProducts<TData = Awaited<ReturnType<typeof listProducts>>, TError = ErrorType<ErrorResponse>>(
 params: undefined |  ListProductsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProducts>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listProducts>>,
          TError,
          Awaited<ReturnType<typeof listProducts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listProducts>>, TError> }
export function useListProducts<TData = Awaited<ReturnType<typeof listProducts>>, TError = ErrorType<ErrorResponse>>(
 params?: ListProductsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProducts>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listProducts>>,
          TError,
          Awaited<ReturnType<typeof listProducts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listProducts>>, TError> }
export function useListProducts<TData = Awaited<ReturnType<typeof listProducts>>, TError = ErrorType<ErrorResponse>>(
 params?: ListProductsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProducts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listProducts>>, TError> }
export function useListProducts<TData = Awaited<ReturnType<typeof listProducts>>, TError = ErrorType<ErrorResponse>>(
 params?: ListProductsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProducts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listProducts>>, TError> } {

  const queryOptions = getListProductsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listProducts>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const createProduct = (
    newProductRequest: NewProductRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Product>(
      {url: `/products`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newProductRequest, signal
    },
      options);
    }




export const getCreateProductMutationKey = () => ['createProduct'] as const;

export const getCreateProductMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createProduct>>, TError,CreateProductMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof createProduct>>, TError,CreateProductMutationVariables, TContext> => {

const mutationKey = getCreateProductMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createProduct>>, CreateProductMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  createProduct(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CreateProductMutationResult = NonNullable<Awaited<ReturnType<typeof createProduct>>>
    export type CreateProductMutationBody = NewProductRequest
    export type CreateProductMutationError = ErrorType<ErrorResponse>
    export type CreateProductMutationVariables = {data: NewProductRequest}

    export const useCreateProduct = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createProduct>>, TError,CreateProductMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createProduct>>,
        TError,
        CreateProductMutationVariables,
        TContext
      > => {
      return useMutation(getCreateProductMutationOptions(options), queryClient);
    }

export const getProduct = (
    productId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Product>(
      {url: `/products/${productId}`, method: 'GET', signal
    },
      options);
    }




export const getGetProductQueryKey = (productId: string,) => {
    const queryKey = [
    `/products/${productId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getProduct>>, ErrorType<ErrorResponse>>;
    }


export const getGetProductQueryOptions = <TData = Awaited<ReturnType<typeof getProduct>>, TError = ErrorType<ErrorResponse>>(productId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProduct>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetProductQueryKey(productId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getProduct>>> = ({ signal }) => getProduct(productId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: productId !== null && productId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getProduct>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getProduct>>, TError> }
}

export type GetProductQueryResult = NonNullable<Awaited<ReturnType<typeof getProduct>>>
export type GetProductQueryError = ErrorType<ErrorResponse>


export function useGetProduct<TData = Awaited<ReturnType<typeof getProduct>>, TError = ErrorType<ErrorResponse>>(
 productId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProduct>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getProduct>>,
          TError,
          Awaited<ReturnType<typeof getProduct>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getProduct>>, TError> }
export function useGetProduct<TData = Awaited<ReturnType<typeof getProduct>>, TError = ErrorType<ErrorResponse>>(
 productId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProduct>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getProduct>>,
          TError,
          Awaited<ReturnType<typeof getProduct>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getProduct>>, TError> }
export function useGetProduct<TData = Awaited<ReturnType<typeof getProduct>>, TError = ErrorType<ErrorResponse>>(
 productId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProduct>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getProduct>>, TError> }
export function useGetProduct<TData = Awaited<ReturnType<typeof getProduct>>, TError = ErrorType<ErrorResponse>>(
 productId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProduct>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getProduct>>, TError> } {

  const queryOptions = getGetProductQueryOptions(productId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getProduct>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







export const updateProduct = (
    productId: string,
    patchedProductInputRequest?: PatchedProductInputRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Product>(
      {url: `/products/${productId}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: patchedProductInputRequest, signal
    },
      options);
    }




export const getUpdateProductMutationKey = () => ['updateProduct'] as const;

export const getUpdateProductMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateProduct>>, TError,UpdateProductMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof updateProduct>>, TError,UpdateProductMutationVariables, TContext> => {

const mutationKey = getUpdateProductMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof updateProduct>>, UpdateProductMutationVariables> = (props) => {
          const {productId,data} = props ?? {};

          return  updateProduct(productId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type UpdateProductMutationResult = NonNullable<Awaited<ReturnType<typeof updateProduct>>>
    export type UpdateProductMutationBody = PatchedProductInputRequest | undefined
    export type UpdateProductMutationError = ErrorType<ErrorResponse>
    export type UpdateProductMutationVariables = {productId: string;data?: PatchedProductInputRequest}

    export const useUpdateProduct = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateProduct>>, TError,UpdateProductMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof updateProduct>>,
        TError,
        UpdateProductMutationVariables,
        TContext
      > => {
      return useMutation(getUpdateProductMutationOptions(options), queryClient);
    }

/**
 * Remove the product from the list. Its clips and ads stay, and it can still be read.
 */
export const archiveProduct = (
    productId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/products/${productId}`, method: 'DELETE', signal
    },
      options);
    }




export const getArchiveProductMutationKey = () => ['archiveProduct'] as const;

export const getArchiveProductMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof archiveProduct>>, TError,ArchiveProductMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof archiveProduct>>, TError,ArchiveProductMutationVariables, TContext> => {

const mutationKey = getArchiveProductMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof archiveProduct>>, ArchiveProductMutationVariables> = (props) => {
          const {productId} = props ?? {};

          return  archiveProduct(productId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ArchiveProductMutationResult = NonNullable<Awaited<ReturnType<typeof archiveProduct>>>

    export type ArchiveProductMutationError = ErrorType<ErrorResponse>
    export type ArchiveProductMutationVariables = {productId: string}

    /** Remove the product from the list. Its clips and ads stay, and it can still be read. */
export const useArchiveProduct = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof archiveProduct>>, TError,ArchiveProductMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof archiveProduct>>,
        TError,
        ArchiveProductMutationVariables,
        TContext
      > => {
      return useMutation(getArchiveProductMutationOptions(options), queryClient);
    }

/**
 * Read a shop page without saving anything. Errors: 422 `lookup_failed`.
 */
export const lookUpProduct = (
    productLookupRequest: ProductLookupRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<ProductPage>(
      {url: `/products/lookup`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: productLookupRequest, signal
    },
      options);
    }




export const getLookUpProductMutationKey = () => ['lookUpProduct'] as const;

export const getLookUpProductMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof lookUpProduct>>, TError,LookUpProductMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof lookUpProduct>>, TError,LookUpProductMutationVariables, TContext> => {

const mutationKey = getLookUpProductMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof lookUpProduct>>, LookUpProductMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  lookUpProduct(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type LookUpProductMutationResult = NonNullable<Awaited<ReturnType<typeof lookUpProduct>>>
    export type LookUpProductMutationBody = ProductLookupRequest
    export type LookUpProductMutationError = ErrorType<ErrorResponse>
    export type LookUpProductMutationVariables = {data: ProductLookupRequest}

    /** Read a shop page without saving anything. Errors: 422 `lookup_failed`. */
export const useLookUpProduct = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof lookUpProduct>>, TError,LookUpProductMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof lookUpProduct>>,
        TError,
        LookUpProductMutationVariables,
        TContext
      > => {
      return useMutation(getLookUpProductMutationOptions(options), queryClient);
    }

export const listProjects = (
    params?: ListProjectsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PaginatedProjectList>(
      {url: `/projects`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListProjectsQueryKey = (params?: ListProjectsParams,) => {
    const queryKey = [
    `/projects`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listProjects>>, ErrorType<ErrorResponse>>;
    }


export const getListProjectsQueryOptions = <TData = Awaited<ReturnType<typeof listProjects>>, TError = ErrorType<ErrorResponse>>(params?: ListProjectsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProjects>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListProjectsQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listProjects>>> = ({ signal }) => listProjects(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listProjects>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listProjects>>, TError> }
}

export type ListProjectsQueryResult = NonNullable<Awaited<ReturnType<typeof listProjects>>>
export type ListProjectsQueryError = ErrorType<ErrorResponse>


export function useListProjects<TData = Awaited<ReturnType<typeof listProjects>>, TError = ErrorType<ErrorResponse>>(
 params: undefined |  ListProjectsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProjects>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listProjects>>,
          TError,
          Awaited<ReturnType<typeof listProjects>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listProjects>>, TError> }
export function useListProjects<TData = Awaited<ReturnType<typeof listProjects>>, TError = ErrorType<ErrorResponse>>(
 params?: ListProjectsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProjects>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listProjects>>,
          TError,
          Awaited<ReturnType<typeof listProjects>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listProjects>>, TError> }
export function useListProjects<TData = Awaited<ReturnType<typeof listProjects>>, TError = ErrorType<ErrorResponse>>(
 params?: ListProjectsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProjects>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listProjects>>, TError> }
export function useListProjects<TData = Awaited<ReturnType<typeof listProjects>>, TError = ErrorType<ErrorResponse>>(
 params?: ListProjectsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listProjects>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listProjects>>, TError> } {

  const queryOptions = getListProjectsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listProjects>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







/**
 * Charge for the ads and start them. Clips may still be in ingest.
 *
 * Errors: 400 `invalid_trim`, `not_video` or `talking_too_long`, 402 `insufficient_credits`,
 * 409 `voice_not_ready` or `voice_deleted`.
 */
export const createProject = (
    newProjectRequest: NewProjectRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Project>(
      {url: `/projects`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newProjectRequest, signal
    },
      options);
    }




export const getCreateProjectMutationKey = () => ['createProject'] as const;

export const getCreateProjectMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createProject>>, TError,CreateProjectMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof createProject>>, TError,CreateProjectMutationVariables, TContext> => {

const mutationKey = getCreateProjectMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createProject>>, CreateProjectMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  createProject(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CreateProjectMutationResult = NonNullable<Awaited<ReturnType<typeof createProject>>>
    export type CreateProjectMutationBody = NewProjectRequest
    export type CreateProjectMutationError = ErrorType<ErrorResponse>
    export type CreateProjectMutationVariables = {data: NewProjectRequest}

    /**
 * Charge for the ads and start them. Clips may still be in ingest.
 *
 * Errors: 400 `invalid_trim`, `not_video` or `talking_too_long`, 402 `insufficient_credits`,
 * 409 `voice_not_ready` or `voice_deleted`.
 */
export const useCreateProject = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createProject>>, TError,CreateProjectMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createProject>>,
        TError,
        CreateProjectMutationVariables,
        TContext
      > => {
      return useMutation(getCreateProjectMutationOptions(options), queryClient);
    }

export const getProject = (
    projectId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Project>(
      {url: `/projects/${projectId}`, method: 'GET', signal
    },
      options);
    }




export const getGetProjectQueryKey = (projectId: string,) => {
    const queryKey = [
    `/projects/${projectId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getProject>>, ErrorType<ErrorResponse>>;
    }


export const getGetProjectQueryOptions = <TData = Awaited<ReturnType<typeof getProject>>, TError = ErrorType<ErrorResponse>>(projectId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProject>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetProjectQueryKey(projectId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getProject>>> = ({ signal }) => getProject(projectId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: projectId !== null && projectId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getProject>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getProject>>, TError> }
}

export type GetProjectQueryResult = NonNullable<Awaited<ReturnType<typeof getProject>>>
export type GetProjectQueryError = ErrorType<ErrorResponse>


export function useGetProject<TData = Awaited<ReturnType<typeof getProject>>, TError = ErrorType<ErrorResponse>>(
 projectId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProject>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getProject>>,
          TError,
          Awaited<ReturnType<typeof getProject>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getProject>>, TError> }
export function useGetProject<TData = Awaited<ReturnType<typeof getProject>>, TError = ErrorType<ErrorResponse>>(
 projectId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProject>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getProject>>,
          TError,
          Awaited<ReturnType<typeof getProject>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getProject>>, TError> }
export function useGetProject<TData = Awaited<ReturnType<typeof getProject>>, TError = ErrorType<ErrorResponse>>(
 projectId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProject>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getProject>>, TError> }
export function useGetProject<TData = Awaited<ReturnType<typeof getProject>>, TError = ErrorType<ErrorResponse>>(
 projectId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getProject>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getProject>>, TError> } {

  const queryOptions = getGetProjectQueryOptions(projectId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getProject>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







/**
 * Delete the project and its ads, and refund unfinished work.
 */
export const deleteProject = (
    projectId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/projects/${projectId}`, method: 'DELETE', signal
    },
      options);
    }




export const getDeleteProjectMutationKey = () => ['deleteProject'] as const;

export const getDeleteProjectMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteProject>>, TError,DeleteProjectMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deleteProject>>, TError,DeleteProjectMutationVariables, TContext> => {

const mutationKey = getDeleteProjectMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deleteProject>>, DeleteProjectMutationVariables> = (props) => {
          const {projectId} = props ?? {};

          return  deleteProject(projectId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type DeleteProjectMutationResult = NonNullable<Awaited<ReturnType<typeof deleteProject>>>

    export type DeleteProjectMutationError = ErrorType<ErrorResponse>
    export type DeleteProjectMutationVariables = {projectId: string}

    /** Delete the project and its ads, and refund unfinished work. */
export const useDeleteProject = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteProject>>, TError,DeleteProjectMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deleteProject>>,
        TError,
        DeleteProjectMutationVariables,
        TContext
      > => {
      return useMutation(getDeleteProjectMutationOptions(options), queryClient);
    }

/**
 * Verify a receipt and grant its credits. A repeat answers 200 and grants nothing.
 *
 * Errors: 400 `invalid_receipt` or `unknown_product`, 409 `purchase_not_paid` or
 * `purchase_of_another_account`, 503 `store_unavailable`.
 */
export const createPurchase = (
    receiptRequest: ReceiptRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Redemption>(
      {url: `/purchases`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: receiptRequest, signal
    },
      options);
    }




export const getCreatePurchaseMutationKey = () => ['createPurchase'] as const;

export const getCreatePurchaseMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createPurchase>>, TError,CreatePurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof createPurchase>>, TError,CreatePurchaseMutationVariables, TContext> => {

const mutationKey = getCreatePurchaseMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createPurchase>>, CreatePurchaseMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  createPurchase(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CreatePurchaseMutationResult = NonNullable<Awaited<ReturnType<typeof createPurchase>>>
    export type CreatePurchaseMutationBody = ReceiptRequest
    export type CreatePurchaseMutationError = ErrorType<ErrorResponse>
    export type CreatePurchaseMutationVariables = {data: ReceiptRequest}

    /**
 * Verify a receipt and grant its credits. A repeat answers 200 and grants nothing.
 *
 * Errors: 400 `invalid_receipt` or `unknown_product`, 409 `purchase_not_paid` or
 * `purchase_of_another_account`, 503 `store_unavailable`.
 */
export const useCreatePurchase = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createPurchase>>, TError,CreatePurchaseMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createPurchase>>,
        TError,
        CreatePurchaseMutationVariables,
        TContext
      > => {
      return useMutation(getCreatePurchaseMutationOptions(options), queryClient);
    }

/**
 * Called by the App Store, whose signature authenticates the request.
 */
export const receiveAppStoreNotification = (
    appStoreNotificationRequest: AppStoreNotificationRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/store/app-store-notifications`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: appStoreNotificationRequest, signal
    },
      options);
    }




export const getReceiveAppStoreNotificationMutationKey = () => ['receiveAppStoreNotification'] as const;

export const getReceiveAppStoreNotificationMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof receiveAppStoreNotification>>, TError,ReceiveAppStoreNotificationMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof receiveAppStoreNotification>>, TError,ReceiveAppStoreNotificationMutationVariables, TContext> => {

const mutationKey = getReceiveAppStoreNotificationMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof receiveAppStoreNotification>>, ReceiveAppStoreNotificationMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  receiveAppStoreNotification(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ReceiveAppStoreNotificationMutationResult = NonNullable<Awaited<ReturnType<typeof receiveAppStoreNotification>>>
    export type ReceiveAppStoreNotificationMutationBody = AppStoreNotificationRequest
    export type ReceiveAppStoreNotificationMutationError = ErrorType<ErrorResponse>
    export type ReceiveAppStoreNotificationMutationVariables = {data: AppStoreNotificationRequest}

    /** Called by the App Store, whose signature authenticates the request. */
export const useReceiveAppStoreNotification = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof receiveAppStoreNotification>>, TError,ReceiveAppStoreNotificationMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof receiveAppStoreNotification>>,
        TError,
        ReceiveAppStoreNotificationMutationVariables,
        TContext
      > => {
      return useMutation(getReceiveAppStoreNotificationMutationOptions(options), queryClient);
    }

export const listStoreProducts = (
    params?: ListStoreProductsParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<StoreProductList>(
      {url: `/store/products`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListStoreProductsQueryKey = (params?: ListStoreProductsParams,) => {
    const queryKey = [
    `/store/products`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listStoreProducts>>, ErrorType<ErrorResponse>>;
    }


export const getListStoreProductsQueryOptions = <TData = Awaited<ReturnType<typeof listStoreProducts>>, TError = ErrorType<ErrorResponse>>(params?: ListStoreProductsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listStoreProducts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListStoreProductsQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listStoreProducts>>> = ({ signal }) => listStoreProducts(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listStoreProducts>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listStoreProducts>>, TError> }
}

export type ListStoreProductsQueryResult = NonNullable<Awaited<ReturnType<typeof listStoreProducts>>>
export type ListStoreProductsQueryError = ErrorType<ErrorResponse>


export function useListStoreProducts<TData = Awaited<ReturnType<typeof listStoreProducts>>, TError = ErrorType<ErrorResponse>>(
 params: undefined |  ListStoreProductsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listStoreProducts>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listStoreProducts>>,
          TError,
          Awaited<ReturnType<typeof listStoreProducts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listStoreProducts>>, TError> }
export function useListStoreProducts<TData = Awaited<ReturnType<typeof listStoreProducts>>, TError = ErrorType<ErrorResponse>>(
 params?: ListStoreProductsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listStoreProducts>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listStoreProducts>>,
          TError,
          Awaited<ReturnType<typeof listStoreProducts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listStoreProducts>>, TError> }
export function useListStoreProducts<TData = Awaited<ReturnType<typeof listStoreProducts>>, TError = ErrorType<ErrorResponse>>(
 params?: ListStoreProductsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listStoreProducts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listStoreProducts>>, TError> }
export function useListStoreProducts<TData = Awaited<ReturnType<typeof listStoreProducts>>, TError = ErrorType<ErrorResponse>>(
 params?: ListStoreProductsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listStoreProducts>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listStoreProducts>>, TError> } {

  const queryOptions = getListStoreProductsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listStoreProducts>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







/**
 * Errors: 400 `too_large`, 409 `storage_full` or `too_many_uploads`.
 */
export const createUpload = (
    newUploadRequest: NewUploadRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Upload>(
      {url: `/uploads`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newUploadRequest, signal
    },
      options);
    }




export const getCreateUploadMutationKey = () => ['createUpload'] as const;

export const getCreateUploadMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createUpload>>, TError,CreateUploadMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof createUpload>>, TError,CreateUploadMutationVariables, TContext> => {

const mutationKey = getCreateUploadMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createUpload>>, CreateUploadMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  createUpload(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CreateUploadMutationResult = NonNullable<Awaited<ReturnType<typeof createUpload>>>
    export type CreateUploadMutationBody = NewUploadRequest
    export type CreateUploadMutationError = ErrorType<ErrorResponse>
    export type CreateUploadMutationVariables = {data: NewUploadRequest}

    /** Errors: 400 `too_large`, 409 `storage_full` or `too_many_uploads`. */
export const useCreateUpload = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createUpload>>, TError,CreateUploadMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createUpload>>,
        TError,
        CreateUploadMutationVariables,
        TContext
      > => {
      return useMutation(getCreateUploadMutationOptions(options), queryClient);
    }

/**
 * An upload that has expired, or whose file has been used, gives 404.
 */
export const getUpload = (
    uploadId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Upload>(
      {url: `/uploads/${uploadId}`, method: 'GET', signal
    },
      options);
    }




export const getGetUploadQueryKey = (uploadId: string,) => {
    const queryKey = [
    `/uploads/${uploadId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getUpload>>, ErrorType<ErrorResponse>>;
    }


export const getGetUploadQueryOptions = <TData = Awaited<ReturnType<typeof getUpload>>, TError = ErrorType<ErrorResponse>>(uploadId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUpload>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetUploadQueryKey(uploadId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getUpload>>> = ({ signal }) => getUpload(uploadId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: uploadId !== null && uploadId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getUpload>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getUpload>>, TError> }
}

export type GetUploadQueryResult = NonNullable<Awaited<ReturnType<typeof getUpload>>>
export type GetUploadQueryError = ErrorType<ErrorResponse>


/** An upload that has expired, or whose file has been used, gives 404. */
export function useGetUpload<TData = Awaited<ReturnType<typeof getUpload>>, TError = ErrorType<ErrorResponse>>(
 uploadId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUpload>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getUpload>>,
          TError,
          Awaited<ReturnType<typeof getUpload>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getUpload>>, TError> }
/** An upload that has expired, or whose file has been used, gives 404. */
export function useGetUpload<TData = Awaited<ReturnType<typeof getUpload>>, TError = ErrorType<ErrorResponse>>(
 uploadId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUpload>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getUpload>>,
          TError,
          Awaited<ReturnType<typeof getUpload>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getUpload>>, TError> }
/** An upload that has expired, or whose file has been used, gives 404. */
export function useGetUpload<TData = Awaited<ReturnType<typeof getUpload>>, TError = ErrorType<ErrorResponse>>(
 uploadId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUpload>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getUpload>>, TError> }
/** An upload that has expired, or whose file has been used, gives 404. */
export function useGetUpload<TData = Awaited<ReturnType<typeof getUpload>>, TError = ErrorType<ErrorResponse>>(
 uploadId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getUpload>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getUpload>>, TError> } {

  const queryOptions = getGetUploadQueryOptions(uploadId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getUpload>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







/**
 * Errors: 409 `offset_mismatch` with the right `offset_bytes`, 413 `chunk_too_large`.
 */
export const sendUploadChunk = (
    uploadId: string,
    params: SendUploadChunkParams,
    sendUploadChunkBody?: Blob,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Upload>(
      {url: `/uploads/${uploadId}`, method: 'PUT',
      headers: {'Content-Type': 'application/octet-stream', },
      data: sendUploadChunkBody,
        params, signal
    },
      options);
    }




export const getSendUploadChunkMutationKey = () => ['sendUploadChunk'] as const;

export const getSendUploadChunkMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof sendUploadChunk>>, TError,SendUploadChunkMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof sendUploadChunk>>, TError,SendUploadChunkMutationVariables, TContext> => {

const mutationKey = getSendUploadChunkMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof sendUploadChunk>>, SendUploadChunkMutationVariables> = (props) => {
          const {uploadId,params,data} = props ?? {};

          return  sendUploadChunk(uploadId,params,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SendUploadChunkMutationResult = NonNullable<Awaited<ReturnType<typeof sendUploadChunk>>>
    export type SendUploadChunkMutationBody = Blob | undefined
    export type SendUploadChunkMutationError = ErrorType<ErrorResponse>
    export type SendUploadChunkMutationVariables = {uploadId: string;params: SendUploadChunkParams;data?: Blob}

    /** Errors: 409 `offset_mismatch` with the right `offset_bytes`, 413 `chunk_too_large`. */
export const useSendUploadChunk = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof sendUploadChunk>>, TError,SendUploadChunkMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof sendUploadChunk>>,
        TError,
        SendUploadChunkMutationVariables,
        TContext
      > => {
      return useMutation(getSendUploadChunkMutationOptions(options), queryClient);
    }

export const cancelUpload = (
    uploadId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/uploads/${uploadId}`, method: 'DELETE', signal
    },
      options);
    }




export const getCancelUploadMutationKey = () => ['cancelUpload'] as const;

export const getCancelUploadMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelUpload>>, TError,CancelUploadMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof cancelUpload>>, TError,CancelUploadMutationVariables, TContext> => {

const mutationKey = getCancelUploadMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof cancelUpload>>, CancelUploadMutationVariables> = (props) => {
          const {uploadId} = props ?? {};

          return  cancelUpload(uploadId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CancelUploadMutationResult = NonNullable<Awaited<ReturnType<typeof cancelUpload>>>

    export type CancelUploadMutationError = ErrorType<ErrorResponse>
    export type CancelUploadMutationVariables = {uploadId: string}

    export const useCancelUpload = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelUpload>>, TError,CancelUploadMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof cancelUpload>>,
        TError,
        CancelUploadMutationVariables,
        TContext
      > => {
      return useMutation(getCancelUploadMutationOptions(options), queryClient);
    }

/**
 * Repeatable. Errors: 409 `upload_incomplete` with `offset_bytes`.
 */
export const completeUpload = (
    uploadId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Upload>(
      {url: `/uploads/${uploadId}/complete`, method: 'POST', signal
    },
      options);
    }




export const getCompleteUploadMutationKey = () => ['completeUpload'] as const;

export const getCompleteUploadMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof completeUpload>>, TError,CompleteUploadMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof completeUpload>>, TError,CompleteUploadMutationVariables, TContext> => {

const mutationKey = getCompleteUploadMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof completeUpload>>, CompleteUploadMutationVariables> = (props) => {
          const {uploadId} = props ?? {};

          return  completeUpload(uploadId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CompleteUploadMutationResult = NonNullable<Awaited<ReturnType<typeof completeUpload>>>

    export type CompleteUploadMutationError = ErrorType<ErrorResponse>
    export type CompleteUploadMutationVariables = {uploadId: string}

    /** Repeatable. Errors: 409 `upload_incomplete` with `offset_bytes`. */
export const useCompleteUpload = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof completeUpload>>, TError,CompleteUploadMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof completeUpload>>,
        TError,
        CompleteUploadMutationVariables,
        TContext
      > => {
      return useMutation(getCompleteUploadMutationOptions(options), queryClient);
    }

export const listVoices = (
    params?: ListVoicesParams,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PaginatedVoiceList>(
      {url: `/voices`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListVoicesQueryKey = (params?: ListVoicesParams,) => {
    const queryKey = [
    `/voices`, ...(params ? [params] : [])
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof listVoices>>, ErrorType<ErrorResponse>>;
    }


export const getListVoicesQueryOptions = <TData = Awaited<ReturnType<typeof listVoices>>, TError = ErrorType<ErrorResponse>>(params?: ListVoicesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVoices>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListVoicesQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listVoices>>> = ({ signal }) => listVoices(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listVoices>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listVoices>>, TError> }
}

export type ListVoicesQueryResult = NonNullable<Awaited<ReturnType<typeof listVoices>>>
export type ListVoicesQueryError = ErrorType<ErrorResponse>


export function useListVoices<TData = Awaited<ReturnType<typeof listVoices>>, TError = ErrorType<ErrorResponse>>(
 params: undefined |  ListVoicesParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVoices>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVoices>>,
          TError,
          Awaited<ReturnType<typeof listVoices>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listVoices>>, TError> }
export function useListVoices<TData = Awaited<ReturnType<typeof listVoices>>, TError = ErrorType<ErrorResponse>>(
 params?: ListVoicesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVoices>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVoices>>,
          TError,
          Awaited<ReturnType<typeof listVoices>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listVoices>>, TError> }
export function useListVoices<TData = Awaited<ReturnType<typeof listVoices>>, TError = ErrorType<ErrorResponse>>(
 params?: ListVoicesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVoices>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listVoices>>, TError> }
export function useListVoices<TData = Awaited<ReturnType<typeof listVoices>>, TError = ErrorType<ErrorResponse>>(
 params?: ListVoicesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVoices>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listVoices>>, TError> } {

  const queryOptions = getListVoicesQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof listVoices>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







/**
 * Start a clone from the spoken consent phrase, and delete an unfinished one.
 *
 * The status becomes `recording` once the phrase is verified, or `failed`.
 * Errors: 400 `consent_required`, 409 `too_many_voices` or `upload_incomplete`.
 */
export const createVoice = (
    newVoiceRequest: NewVoiceRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Voice>(
      {url: `/voices`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newVoiceRequest, signal
    },
      options);
    }




export const getCreateVoiceMutationKey = () => ['createVoice'] as const;

export const getCreateVoiceMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createVoice>>, TError,CreateVoiceMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof createVoice>>, TError,CreateVoiceMutationVariables, TContext> => {

const mutationKey = getCreateVoiceMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createVoice>>, CreateVoiceMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  createVoice(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CreateVoiceMutationResult = NonNullable<Awaited<ReturnType<typeof createVoice>>>
    export type CreateVoiceMutationBody = NewVoiceRequest
    export type CreateVoiceMutationError = ErrorType<ErrorResponse>
    export type CreateVoiceMutationVariables = {data: NewVoiceRequest}

    /**
 * Start a clone from the spoken consent phrase, and delete an unfinished one.
 *
 * The status becomes `recording` once the phrase is verified, or `failed`.
 * Errors: 400 `consent_required`, 409 `too_many_voices` or `upload_incomplete`.
 */
export const useCreateVoice = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createVoice>>, TError,CreateVoiceMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createVoice>>,
        TError,
        CreateVoiceMutationVariables,
        TContext
      > => {
      return useMutation(getCreateVoiceMutationOptions(options), queryClient);
    }

export const getVoice = (
    voiceId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Voice>(
      {url: `/voices/${voiceId}`, method: 'GET', signal
    },
      options);
    }




export const getGetVoiceQueryKey = (voiceId: string,) => {
    const queryKey = [
    `/voices/${voiceId}`
    ] as const;
    return queryKey as DataTag<typeof queryKey, Awaited<ReturnType<typeof getVoice>>, ErrorType<ErrorResponse>>;
    }


export const getGetVoiceQueryOptions = <TData = Awaited<ReturnType<typeof getVoice>>, TError = ErrorType<ErrorResponse>>(voiceId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVoice>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetVoiceQueryKey(voiceId);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getVoice>>> = ({ signal }) => getVoice(voiceId, requestOptions, signal);





   return  { queryKey, queryFn, enabled: voiceId !== null && voiceId !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getVoice>>, TError, TData> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getVoice>>, TError> }
}

export type GetVoiceQueryResult = NonNullable<Awaited<ReturnType<typeof getVoice>>>
export type GetVoiceQueryError = ErrorType<ErrorResponse>


export function useGetVoice<TData = Awaited<ReturnType<typeof getVoice>>, TError = ErrorType<ErrorResponse>>(
 voiceId: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVoice>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getVoice>>,
          TError,
          Awaited<ReturnType<typeof getVoice>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getVoice>>, TError> }
export function useGetVoice<TData = Awaited<ReturnType<typeof getVoice>>, TError = ErrorType<ErrorResponse>>(
 voiceId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVoice>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getVoice>>,
          TError,
          Awaited<ReturnType<typeof getVoice>>
        > , 'initialData'
      >, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getVoice>>, TError> }
export function useGetVoice<TData = Awaited<ReturnType<typeof getVoice>>, TError = ErrorType<ErrorResponse>>(
 voiceId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVoice>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getVoice>>, TError> }
export function useGetVoice<TData = Awaited<ReturnType<typeof getVoice>>, TError = ErrorType<ErrorResponse>>(
 voiceId: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVoice>>, TError, TData>>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getVoice>>, TError> } {

  const queryOptions = getGetVoiceQueryOptions(voiceId,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, Awaited<ReturnType<typeof getVoice>>, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







/**
 * Erase a clone's recordings and model. Its ads keep their takes.
 */
export const deleteVoice = (
    voiceId: string,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<void>(
      {url: `/voices/${voiceId}`, method: 'DELETE', signal
    },
      options);
    }




export const getDeleteVoiceMutationKey = () => ['deleteVoice'] as const;

export const getDeleteVoiceMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteVoice>>, TError,DeleteVoiceMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof deleteVoice>>, TError,DeleteVoiceMutationVariables, TContext> => {

const mutationKey = getDeleteVoiceMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof deleteVoice>>, DeleteVoiceMutationVariables> = (props) => {
          const {voiceId} = props ?? {};

          return  deleteVoice(voiceId,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type DeleteVoiceMutationResult = NonNullable<Awaited<ReturnType<typeof deleteVoice>>>

    export type DeleteVoiceMutationError = ErrorType<ErrorResponse>
    export type DeleteVoiceMutationVariables = {voiceId: string}

    /** Erase a clone's recordings and model. Its ads keep their takes. */
export const useDeleteVoice = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof deleteVoice>>, TError,DeleteVoiceMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof deleteVoice>>,
        TError,
        DeleteVoiceMutationVariables,
        TContext
      > => {
      return useMutation(getDeleteVoiceMutationOptions(options), queryClient);
    }

/**
 * Synthesize a "Say it like" spelling, for free.
 *
 * Errors: 400 `nothing_to_say`, 409 `voice_not_ready` or `voice_deleted`, 503 `speech_failed`.
 */
export const previewPronunciation = (
    voiceId: string,
    pronunciationPreviewRequest: PronunciationPreviewRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<PronunciationPreview>(
      {url: `/voices/${voiceId}/preview`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: pronunciationPreviewRequest, signal
    },
      options);
    }




export const getPreviewPronunciationMutationKey = () => ['previewPronunciation'] as const;

export const getPreviewPronunciationMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof previewPronunciation>>, TError,PreviewPronunciationMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof previewPronunciation>>, TError,PreviewPronunciationMutationVariables, TContext> => {

const mutationKey = getPreviewPronunciationMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof previewPronunciation>>, PreviewPronunciationMutationVariables> = (props) => {
          const {voiceId,data} = props ?? {};

          return  previewPronunciation(voiceId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type PreviewPronunciationMutationResult = NonNullable<Awaited<ReturnType<typeof previewPronunciation>>>
    export type PreviewPronunciationMutationBody = PronunciationPreviewRequest
    export type PreviewPronunciationMutationError = ErrorType<ErrorResponse>
    export type PreviewPronunciationMutationVariables = {voiceId: string;data: PronunciationPreviewRequest}

    /**
 * Synthesize a "Say it like" spelling, for free.
 *
 * Errors: 400 `nothing_to_say`, 409 `voice_not_ready` or `voice_deleted`, 503 `speech_failed`.
 */
export const usePreviewPronunciation = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof previewPronunciation>>, TError,PreviewPronunciationMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof previewPronunciation>>,
        TError,
        PreviewPronunciationMutationVariables,
        TContext
      > => {
      return useMutation(getPreviewPronunciationMutationOptions(options), queryClient);
    }

/**
 * Submit the reading of the passage. The status becomes `ready`, or `failed`.
 *
 * Errors: 409 `consent_required`, `voice_has_sample` or `upload_incomplete`.
 */
export const submitVoiceSample = (
    voiceId: string,
    voiceSampleRequest: VoiceSampleRequest,
 options?: SecondParameter<typeof sendRequest>,signal?: AbortSignal
) => {


      return sendRequest<Voice>(
      {url: `/voices/${voiceId}/sample`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: voiceSampleRequest, signal
    },
      options);
    }




export const getSubmitVoiceSampleMutationKey = () => ['submitVoiceSample'] as const;

export const getSubmitVoiceSampleMutationOptions = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof submitVoiceSample>>, TError,SubmitVoiceSampleMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
): UseMutationOptions<Awaited<ReturnType<typeof submitVoiceSample>>, TError,SubmitVoiceSampleMutationVariables, TContext> => {

const mutationKey = getSubmitVoiceSampleMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof submitVoiceSample>>, SubmitVoiceSampleMutationVariables> = (props) => {
          const {voiceId,data} = props ?? {};

          return  submitVoiceSample(voiceId,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SubmitVoiceSampleMutationResult = NonNullable<Awaited<ReturnType<typeof submitVoiceSample>>>
    export type SubmitVoiceSampleMutationBody = VoiceSampleRequest
    export type SubmitVoiceSampleMutationError = ErrorType<ErrorResponse>
    export type SubmitVoiceSampleMutationVariables = {voiceId: string;data: VoiceSampleRequest}

    /**
 * Submit the reading of the passage. The status becomes `ready`, or `failed`.
 *
 * Errors: 409 `consent_required`, `voice_has_sample` or `upload_incomplete`.
 */
export const useSubmitVoiceSample = <TError = ErrorType<ErrorResponse>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof submitVoiceSample>>, TError,SubmitVoiceSampleMutationVariables, TContext>, request?: SecondParameter<typeof sendRequest>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof submitVoiceSample>>,
        TError,
        SubmitVoiceSampleMutationVariables,
        TContext
      > => {
      return useMutation(getSubmitVoiceSampleMutationOptions(options), queryClient);
    }
