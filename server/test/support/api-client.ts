export type ApiClient = ReturnType<typeof createApiClient>;

/** Sends requests to `baseUrl`, with `token` if given. Redirects are returned, not followed. */
export function createApiClient(baseUrl: string, token?: string) {
  function sendRequest(path: string, init: RequestInit = {}) {
    const headers = new Headers(init.headers);
    if (token) {
      headers.set('Authorization', `Bearer ${token}`);
    }
    return fetch(new URL(path, baseUrl), { redirect: 'manual', ...init, headers });
  }

  return {
    sendRequest,
    /** Returns the parsed body, and throws unless the status is 2xx. */
    async getJson(path: string) {
      const response = await sendRequest(path);
      if (!response.ok) {
        throw new Error(`GET ${path} returned ${response.status}: ${await response.text()}`);
      }
      return response.json();
    },
    /** Returns the Response, whatever its status. */
    postJson: (path: string, body: unknown) =>
      sendRequest(path, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      }),
    /** Returns the Response, whatever its status. */
    postForm: (path: string, fields: Record<string, string>, headers?: Record<string, string>) =>
      sendRequest(path, { method: 'POST', headers, body: new URLSearchParams(fields) }),
  };
}
