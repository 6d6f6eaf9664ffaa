import { serveStatic } from '@hono/node-server/serve-static';
import { createRoute, z } from '@hono/zod-openapi';
import { and, eq } from 'drizzle-orm';

import {
  GENERIC_MIME,
  getDownloadRoute,
  isPassiveMediaMime,
  type FileEntity,
} from '../../../domain/media';
import type { User } from '../../../domain/records';
import { requireUser } from '../auth/middleware';
import type { Database } from '../db/database';
import { storedFiles } from '../db/schema/stored-files';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/api-error';
import { BEARER_SECURITY, describeErrors } from '../http/openapi';
import { createRouter, type Router } from '../http/router';
import { selectReadableRecords } from '../sync/read-access';
import { getFilePath } from './file-storage';

/** Users supply the content, so no browser may render it, guess its type or run its scripts. */
const DOWNLOAD_HEADERS = {
  'Accept-Ranges': 'bytes',
  'Cache-Control': 'private, no-store',
  'Content-Disposition': 'attachment',
  'Content-Security-Policy': "default-src 'none'; sandbox",
  'X-Content-Type-Options': 'nosniff',
};

const BINARY_CONTENT = { [GENERIC_MIME]: { schema: z.string().openapi({ format: 'binary' }) } };

async function findReadableFile(
  database: Database,
  user: User,
  entity: FileEntity,
  id: string,
): Promise<{ fileName: string; mime: string } | null> {
  const [record] = await selectReadableRecords(database, user, entity, [id]);
  if (!record || record.isDeleted) {
    return null;
  }
  const [file] = await database
    .select({ fileName: storedFiles.fileName })
    .from(storedFiles)
    .where(and(eq(storedFiles.recordId, id), eq(storedFiles.entity, entity)));
  return file ? { fileName: file.fileName, mime: record.mime } : null;
}

function addDownloadRoute(router: Router, dependencies: Dependencies, entity: FileEntity): void {
  const { config, database, logger } = dependencies;
  const route = createRoute({
    method: 'get',
    path: getDownloadRoute(entity, '{id}'),
    summary: `Download the file of one ${entity}; supports Range`,
    security: BEARER_SECURITY,
    middleware: [requireUser],
    request: { params: z.object({ id: z.uuid() }) },
    responses: {
      200: { description: 'The whole file', content: BINARY_CONTENT },
      206: { description: 'The requested range', content: BINARY_CONTENT },
      416: { description: 'The range is outside the file' },
      ...describeErrors(400, 401, 403, 404),
    },
  });

  router.openapi(route, async (context) => {
    const { id } = context.req.valid('param');
    const file = await findReadableFile(database, context.var.user, entity, id);
    if (!file) {
      throw new ApiError(404, 'file_not_found', 'This file is no longer available');
    }
    const serveFile = serveStatic({
      path: getFilePath(config.mediaDirectory, file.fileName),
      onFound() {
        context.header('Content-Type', isPassiveMediaMime(file.mime) ? file.mime : GENERIC_MIME);
        Object.entries(DOWNLOAD_HEADERS).forEach(([name, value]) => context.header(name, value));
      },
    });
    const response = await serveFile(context, async () => undefined);
    if (!response) {
      logger.error({ entity, id, fileName: file.fileName }, 'MEDIA_DIRECTORY lacks a stored file');
      throw new ApiError(404, 'file_not_found', 'The server no longer has this file');
    }
    return response;
  });
}

export function createDownloadRoutes(dependencies: Dependencies): Router {
  const router = createRouter();
  addDownloadRoute(router, dependencies, 'attachment');
  addDownloadRoute(router, dependencies, 'document');
  return router;
}
