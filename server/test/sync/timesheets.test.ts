import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { importedUnits } from '../../src/db/schema/schedule';
import { useTestServer } from '../support/test-server';
import { getTimeEntryKey } from '../../../domain/natural-keys';
import { getNaturalId } from '../../src/sync/natural-id';
import { buildCreation, buildDeletion, buildUpdate, getMissingBase } from './support/changes';
import {
  buildActivity,
  buildAssignment,
  buildSubmit,
  buildTimeEntry,
  getTimesheetId,
  MONDAY,
} from './support/factories';
import { createSite, createUserDevice, describeRejection, writeAsSystem } from './support/site';

const server = useTestServer();

const NOT_EDITABLE = { status: 'rejected', errorMessage: 'Timesheet no longer editable' };

async function createSubmittedSite() {
  const site = await createSite(server);
  const { member, activity } = site;
  const entry = await member.apply(buildTimeEntry(member.user, activity.id, 8));
  const timesheet = await member.apply(buildSubmit(member.user, [entry]));
  return { ...site, entry, timesheet };
}

const buildApproval = (timesheet) => buildUpdate('timesheet', timesheet, { state: 'approved' });
const buildRejection = (timesheet, reviewerComment = 'Check Monday') =>
  buildUpdate('timesheet', timesheet, { state: 'rejected', reviewerComment });
const buildHoursUpdate = (user, entry, hours) =>
  buildUpdate('timeEntry', entry, buildTimeEntry(user, entry.activityId, hours).patch);

describe('a time entry', () => {
  test('inserts its timesheet, open at version 0', async () => {
    const { member, activity } = await createSite(server);

    await member.apply(buildTimeEntry(member.user, activity.id, 8, '2027-03-10'));

    expect(await member.pullRecord('timesheet', getTimesheetId(member.user))).toMatchObject({
      version: 0,
      versionId: null,
      state: 'open',
      periodStart: MONDAY,
      periodEnd: '2027-03-14',
      dueDate: '2027-03-15',
    });
  });

  test.for([
    [7.3, 'not_quarter_hour'],
    [24.25, 'hours_out_of_range'],
    [-1, 'hours_out_of_range'],
  ])('of %d h is rejected', async ([hours, errorCode]) => {
    const { member, activity } = await createSite(server);

    const result = await member.pushOne(buildTimeEntry(member.user, activity.id, hours));

    expect(result).toMatchObject(describeRejection(errorCode));
  });

  test('from a second phone that takes the day over 24 h is rejected', async () => {
    const { planner, member, project, activity } = await createSite(server);
    const other = await planner.apply(buildActivity(project));
    await planner.apply(buildAssignment(other.id, member.user.resourceId));
    await member.apply(buildTimeEntry(member.user, activity.id, 20));

    const result = await member
      .createOtherDevice()
      .pushOne(buildTimeEntry(member.user, other.id, 6));

    expect(result).toMatchObject({ status: 'rejected', errorMessage: 'Daily total exceeds 24 h' });
  });

  test('does not count its own old hours in the daily total', async () => {
    const { member, activity } = await createSite(server);
    const entry = await member.apply(buildTimeEntry(member.user, activity.id, 20));

    expect(await member.apply(buildHoursUpdate(member.user, entry, 24))).toMatchObject({
      hours: 24,
    });
  });

  test.for([8, 0])('of %d h on an unassigned activity is rejected', async (hours) => {
    const { activity } = await createSite(server);
    const outsider = await createUserDevice(server);

    const result = await outsider.pushOne(buildTimeEntry(outsider.user, activity.id, hours));

    expect(result).toMatchObject(describeRejection('not_assigned'));
  });

  test('can be deleted after unassignment', async () => {
    const { planner, member, activity, assignment } = await createSite(server);
    const entry = await member.apply(buildTimeEntry(member.user, activity.id, 8));
    await planner.apply(buildDeletion('assignment', assignment));

    expect(await member.apply(buildDeletion('timeEntry', entry))).toMatchObject({
      isDeleted: true,
    });
  });

  test('for a day outside its timesheet’s period is rejected', async () => {
    const { member, activity } = await createSite(server);
    const [timesheetId, day] = [getTimesheetId(member.user), '2027-03-15'];
    const id = getNaturalId(getTimeEntryKey(timesheetId, activity.id, day));

    const result = await member.pushOne(
      buildCreation('timeEntry', { timesheetId, activityId: activity.id, day, hours: 8 }, id),
    );

    expect(result).toMatchObject(describeRejection('period_mismatch'));
  });

  test('queued on another device is rejected once the sheet is submitted', async () => {
    const { member, activity } = await createSubmittedSite();

    const result = await member
      .createOtherDevice()
      .pushOne(buildTimeEntry(member.user, activity.id, 4, '2027-03-09'));

    expect(result).toMatchObject(NOT_EDITABLE);
  });

  test('of an approved sheet cannot be deleted', async () => {
    const { planner, member, entry, timesheet } = await createSubmittedSite();
    await planner.apply(buildApproval(timesheet));

    expect(await member.pushOne(buildDeletion('timeEntry', entry))).toMatchObject(NOT_EDITABLE);
  });
});

