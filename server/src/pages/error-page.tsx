import type { ErrorHandler } from 'hono';

import { convertToApiError } from '../http/api-error';
import type { Logger } from '../logger';
import { NarrowPage } from './layout';

const TITLES_BY_CODE: Record<string, string> = {
  license_inactive: 'License inactive',
  planner_only: 'For planners only',
  internal_error: 'Something went wrong',
};

/** For routers that serve HTML: shows an error as a page instead of JSON, with `link` as the way on. */
export function createPageErrorHandler(
  logger: Logger,
  link?: { href: string; label: string },
): ErrorHandler {
  return (error, context) => {
    const { status, code, message } = convertToApiError(error, logger);
    const title = TITLES_BY_CODE[code] ?? 'That did not work';
    return context.html(
      <NarrowPage title={title} lead={message}>
        {link && (
          <a class="button" href={link.href}>
            {link.label}
          </a>
        )}
      </NarrowPage>,
      status,
    );
  };
}
