import type { IncomingMessage, ServerResponse } from 'node:http';

import type { paths } from '@/api/schema';

type SuccessBody<Operation> = Operation extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : never;

export interface SuccessBodyByRoute {
  'GET /health': SuccessBody<paths['/health']['get']>;
  'POST /auth/token': SuccessBody<paths['/auth/token']['post']>;
  'POST /sync': SuccessBody<paths['/sync']['post']>;
  'GET /changes': SuccessBody<paths['/changes']['get']>;
}

export type Reply = (request: IncomingMessage, response: ServerResponse) => void | Promise<void>;

function replyWithJson(status: number, body: unknown): Reply {
  return (_request, response) => {
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  };
}

/** `_route` only selects the type of `body`. */
export function replyWithSuccess<Route extends keyof SuccessBodyByRoute>(
  _route: Route,
  body: SuccessBodyByRoute[Route],
): Reply {
  return replyWithJson(200, body);
}

export function replyWithError(status: number, code: string, message = code): Reply {
  return replyWithJson(status, { code, message });
}

/** A captive portal's page with status 200, or a proxy's error page. */
export function replyWithHtml(status = 200): Reply {
  return (_request, response) => {
    response.writeHead(status, { 'Content-Type': 'text/html' }).end('<h1>Guest Wi-Fi</h1>');
  };
}

export function dropConnection(): Reply {
  return (request) => void request.socket.destroy();
}

/** A slow reply: sends `reply` once `release` resolves. */
export function replyAfter(release: Promise<unknown>, reply: Reply): Reply {
  return async (request, response) => {
    await release;
    await reply(request, response);
  };
}
