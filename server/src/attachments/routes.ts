import type { Dependencies } from '../dependencies';
import { createRouter, type Router } from '../http/router';
import { createDownloadRoutes } from './download-routes';
import { createUploadRoutes } from './upload-routes';

export function createAttachmentRoutes(dependencies: Dependencies): Router {
  const router = createRouter();
  router.route('/', createUploadRoutes(dependencies));
  router.route('/', createDownloadRoutes(dependencies));
  return router;
}
