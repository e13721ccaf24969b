import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { client } from '@/services/api/generated/client.gen';

export interface FakeRequest {
  /** The method and path, such as `GET /account`. */
  route: string;
  body: unknown;
  accessToken: string | undefined;
}

type FakeResponse = { status?: number; body?: unknown } | 'network_error';
type FakeRoutes = Record<string, (request: FakeRequest) => FakeResponse | Promise<FakeResponse>>;

/** Answers API calls from `routes`; any other route is a network error. Returns the request log. */
export function installFakeApi(routes: FakeRoutes): FakeRequest[] {
  const requests: FakeRequest[] = [];
  client.setConfig({
    async adapter(config: InternalAxiosRequestConfig) {
      const request = {
        route: `${config.method?.toUpperCase()} ${new URL(config.url ?? '').pathname}`,
        body: config.data ? JSON.parse(config.data) : undefined,
        accessToken: config.headers.Authorization?.toString().replace('Bearer ', ''),
      };
      requests.push(request);
      const result = (await routes[request.route]?.(request)) ?? 'network_error';
      if (result === 'network_error') throw new AxiosError('Network Error', 'ERR_NETWORK', config);

      const { status = 200, body } = result;
      const response = { status, statusText: '', data: body, headers: {}, config };
      if (status >= 400) throw new AxiosError(`HTTP ${status}`, undefined, config, null, response);
      return response;
    },
  });
  return requests;
}

export function buildErrorResponse(status: number, code: string, resetAt?: string): FakeResponse {
  return { status, body: { code, message: code, resetAt } };
}
