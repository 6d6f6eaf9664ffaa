import { z, type RouteConfig } from '@hono/zod-openapi';

import {
  getDownloadRoute,
  getUploadRoute,
  validateDuration,
  type FileEntity,
} from '../../../domain/media';
import type { User } from '../../../domain/records';
import { assertValid } from '../../../domain/rule-violation';
import { requirePlanner, requireUser } from '../auth/middleware';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { BEARER_SECURITY, describeErrors, describeJsonResponse } from '../http/openapi';
import { createRouter, type Router } from '../http/router';
import { recordSchemas } from '../sync/record-schemas';
import { receiveMultipartUpload, type MultipartUpload } from './multipart';
import { saveUpload, type SavedUpload } from './save-upload';
import { attachmentFieldsSchema, documentFieldsSchema, parseFields } from './upload-fields';

function describeUpload(entity: FileEntity, fieldsSchema: z.ZodObject): RouteConfig {
  const schema = fieldsSchema.extend({
    file: z.string().openapi({ format: 'binary', description: 'Must be the last part' }),
  });
  return {
    method: 'post',
    path: getUploadRoute(entity),
    summary: `Store a file and create its ${entity} record; idempotent by id`,
    security: BEARER_SECURITY,
    request: { body: { required: true, content: { 'multipart/form-data': { schema } } } },
    responses: {
      200: describeJsonResponse(recordSchemas[entity], 'An earlier attempt stored the file'),
      201: describeJsonResponse(recordSchemas[entity], 'The file is stored'),
      ...describeErrors(400, 401, 403, 404, 409, 413, 422),
    },
  };
}

async function saveAttachment(
  dependencies: Dependencies,
  user: User,
  { fields, content }: MultipartUpload,
): Promise<SavedUpload> {
  const { id, createdAt, ...values } = parseFields(attachmentFieldsSchema, fields);
  const { activityId, kind, mime, durationSeconds = null } = values;
  if (!mime.startsWith(`${kind}/`)) {
    throw new ApiError(422, 'wrong_media_type', 'This kind of file cannot be attached');
  }
  assertValid(validateDuration({ kind, durationSeconds }));

  return saveUpload(dependencies, {
    entity: 'attachment',
    id,
    activityId,
    user,
    content,
    isSameUpload: (attachment) => attachment.createdBy === user.id,
    buildFields: (sizeBytes) => ({
      ...values,
      sizeBytes,
      durationSeconds,
      remoteUrl: getDownloadRoute('attachment', id),
      createdBy: user.id,
      createdByName: user.name,
      // A device's clock can be ahead, but no file is captured after it arrives.
      createdAt: new Date(Math.min(Date.parse(createdAt), Date.now())).toISOString(),
    }),
  });
}

async function saveDocument(
  dependencies: Dependencies,
  user: User,
  { fields, content }: MultipartUpload,
): Promise<SavedUpload> {
  const { id, ...values } = parseFields(documentFieldsSchema, fields);
  return saveUpload(dependencies, {
    entity: 'document',
    id,
    activityId: values.activityId,
    user,
    content,
    isSameUpload: (document) => document.sizeBytes !== null,
    buildFields: (sizeBytes) => ({ ...values, sizeBytes, url: getDownloadRoute('document', id) }),
  });
}

/** The routes bypass `router.openapi()`, whose validation would hold the file in memory. */
export function createUploadRoutes(dependencies: Dependencies): Router {
  const router = createRouter();

  router.openAPIRegistry.registerPath(describeUpload('attachment', attachmentFieldsSchema));
  router.post(getUploadRoute('attachment'), requireUser, async (context) => {
    const { record, isCreated } = await receiveMultipartUpload(context.env.incoming, (upload) =>
      saveAttachment(dependencies, context.var.user, upload),
    );
    return context.json(record, isCreated ? 201 : 200);
  });

  router.openAPIRegistry.registerPath(describeUpload('document', documentFieldsSchema));
  router.post(getUploadRoute('document'), requirePlanner, async (context) => {
    const { record, isCreated } = await receiveMultipartUpload(context.env.incoming, (upload) =>
      saveDocument(dependencies, context.var.user, upload),
    );
    return context.json(record, isCreated ? 201 : 200);
  });

  return router;
}
