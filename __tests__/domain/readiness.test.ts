import { getAwaitedEvent } from '@/domain/readiness';

it.each([
  ['FS', 'not_started', 'finish'],
  ['FS', 'in_progress', 'finish'],
  ['FS', 'completed', null],
  ['SS', 'not_started', 'start'],
  ['SS', 'in_progress', null],
  ['FF', 'not_started', null],
  ['SF', 'not_started', null],
] as const)('awaits from an %s predecessor that is %s: %s', (type, status, expectedEvent) => {
  expect(getAwaitedEvent(type, status)).toBe(expectedEvent);
});
