import { expect, test } from 'vitest';

import { useTestServer } from '../support/test-server';
import { buildCreation, buildDeletion, buildUpdate } from './support/changes';
import {
  buildActivity,
  buildActivityCode,
  buildCodeType,
  buildUdfDef,
  buildUdfValue,
} from './support/factories';
import { createSite, describeRejection } from './support/site';

const server = useTestServer();

async function createSiteWithValues() {
  const site = await createSite(server);
  const { planner, project, activity } = site;
  const [codeType, udfDef, other] = await planner.applyAll([
    buildCodeType(),
    buildUdfDef(),
    buildActivity(project),
  ]);
  await planner.applyAll([
    buildActivityCode(activity.id, codeType.id, 'North'),
    buildActivityCode(other.id, codeType.id, 'North'),
    buildUdfValue(activity.id, udfDef.id, '17'),
    buildUdfValue(other.id, udfDef.id, 'P-17'),
  ]);
  return { ...site, codeType, udfDef };
}

test('removing a code value in use is rejected with the count', async () => {
  const { planner, codeType } = await createSiteWithValues();

  const result = await planner.pushOne(buildUpdate('codeType', codeType, { values: ['South'] }));

  expect(result.errorMessage).toBe('2 activities have a value that would be removed');
});

test('an unused code value can be removed', async () => {
  const { planner, codeType } = await createSiteWithValues();

  const record = await planner.apply(buildUpdate('codeType', codeType, { values: ['North'] }));

  expect(record.values).toEqual(['North']);
});

test('repeated code values are rejected', async () => {
  const { planner } = await createSite(server);

  const result = await planner.pushOne(
    buildCreation('codeType', { name: 'Area', values: ['North', 'North'] }),
  );

  expect(result).toMatchObject(describeRejection('invalid_code_values'));
});

test('a UDF type that stored values do not fit is rejected with the count', async () => {
  const { planner, udfDef } = await createSiteWithValues();

  const result = await planner.pushOne(buildUpdate('udfDef', udfDef, { type: 'number' }));

  expect(result.errorMessage).toBe('1 activity has a value that does not fit this type');
});

test.for(['codeType', 'udfDef'])(
  'deleting a %s in use is rejected with the count',
  async (entity) => {
    const site = await createSiteWithValues();

    const result = await site.planner.pushOne(buildDeletion(entity, site[entity]));

    expect(result.errorMessage).toBe('2 activities have a value that would be lost');
  },
);

test('an activity code outside its type’s values is rejected', async () => {
  const { planner, member, activity } = await createSite(server);
  const codeType = await planner.apply(buildCodeType());

  const result = await member.pushOne(buildActivityCode(activity.id, codeType.id, 'East'));

  expect(result).toMatchObject(describeRejection('unknown_code_value'));
});

test.for([
  ['number', '-12.5', 'ok'],
  ['number', '12,5', 'rejected'],
  ['number', '', 'rejected'],
  ['date', '2027-02-28', 'ok'],
  ['date', '2027-02-30', 'rejected'],
  ['bool', 'false', 'ok'],
  ['bool', 'yes', 'rejected'],
])('a %s UDF value of %j is %s', async ([type, value, expectedStatus]) => {
  const { planner, member, activity } = await createSite(server);
  const udfDef = await planner.apply(buildUdfDef(type));

  const result = await member.pushOne(buildUdfValue(activity.id, udfDef.id, value));

  expect(result.status).toBe(expectedStatus);
});
