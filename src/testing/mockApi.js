import { AxiosError } from 'axios';

import { apiClient } from '../services/api/client';

class Failure {
  constructor(response) {
    this.response = response;
  }
}

let handlers = {};
let requests = [];

export function apiFailure(status, code, fields) {
  return new Failure({ status, data: { code, detail: code, fields } });
}

export function networkFailure() {
  return new Failure(undefined);
}

function findRoute(method, url) {
  const target = `${method.toUpperCase()} ${url.split('?')[0]}`;
  if (target in handlers) {
    return { route: target, params: {} };
  }
  for (const route of Object.keys(handlers)) {
    const match = target.match(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    if (match) {
      return { route, params: { ...match.groups } };
    }
  }
  return { route: target, params: {} };
}

// A route without a handler fails as an unreachable server does.
async function handleRequest(config) {
  const { route, params } = findRoute(config.method, config.url);
  const body =
    typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const request = { params, body, query: config.params ?? {} };
  requests.push({ route, request });

  const handler = route in handlers ? handlers[route] : networkFailure();
  const result =
    typeof handler === 'function' ? await handler(request, config) : handler;
  if (result instanceof Failure) {
    throw new AxiosError(
      `Mock failure for route=${route}`,
      undefined,
      config,
      null,
      result.response,
    );
  }
  return { status: 200, data: result, headers: {}, config };
}

export function resetApiMock() {
  handlers = {};
  requests = [];
  apiClient.defaults.adapter = handleRequest;
}

/**
 * Answers requests by route, such as `'POST /plans/:id/join'`, with a value or
 * with a function of `{params, body, query}`. Only axios' transport is replaced.
 */
export function mockApi(routeHandlers = {}) {
  Object.assign(handlers, routeHandlers);
  return {
    getRequests: route =>
      requests
        .filter(entry => entry.route === route)
        .map(entry => entry.request),
  };
}
