import { createAttachmentRoutes } from './attachments/routes';
import { createAppSignInRoutes } from './auth/app-sign-in-routes';
import { createPlannerSessionRoutes } from './auth/planner-session';
import { createTokenRoutes } from './auth/token-routes';
import type { Dependencies } from './dependencies';
import { createPayrollRoutes } from './export/payroll/routes';
import { createProgressExportRoutes } from './export/progress/routes';
import { createGeocodingRoutes } from './geocoding/routes';
import { createHealthRoutes } from './http/health-routes';
import type { Router } from './http/router';
import { createPlannerPageRoutes } from './pages/planner/routes';
import { createPageRoutes } from './pages/routes';
import { createHistoryRoutes } from './sync/history/routes';
import { createSyncRoutes } from './sync/routes';
import { createUserRoutes } from './users/routes';

/** Each router declares its full paths. */
export const ROUTER_FACTORIES: ((dependencies: Dependencies) => Router)[] = [
  createHealthRoutes,
  createPageRoutes,
  createAppSignInRoutes,
  createTokenRoutes,
  createUserRoutes,
  createSyncRoutes,
  createHistoryRoutes,
  createGeocodingRoutes,
  createAttachmentRoutes,
  createPayrollRoutes,
  createProgressExportRoutes,
  // Its middleware protects the routers after it that serve /planner.
  createPlannerSessionRoutes,
  createPlannerPageRoutes,
];
