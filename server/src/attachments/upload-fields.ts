import { z } from '@hono/zod-openapi';

import { MAX_DOCUMENT_TITLE_LENGTH } from '../../../domain/media';
import { ATTACHMENT_KINDS } from '../../../domain/records';
import { ApiError } from '../http/api-error';

const idSchema = z.uuid().toLowerCase();

const mimeSchema = z
  .string()
  .toLowerCase()
  .regex(/^[a-z0-9.+-]{1,127}\/[a-z0-9._+-]{1,127}$/, 'Expected a media type such as image/jpeg');

export const attachmentFieldsSchema = z.object({
  id: idSchema,
  activityId: idSchema,
  kind: z.enum(ATTACHMENT_KINDS),
  mime: mimeSchema,
  durationSeconds: z.coerce.number().nonnegative().optional(),
  createdAt: z.iso
    .datetime()
    .refine((timestamp) => timestamp >= '1970', 'Expected a time after 1970')
    .describe('When the device captured or picked the file'),
});

export const documentFieldsSchema = z.object({
  id: idSchema,
  activityId: idSchema,
  title: z
    .string()
    .trim()
    .min(1)
    .max(MAX_DOCUMENT_TITLE_LENGTH)
    .refine((title) => !title.includes('\0'), 'Expected no NUL character'),
  mime: mimeSchema,
});

export function parseFields<Fields>(
  schema: z.ZodType<Fields>,
  fields: Record<string, string>,
): Fields {
  const result = schema.safeParse(fields);
  if (!result.success) {
    const issues = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new ApiError(400, 'invalid_request', `Fields before the file: ${issues.join('; ')}`);
  }
  return result.data;
}
