import { randomUUID } from 'node:crypto';
import { z } from '@hono/zod-openapi';

import { isEmailAddress, normalizeEmailAddress } from '../../../domain/email-address';
import { ROLES, type User } from '../../../domain/records';
import { findRecord, selectRecords } from '../db/record-queries';
import { ApiError } from '../http/api-error';
import type { RecordWriter } from '../sync/write/record-writer';
import { findUserByEmail } from './queries';

const MAX_NAME_LENGTH = 200;

export const newUserSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'must not be empty')
    .max(MAX_NAME_LENGTH, `must have at most ${MAX_NAME_LENGTH} characters`)
    .refine((name) => !/[\p{Cc}\p{Cs}]/u.test(name), 'must not contain control characters'),
  email: z.string().refine(isEmailAddress, 'must be an e-mail address'),
  role: z.enum(ROLES),
  /** An imported resource that this person is. Without it, a resource is created. */
  resourceId: z.uuid().nullish(),
});

export type NewUser = z.infer<typeof newUserSchema>;

/** Returns the id of the resource as it is stored. */
async function claimResource(writer: RecordWriter, resourceId: string): Promise<string> {
  const resource = await findRecord(writer.database, 'resource', resourceId);
  if (!resource || resource.isDeleted) {
    throw new ApiError(422, 'resource_not_found', 'That resource is not on the server');
  }
  const [owner] = await selectRecords(writer.database, 'user', 'resourceId', [resourceId]);
  if (owner) {
    throw new ApiError(409, 'resource_in_use', `${resource.name} is linked to ${owner.name}`);
  }
  return resource.id;
}

/** Creates a user with an active license, and a labor resource unless `resourceId` names one. */
export async function createUser(writer: RecordWriter, newUser: NewUser): Promise<User> {
  const { name, role } = newUser;
  const email = normalizeEmailAddress(newUser.email);
  const owner = await findUserByEmail(writer.database, email);
  if (owner) {
    throw new ApiError(409, 'email_in_use', `${owner.name} already has this e-mail address`);
  }
  const resourceId = newUser.resourceId
    ? await claimResource(writer, newUser.resourceId)
    : writer.create('resource', randomUUID(), { name, code: '', type: 'labor' }).id;
  return writer.create('user', randomUUID(), {
    name,
    email,
    role,
    resourceId,
    isLicenseActive: true,
  });
}
