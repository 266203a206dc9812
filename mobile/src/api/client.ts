import { create, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { Download } from '../services/types';
import { ApiError, isUnanswered } from './errors';
import { OPERATIONS } from './operations.generated';
import { createReachability, type Reachability } from './reachability';
import type { ApiRequest, ApiResponse, OperationId, Schemas } from './types';

const REQUEST_TIMEOUT_MS = 30_000;
const PROBE_TIMEOUT_MS = 10_000;

export interface ApiClient {
  call<Id extends OperationId>(
    operationId: Id,
    request: ApiRequest<Id>,
    config?: AxiosRequestConfig,
  ): Promise<ApiResponse<Id>>;
  /** Returns the URL and headers of the GET operation `operationId`, for the sharing service to download. */
  createDownload<Id extends OperationId>(operationId: Id, request: ApiRequest<Id>, fileName: string): Download;
  /** For the tus protocol, whose data is in headers. */
  http: AxiosInstance;
  reachability: Reachability;
}

function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<Schemas['Error']>>(error)) return error;
  if (!error.response) return new ApiError('NETWORK_ERROR', error.message);
  const { status, data } = error.response;
  return new ApiError(data?.code ?? 'UNEXPECTED', data?.message ?? error.message, status);
}

function buildRequestConfig<Id extends OperationId>(operationId: Id, request: ApiRequest<Id>): AxiosRequestConfig {
  const { method, path } = OPERATIONS[operationId];
  const pathValues = (request.path ?? {}) as Record<string, string | number>;
  const url = path.replace(/\{(\w+)\}/g, (_match, name: string) => encodeURIComponent(pathValues[name] ?? ''));
  // With `data` undefined, axios sends a form Content-Type, which the server does not parse.
  const data = request.body ?? (['post', 'put', 'patch'].includes(method) ? {} : undefined);
  return { method, url, params: request.query, data };
}

export function createApiClient(options: {
  serverUrl: string;
  getToken(): string | null;
  onUnauthenticated(): void;
}): ApiClient {
  const http = create({ baseURL: options.serverUrl, timeout: REQUEST_TIMEOUT_MS });
  const getAuthorization = (): string => `Bearer ${options.getToken() ?? ''}`;

  // The interceptor is synchronous, so that `getToken` runs before the account can change.
  http.interceptors.request.use(
    (config) => {
      config.headers.set('Authorization', getAuthorization(), false);
      return config;
    },
    null,
    { synchronous: true },
  );
  const reachability = createReachability(() =>
    http.get(OPERATIONS.getAppInfo.path, { timeout: PROBE_TIMEOUT_MS }).then(
      () => true,
      (error: unknown) => !isUnanswered(error),
    ),
  );
  http.interceptors.response.use(
    (response) => {
      reachability.confirm();
      return response;
    },
    (error: unknown) => {
      const apiError = toApiError(error);
      if (isUnanswered(apiError)) reachability.check();
      const isCurrentSessionRejected =
        isAxiosError(error) &&
        error.response?.status === 401 &&
        error.config?.headers.Authorization === getAuthorization();
      if (isCurrentSessionRejected) options.onUnauthenticated();
      throw apiError;
    },
  );

  return {
    http,
    reachability,
    call: async (operationId, request, config) =>
      (await http.request({ ...buildRequestConfig(operationId, request), ...config })).data,
    createDownload: (operationId, request, fileName) => ({
      url: http.getUri(buildRequestConfig(operationId, request)),
      headers: { Authorization: getAuthorization() },
      fileName,
    }),
  };
}
