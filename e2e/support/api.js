import { API_URL } from './environment';

/** Returns a client whose methods resolve the JSON body and reject on an error status. */
export function createApi(token) {
  async function send(method, path, body) {
    const response = await fetch(`${API_URL}${path}`, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      body: isJson && text ? JSON.parse(text) : text,
    };
  }

  const createMethod = method => async (path, body) => {
    const response = await send(method, path, body);
    if (response.status >= 400) {
      throw new Error(
        `${method} ${path} returned status=${response.status}: ${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  };

  return {
    send,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

export const anonymousApi = createApi(null);

function createSession({ token, user }) {
  return { token, user, id: user.id, api: createApi(token) };
}

/** Creates a verified member in Lisbon; `fields` override the columns of her row. */
export async function createMember(fields = {}) {
  return createSession(await anonymousApi.post('/dev/members', fields));
}

/** Signs in as the demo member with `firstName`. */
export async function getDemoMember(firstName) {
  const email = `${firstName.toLowerCase()}@example.com`;
  return createSession(await anonymousApi.post('/dev/sessions', { email }));
}

/** Matches two members and returns the response to the second like. */
export async function createMatch(member, otherMember) {
  await member.api.post('/swipes', {
    toId: otherMember.id,
    action: 'like',
  });
  return otherMember.api.post('/swipes', {
    toId: member.id,
    action: 'like',
  });
}
