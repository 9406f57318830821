import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { FakeApi } from './FakeApi';
import type { FakeRequest, FakeResponse } from './router';

function convertToRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const headers = Object.entries(config.headers.toJSON(true));
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: config.url ?? '/',
    query: config.params ?? {},
    headers: Object.fromEntries(headers.map(([name, value]) => [name.toLowerCase(), `${value}`])),
    body: config.data && JSON.parse(config.data),
  };
}

function sendWithTimeout(
  api: Pick<FakeApi, 'sendRequest'>,
  config: InternalAxiosRequestConfig,
): Promise<FakeResponse | undefined> {
  return new Promise((resolve, reject) => {
    const timer = config.timeout
      ? setTimeout(
          () => reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT, config)),
          config.timeout,
        )
      : undefined;
    api
      .sendRequest(convertToRequest(config))
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Routes an axios client to `api`. Bodies pass through JSON, as they do on a network. */
export function createAxiosAdapter(api: Pick<FakeApi, 'sendRequest'>): AxiosAdapter {
  return async (config) => {
    const fakeResponse = await sendWithTimeout(api, config);
    if (!fakeResponse) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const { status, headers = {}, body } = fakeResponse;
    const response = { status, statusText: '', headers, data: JSON.stringify(body) ?? '', config };
    if (config.validateStatus?.(status) ?? true) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, {}, response);
  };
}
