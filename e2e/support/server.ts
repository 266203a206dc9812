import { spawnTestServer } from '../../scripts/spawnTestServer.cjs';

/** Starts a dev server, with helpers to arrange data through its API. */
export async function startServer(environment = {}) {
  const { url, stop } = await spawnTestServer(environment);

  /** Each call resolves to the JSON body, and throws for an error status. */
  function createApi(token?: string) {
    async function sendRequest(method, path, body?) {
      const response = await fetch(url + path, {
        method,
        headers: {
          accept: 'application/json',
          authorization: `Bearer ${token}`,
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
      });
      if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
      return response.json();
    }
    return {
      get: (path) => sendRequest('GET', path),
      post: (path, body = {}) => sendRequest('POST', path, body),
      put: (path, body = {}) => sendRequest('PUT', path, body),
      patch: (path, body) => sendRequest('PATCH', path, body),
      delete: (path) => sendRequest('DELETE', path),
    };
  }

  const api = createApi();
  const toMember = (user) => ({ ...user, api: createApi(user.token), familyPath: `/api/families/${user.familyId}` });

  return {
    url,
    stop,
    api,
    /** In a new family, unless `profile.familyId` is given. */
    async createMember(name, profile = {}) {
      const email = `${crypto.randomUUID().slice(0, 8)}@example.com`;
      return toMember({ name, email, ...(await api.post('/dev/users', { name, email, ...profile })) });
    },
    signInByEmail: async (email) => toMember(await api.post('/dev/sessions', { email })),
    setClock: (now) => api.post('/dev/clock', { now }),
    findLastMail: async (to) => (await api.get('/dev/mail')).items.findLast((mail) => mail.to === to),
  };
}
