import { createServer } from 'node:http';

import { replyWithError, type Reply } from './replies';
import { closeHttpServer, getLoopbackUrl, listenOnLoopback } from '@/dev/stack/http-server';

export * from './replies';

/** A route is a method and a path without its query, such as `POST /sync`. */
export interface FakeServer {
  url: string;
  /** The route of each request received, in order. */
  requestedRoutes: readonly string[];
  /** Answers the next requests to `route` with `replies`, and repeats the last one after that. */
  setReplies(route: string, ...replies: Reply[]): void;
  /** Answers every route that has no replies of its own. The initial reply is a 404. */
  setDefaultReply(reply: Reply): void;
  stop(): Promise<void>;
}

/** Starts an HTTP server without business rules, which answers as a test scripts it. */
export async function startFakeServer(): Promise<FakeServer> {
  const repliesByRoute = new Map<string, Reply[]>();
  const requestedRoutes: string[] = [];
  let defaultReply = replyWithError(404, 'not_found');

  const server = createServer((request, response) => {
    const route = `${request.method} ${request.url?.split('?')[0]}`;
    const replies = repliesByRoute.get(route) ?? [];
    const sendReply = (replies.length > 1 ? replies.shift() : replies[0]) ?? defaultReply;
    requestedRoutes.push(route);
    request.resume().on('end', () => sendReply(request, response));
  });

  return {
    url: getLoopbackUrl(await listenOnLoopback(server)),
    requestedRoutes,
    setReplies: (route, ...replies) => void repliesByRoute.set(route, replies),
    setDefaultReply(reply) {
      defaultReply = reply;
    },
    stop: () => closeHttpServer(server),
  };
}
