import { randomUUID } from 'node:crypto';

import { createProject, startStack, type ApiClient, type Stack } from '@/dev/stack';
import type { Project, Role } from '@/domain/records';

export interface TestServer {
  stack: Stack;
  planner: ApiClient;
  project: Project;
  /** Invites and signs in a new user, so that tests in one file do not share activities or hours. */
  createUser(role?: Role, name?: string): Promise<ApiClient>;
}

/** Runs the real server for this test file. The fields are set before the first test. */
export function setUpTestServer(): TestServer {
  const server = {
    async createUser(role: Role = 'member', name = 'Maria Ortiz') {
      const email = `${randomUUID()}@example.test`;
      await server.planner.inviteUser({ name, email, role });
      return server.stack.signIn(email);
    },
  } as TestServer;

  beforeAll(async () => {
    server.stack = await startStack();
    server.planner = await server.stack.createPlanner();
    server.project = await createProject(server.planner);
  });
  afterAll(() => server.stack.stop());
  return server;
}
