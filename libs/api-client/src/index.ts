export interface ApiClient {
  baseUrl: string;
}

export function createApiClient({ baseUrl }: { baseUrl: string }): ApiClient {
  return { baseUrl };
}