describe('a submit', () => {
  test('is rejected when the server’s hours differ from the confirmed ones', async () => {
    const { member, activity } = await createSite(server);
    const entry = await member.apply(buildTimeEntry(member.user, activity.id, 8));
    await member.createOtherDevice().apply(buildHoursUpdate(member.user, entry, 6));

    const result = await member.pushOne(buildSubmit(member.user, [entry]));

    expect(result).toMatchObject({
      ...describeRejection('entries_changed'),
      record: { state: 'open' },
    });
  });

  test('without confirmed entries is rejected', async () => {
    const { member } = await createSite(server);
    const patch = { state: 'submitted', periodStart: MONDAY };

    const result = await member.pushOne({ ...buildSubmit(member.user, []), patch });

    expect(result).toMatchObject(describeRejection('invalid_change'));
  });

  test('of an empty week inserts the timesheet', async () => {
    const { member } = await createSite(server);

    const timesheet = await member.apply(buildSubmit(member.user, []));

    expect(timesheet).toMatchObject({
      state: 'submitted',
      version: 1,
      submittedAt: expect.any(String),
    });
  });

  test('follows corrected hours after a rejection, and clears the review', async () => {
    const { planner, member, entry, timesheet } = await createSubmittedSite();
    const rejected = await planner.apply(buildRejection(timesheet));
    const corrected = await member.apply(buildHoursUpdate(member.user, entry, 6));

    const resubmitted = await member.apply(buildSubmit(member.user, [corrected], rejected));

    expect(resubmitted).toMatchObject({
      state: 'submitted',
      reviewerComment: null,
      reviewedBy: null,
    });
  });
});

describe('a review', () => {
  test('reaches the member with the comment and the reviewer', async () => {
    const { planner, member, timesheet } = await createSubmittedSite();

    await planner.apply(buildRejection(timesheet));

    expect(await member.pullRecord('timesheet', timesheet.id)).toMatchObject({
      state: 'rejected',
      reviewerComment: 'Check Monday',
      reviewedBy: planner.user.id,
      reviewedByName: planner.user.name,
    });
  });

  test('that rejects needs a comment', async () => {
    const { planner, timesheet } = await createSubmittedSite();

    expect(await planner.pushOne(buildRejection(timesheet, ' '))).toMatchObject(
      describeRejection('comment_required'),
    );
  });

  test('of an open sheet is rejected', async () => {
    const { planner, member, activity } = await createSite(server);
    const entry = await member.apply(buildTimeEntry(member.user, activity.id, 8));

    const result = await planner.pushOne(buildApproval(getMissingBase(entry.timesheetId)));

    expect(result).toMatchObject(describeRejection('not_submitted'));
  });

  test('of a sheet that was resubmitted meanwhile conflicts', async () => {
    const { planner, member, entry, timesheet } = await createSubmittedSite();
    const rejected = await planner.createOtherDevice().apply(buildRejection(timesheet));
    await member.apply(buildSubmit(member.user, [entry], rejected));

    expect(await planner.pushOne(buildApproval(timesheet))).toMatchObject({ status: 'conflict' });
  });
});

describe('actualUnits', () => {
  test('counts approved hours once through a series of reviews, without a new version', async () => {
    const { planner, member, assignment, entry, timesheet } = await createSubmittedSite();
    const pullAssignment = () => member.pullRecord('assignment', assignment.id);

    const approved = await planner.apply(buildApproval(timesheet));
    const afterApproval = await pullAssignment();
    const rejected = await planner.apply(buildRejection(approved));
    const afterRejection = await pullAssignment();
    await planner.apply(
      buildApproval(await member.apply(buildSubmit(member.user, [entry], rejected))),
    );

    expect([afterApproval, afterRejection, await pullAssignment()]).toMatchObject([
      { actualUnits: 8, version: 1 },
      { actualUnits: 0, version: 1 },
      { actualUnits: 8, version: 1 },
    ]);
  });

  test('adds approved hours to the first imported units', async () => {
    const { planner, member, assignment, timesheet } = await createSubmittedSite();
    await server.database
      .insert(importedUnits)
      .values({ assignmentId: assignment.id, firstImportedUnits: 30, latestImportedUnits: 32 });

    await planner.apply(buildApproval(timesheet));

    expect(await member.pullRecord('assignment', assignment.id)).toMatchObject({ actualUnits: 38 });
  });

  test('counts the hours once when a resource is assigned twice', async () => {
    const { planner, member, assignment, timesheet } = await createSubmittedSite();
    await writeAsSystem(server, (writer) => writer.create('assignment', randomUUID(), assignment));

    await planner.apply(buildApproval(timesheet));

    const { records } = await member.pullPage();
    expect(records.assignment.map(({ actualUnits }) => actualUnits).sort()).toEqual([0, 8]);
  });

  test('includes hours approved while the person was unassigned', async () => {
    const { planner, member, activity, assignment, timesheet } = await createSubmittedSite();
    const deleted = await planner.apply(buildDeletion('assignment', assignment));
    await planner.apply(buildApproval(timesheet));
    const { patch } = buildAssignment(activity.id, member.user.resourceId);

    expect(await planner.apply(buildUpdate('assignment', deleted, patch))).toMatchObject({
      actualUnits: 8,
    });
  });
});
