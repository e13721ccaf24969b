import { create, isAxiosError, type AxiosResponse } from 'axios';

import { toApiError } from './apiError';
import { getCredentials, renewAccessToken } from './credentials';
import { client } from './generated/client.gen';

export const REQUEST_TIMEOUT_MS = 15_000;

export function configureApiClient(baseUrl: string): void {
  const axiosInstance = create();
  axiosInstance.interceptors.response.use(undefined, retryWithRenewedToken);
  client.setConfig({
    axios: axiosInstance,
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => getCredentials()?.accessToken,
  });
}

async function retryWithRenewedToken(error: unknown): Promise<AxiosResponse> {
  const request = isAxiosError(error) ? error.config : undefined;
  if (!request || toApiError(error).code !== 'unauthorized') throw error;

  const expiredAccessToken = String(request.headers.Authorization).replace('Bearer ', '');
  const accessToken = await renewAccessToken(expiredAccessToken);
  if (!accessToken) throw error;

  request.headers.Authorization = `Bearer ${accessToken}`;
  // An instance without this interceptor, so that a request is retried at most once.
  return create().request(request);
}
