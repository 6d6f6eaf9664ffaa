import { createCoalescedTask } from '@/utils/coalesced-task';

it('serves all calls made during a run with one further run', async () => {
  const laterCalls = [];
  const task = jest.fn().mockResolvedValue(undefined);
  const runTask = createCoalescedTask(task);
  task.mockImplementationOnce(async () => laterCalls.push(runTask(), runTask(), runTask()));

  await runTask();
  await Promise.all(laterCalls);

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs again after a failure', async () => {
  const runTask = createCoalescedTask(jest.fn().mockRejectedValueOnce(new Error('Disk full')));

  await expect(runTask()).rejects.toThrow('Disk full');
  await expect(runTask()).resolves.toBeUndefined();
});
