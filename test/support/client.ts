// Calls the API over HTTP, as the app does.
export function createClient(url: string, token?: string) {
  async function send(method: string, path: string, json?: unknown, headers: Record<string, string> = {}) {
    const response = await fetch(new URL(path, url), {
      method,
      redirect: 'manual',
      body: JSON.stringify(json),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  return {
    send,
    get: (path: string, headers?: Record<string, string>) => send('GET', path, undefined, headers),
    post: (path: string, json?: unknown) => send('POST', path, json),
    put: (path: string, json?: unknown) => send('PUT', path, json),
    patch: (path: string, json?: unknown) => send('PATCH', path, json),
    delete: (path: string, json?: unknown) => send('DELETE', path, json),
  };
}
