import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';

import type { User } from '../../../domain/records';
import type { SessionStore } from '../auth/sessions';
import { ApiError } from './api-error';

const MAX_REPORTED_ISSUE_COUNT = 5;

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: {
    sessions: SessionStore;
    /** Set by the middleware in auth/. */
    user: User;
    /** Set by the middleware in auth/. */
    sessionId: string;
  };
}

export type Router = OpenAPIHono<AppEnv>;

/** Creates a router that answers a request failing its schema with 400 `invalid_request`. */
export function createRouter(): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (!result.success) {
        const descriptions = result.error.issues
          .slice(0, MAX_REPORTED_ISSUE_COUNT)
          .map((issue) => `${issue.path.join('.') || result.target}: ${issue.message}`);
        throw new ApiError(400, 'invalid_request', descriptions.join('; '));
      }
    },
  });
}
