import { z } from '@hono/zod-openapi';
import { ENTITIES } from '../../../domain/entities';
import { MAX_PUSH_CHANGE_COUNT } from '../../../domain/limits';
import { idSchema, textSchema, timestampSchema } from './field-schemas';
import { recordSchemas } from './record-schemas';

const MAX_DEVICE_ID_LENGTH = 100;

export const entitySchema = z.enum(ENTITIES).openapi('Entity');

export const changeSchema = z
  .object({
    id: idSchema,
    entity: entitySchema,
    entityId: idSchema,
    patch: z
      .record(z.string(), z.unknown())
      .openapi({ description: 'Matches the schema named after the entity, such as ActivityPatch' }),
    baseVersion: z.int32().min(0),
    baseVersionId: idSchema.nullable(),
    createdAt: timestampSchema,
  })
  .openapi('Change');

export const pushRequestSchema = z
  .object({
    deviceId: textSchema.min(1).max(MAX_DEVICE_ID_LENGTH),
    changes: z.array(changeSchema).max(MAX_PUSH_CHANGE_COUNT),
  })
  .openapi('PushRequest');

const resultShape = {
  id: z.string(),
  record: z.union([...ENTITIES.map((entity) => recordSchemas[entity]), z.null()]),
};

const changeResultSchema = z
  .discriminatedUnion('status', [
    z.object({ ...resultShape, status: z.literal('ok') }),
    z.object({
      ...resultShape,
      status: z.literal('conflict'),
      changedBy: z.object({ name: z.string().nullable(), changedAt: timestampSchema }).nullable(),
    }),
    z.object({
      ...resultShape,
      status: z.literal('rejected'),
      errorCode: z.string(),
      errorMessage: z.string(),
    }),
  ])
  .openapi('ChangeResult');

export type ChangeResult = z.infer<typeof changeResultSchema>;

export const pushResponseSchema = z
  .object({ results: z.array(changeResultSchema) })
  .openapi('PushResponse');

export const pullResponseSchema = z
  .object({
    records: z.object(
      Object.fromEntries(
        ENTITIES.map((entity) => [entity, z.array(recordSchemas[entity]).optional()]),
      ),
    ),
    cursor: z.string(),
    hasMore: z.boolean(),
    isReset: z.boolean(),
  })
  .openapi('PullResponse');
