import { createRoute, z } from '@hono/zod-openapi';

import { requirePlanner } from '../auth/middleware';
import type { Dependencies } from '../dependencies';
import { limitBody, SMALL_BODY_BYTES } from '../http/body-limit';
import {
  BEARER_SECURITY,
  describeErrors,
  describeJsonBody,
  describeJsonResponse,
} from '../http/openapi';
import { createRouter, type Router } from '../http/router';
import { renderInvitationMail } from '../mail/invitation-mail';
import { recordSchemas } from '../sync/record-schemas';
import { runWriteTransaction } from '../sync/write/write-transaction';
import { createUser, newUserSchema } from './create-user';

const inviteUserRoute = createRoute({
  method: 'post',
  path: '/users',
  summary: 'Create a user and e-mail them the server address',
  security: BEARER_SECURITY,
  middleware: [requirePlanner, limitBody(SMALL_BODY_BYTES)],
  request: { body: describeJsonBody(newUserSchema) },
  responses: {
    201: describeJsonResponse(
      z.object({ user: recordSchemas.user, isInvitationSent: z.boolean() }),
      'The user can sign in, whether or not SMTP accepted the invitation',
    ),
    ...describeErrors(400, 401, 403, 409, 422),
  },
});

export function createUserRoutes(dependencies: Dependencies): Router {
  const { config, mailer } = dependencies;
  const router = createRouter();

  router.openapi(inviteUserRoute, async (context) => {
    const inviter = context.var.user;
    const user = await runWriteTransaction(dependencies, { userId: inviter.id }, (writer) =>
      createUser(writer, context.req.valid('json')),
    );
    const mail = renderInvitationMail(user, inviter, config.publicUrl);
    return context.json({ user, isInvitationSent: await mailer.sendMail(mail) }, 201);
  });
  return router;
}
