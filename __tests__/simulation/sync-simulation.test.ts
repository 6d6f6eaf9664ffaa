import fc from 'fast-check';

import {
  commandArbitrary,
  resolveConflicts,
  resolveRejections,
  runCommand,
  syncOrSignIn,
  type Command,
  type World,
} from './commands';
import {
  assertEditsAppliedOnceOrShown,
  assertEqualToFreshDevice,
  assertNothingBlocked,
  assertOnlyRealConflicts,
  assertRowsMatchHistory,
  loadHistory,
} from './invariants';
import { SimulatedDevice } from './simulated-device';
import { startSimulationServer, type SimulationServer } from './simulation-server';

const SEQUENCE_COUNT = Number(process.env.SIMULATION_SEQUENCES ?? 80);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
/** Reducing a failed sequence to its essential commands takes several minutes. */
const SHOULD_SHRINK = process.env.SIMULATION_SHRINK === '1';
const TIMEOUT_PER_SEQUENCE_MILLISECONDS = 10_000;

/** Imports are rare in generated sequences, because each starts a process. */
const IMPORT_SEQUENCE: Command[] = [
  { name: 'setPercent', deviceIndex: 0, index: 0, value: 40 },
  { name: 'setPercent', deviceIndex: 2, index: 1, value: 10 },
  { name: 'importSchedule', deviceIndex: 0, index: 0, value: 25 },
  { name: 'syncAllAtOnce', deviceIndex: 0, index: 0, value: 0 },
  { name: 'importSchedule', deviceIndex: 0, index: 1, value: 25 },
];

let server: SimulationServer;

beforeAll(async () => {
  server = await startSimulationServer();
});
afterAll(() => server.stop());

async function openWorld(): Promise<World> {
  await server.reset();
  const { member, lead, planner } = server.team;
  const clients = [member, member, lead, planner];
  return { server, devices: await Promise.all(clients.map(SimulatedDevice.open)) };
}

/** Brings every device online, and lets its user settle each conflict and rejection. */
async function drainQueues(world: World) {
  for (const [deviceIndex, device] of world.devices.entries()) {
    device.device.setOnline(true);
    await syncOrSignIn(device, world);
    for (let round = 0; round < 5 && (await device.listQueue()).length > 0; round += 1) {
      await assertNothingBlocked(device);
      await resolveConflicts(device, deviceIndex % 2 === 0);
      await resolveRejections(device, false);
      await device.runSync();
    }
    expect(await device.listQueue()).toEqual([]);
  }
}

async function runSequence(commands: Command[]) {
  const world = await openWorld();
  for (const command of commands) {
    await runCommand(world, command);
  }
  await drainQueues(world);

  const history = await loadHistory(world);
  assertEditsAppliedOnceOrShown(world, history);
  assertOnlyRealConflicts(world, history);
  for (const device of world.devices) {
    expect(await device.runSync()).toBeNull();
    await assertEqualToFreshDevice(device);
    await assertRowsMatchHistory(device, history);
    await device.device.session.close();
  }
  return world.devices.flatMap((device) => [...device.savedChanges.values()]);
}

test(
  'the sync invariants hold through random edits and faults on four devices',
  async () => {
    const countByStatus: Record<string, number> = { ok: 0, conflict: 0, rejected: 0 };
    const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 60, size: 'max' });

    await fc.assert(
      fc.asyncProperty(commandsArbitrary, async (commands) => {
        for (const { statuses } of await runSequence(commands)) {
          statuses.slice(0, 1).forEach((status) => (countByStatus[status] += 1));
        }
      }),
      {
        seed: SEED,
        numRuns: SEQUENCE_COUNT,
        examples: [[IMPORT_SEQUENCE]],
        includeErrorInReport: true,
        endOnFailure: !SHOULD_SHRINK,
      },
    );

    process.stdout.write(
      `${SEQUENCE_COUNT} sequences; results: ${JSON.stringify(countByStatus)}\n`,
    );
    expect(Math.min(...Object.values(countByStatus))).toBeGreaterThan(0);
  },
  (SEQUENCE_COUNT + 60) * TIMEOUT_PER_SEQUENCE_MILLISECONDS,
);
