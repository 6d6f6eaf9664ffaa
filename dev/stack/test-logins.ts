import type { Invitation } from './api-client';

export const TEST_LOGINS = {
  planner: { name: 'Sam Lee', email: 'sam@example.test', role: 'planner' },
  lead: { name: 'Dev Kapoor', email: 'dev@example.test', role: 'lead' },
  member: { name: 'Maria Ortiz', email: 'maria@example.test', role: 'member' },
  secondMember: { name: 'Tom Becker', email: 'tom@example.test', role: 'member' },
} satisfies Record<string, Invitation>;

export type TestLoginKey = keyof typeof TEST_LOGINS;
