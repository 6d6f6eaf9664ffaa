import { z } from '@hono/zod-openapi';
import type { Timestamp } from '../../../../domain/dates';
import type { Entity } from '../../../../domain/entities';
import { MAX_PUSH_CHANGE_COUNT } from '../../../../domain/limits';
import type { RuleViolation } from '../../../../domain/rule-violation';
import { ApiError } from '../../http/api-error';
import { changeSchema, pushRequestSchema } from '../api-schemas';
import { patchSchemas, type Patch } from './patch-schemas';

const MAX_REPORTED_FIELD_LENGTH = 50;

export interface ChangeTarget<E extends Entity = Entity> {
  entity: E;
  entityId: string;
}

export interface Change<E extends Entity = Entity> extends ChangeTarget<E> {
  id: string;
  patch: Patch<E>;
  baseVersion: number;
  baseVersionId: string | null;
  createdAt: Timestamp;
}

export type ParsedChange =
  | { id: string; target: ChangeTarget; change: Change }
  | { id: string; target: ChangeTarget | null; violation: RuleViolation };

export interface PushRequest {
  deviceId: string;
  changes: ParsedChange[];
}

const envelopeSchema = pushRequestSchema.extend({ changes: z.array(z.unknown()) });
const reportedIdSchema = z.object({ id: z.string() });
const targetSchema = changeSchema.pick({ entity: true, entityId: true });

export function getTargetKey(target: ChangeTarget | null): string {
  return target ? `${target.entity}/${target.entityId}` : '';
}

export function describeInvalidChange(detail: string): RuleViolation {
  return { code: 'invalid_change', message: `The change is not valid (${detail})` };
}

/** The message is stored, so a field name from the request is shortened and escaped. */
export function describeSchemaError(error: z.ZodError): RuleViolation {
  const [issue] = error.issues;
  const detail =
    issue?.code === 'unrecognized_keys'
      ? `${JSON.stringify(issue.keys[0]?.slice(0, MAX_REPORTED_FIELD_LENGTH))} cannot be set`
      : `${issue?.path.join('.') || 'change'}: ${issue?.message}`;
  return describeInvalidChange(detail);
}

function describeMalformedChange(input: unknown, error: z.ZodError): ParsedChange {
  return {
    id: reportedIdSchema.safeParse(input).data?.id ?? '',
    target: targetSchema.safeParse(input).data ?? null,
    violation: describeSchemaError(error),
  };
}

function parseChange(input: unknown): ParsedChange {
  const envelope = changeSchema.safeParse(input);
  if (!envelope.success) {
    return describeMalformedChange(input, envelope.error);
  }
  const patch = patchSchemas[envelope.data.entity].safeParse(envelope.data.patch);
  if (!patch.success) {
    return describeMalformedChange(input, patch.error);
  }
  const change = { ...envelope.data, patch: patch.data };
  return { id: change.id, target: change, change };
}

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    throw new ApiError(400, 'invalid_request', 'The request body is not JSON');
  }
}

/** Throws only for a malformed envelope. A malformed change becomes that change's rejection. */
export function parsePushRequest(body: string): PushRequest {
  const envelope = envelopeSchema.safeParse(parseJson(body));
  if (!envelope.success) {
    throw new ApiError(400, 'invalid_request', 'The body needs a deviceId and an array of changes');
  }
  const { deviceId, changes } = envelope.data;
  if (changes.length > MAX_PUSH_CHANGE_COUNT) {
    throw new ApiError(413, 'too_large', `A push holds at most ${MAX_PUSH_CHANGE_COUNT} changes`);
  }
  return { deviceId, changes: changes.map(parseChange) };
}
