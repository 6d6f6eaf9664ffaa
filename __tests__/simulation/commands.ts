import fc from 'fast-check';

import { setPercent } from '@/__tests__/support/edits';
import {
  dismissRejections,
  keepMine,
  keepTheirs,
  retryRejections,
} from '@/store/mutations/sync-problems';

import { FIELD_EDITS, PLANNER_EDITS, selectRow } from './edits';
import type { SimulatedDevice } from './simulated-device';
import type { SimulationServer } from './simulation-server';

export interface World {
  server: SimulationServer;
  /** The member's two phones, the lead's and the planner's. */
  devices: SimulatedDevice[];
}

export interface Command {
  name: string;
  deviceIndex: number;
  index: number;
  value: number;
}

type Action = (device: SimulatedDevice, command: Command, world: World) => Promise<unknown>;

const PLANNER_DEVICE_INDEX = 3;

function failRequest(): never {
  throw new TypeError('Network request failed');
}

function runFieldEdit(device: SimulatedDevice, { index, value }: Command) {
  const edits = Object.values(FIELD_EDITS);
  return device.runEdit((context) => edits[value % edits.length](context, index, value));
}

export async function resolveConflicts(device: SimulatedDevice, isMineKept: boolean) {
  for (const conflict of await device.device.listConflicts()) {
    // The conflict shows this version, and so does the row from now on.
    device.pulledVersions.set(conflict.entityId, conflict.serverRecord?.version ?? 0);
    device.markResolved(conflict.changes);
    await device.runEdit((context) => (isMineKept ? keepMine : keepTheirs)(context, conflict));
  }
}

export async function resolveRejections(device: SimulatedDevice, isRetried: boolean) {
  device.markResolved(await device.device.listRejections());
  await device.runEdit((context) =>
    (isRetried ? retryRejections : dismissRejections)(context, 'all'),
  );
}

/** Signs in again if the sync finds the token expired. */
export async function syncOrSignIn(device: SimulatedDevice, { server }: World) {
  if ((await device.runSync()) === 'unauthorized') {
    await device.restart(await server.stack.signIn(device.client.user.email));
    await device.runSync();
  }
}

/** Each action with its relative frequency. */
const ACTIONS: Record<string, [number, Action]> = {
  sync: [100, (device, _command, world) => syncOrSignIn(device, world)],
  syncAllAtOnce: [60, (_d, _c, world) => Promise.all(world.devices.map((d) => d.runSync()))],
  dropRequest: [
    15,
    (device, { index }) =>
      device.runSync((at, forwardRequest) => (at === index ? failRequest() : forwardRequest())),
  ],
  dropReply: [
    45,
    (device, { index }) =>
      device.runSync((at, forwardRequest) =>
        at === index % 2 ? forwardRequest().then(failRequest) : forwardRequest(),
      ),
  ],
  editDuringSync: [
    25,
    (device, command) =>
      device.runSync(async (requestIndex, forwardRequest) => {
        const response = await forwardRequest();
        if (requestIndex === command.index % 2) {
          await runFieldEdit(device, command);
        }
        return response;
      }),
  ],
  crashDuringSync: [30, (device, { value }) => device.crashDuringSync(value % 40)],
  restart: [10, (device) => device.restart()],
  setOnline: [20, async (device, { value }) => device.device.setOnline(value % 2 === 0)],
  changeClock: [10, async (device, { value }) => (device.clockOffsetHours = value - 50)],
  expireToken: [
    2,
    (device, _command, { server }) =>
      server.pool.query('update sessions set expires_at = now() where user_id = $1', [
        device.client.user.id,
      ]),
  ],
  openForm: [
    20,
    (device, { index }) =>
      device.runEdit(async (context) => {
        const row = await selectRow(context, 'activity', index);
        device.form = { row, pulledVersions: new Map(device.pulledVersions) };
      }),
  ],
  saveForm: [
    30,
    async (device, { value: percent }) => {
      if (device.form) {
        const { row: openedRow, pulledVersions } = device.form;
        const input = { activityId: openedRow.id, percent, openedRow };
        await device.runEdit((context) => setPercent(context, input), pulledVersions);
      }
    },
  ],
  resolveConflicts: [45, (device, { value }) => resolveConflicts(device, value % 3 > 0)],
  resolveRejections: [15, (device, { value }) => resolveRejections(device, value % 3 > 0)],
  importSchedule: [
    1,
    (_device, { index, value }, { server }) =>
      server.importSchedule({
        percent: value,
        name: `File ${value}`,
        hasSecondActivity: index > 0,
      }),
  ],
};

const FREQUENT_EDITS = ['setPercent', 'setHours'];

for (const [name, edit] of Object.entries({ ...FIELD_EDITS, ...PLANNER_EDITS })) {
  const isPlannerEdit = name in PLANNER_EDITS;
  const weight = isPlannerEdit ? 10 : FREQUENT_EDITS.includes(name) ? 90 : 22;
  ACTIONS[name] = [
    weight,
    (device, { index, value }, { devices }) =>
      (isPlannerEdit ? devices[PLANNER_DEVICE_INDEX] : device).runEdit((context) =>
        edit(context, index, value),
      ),
  ];
}

export const commandArbitrary: fc.Arbitrary<Command> = fc.record({
  name: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  deviceIndex: fc.nat(PLANNER_DEVICE_INDEX),
  index: fc.nat(2),
  value: fc.nat(100),
});

export function runCommand(world: World, command: Command) {
  const [, runAction] = ACTIONS[command.name];
  return runAction(world.devices[command.deviceIndex], command, world);
}
