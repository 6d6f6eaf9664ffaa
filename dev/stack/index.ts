export type { ApiClient, ChangeInput } from './api-client';
export { KNOWN_ADDRESSES } from './geocoder';
export * from './record-factories';
export { startStack, type Stack } from './start-stack';
export { TEST_LOGINS } from './test-logins';
export * from './timesheet-factories';
export { waitUntil } from './wait-until';
export { getNaturalId } from '@/store/natural-ids';
