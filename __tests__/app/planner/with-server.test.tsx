import { screen, waitFor } from '@testing-library/react-native';

import { openTab, pressButton, renderSignedInApp, setOnline, user } from '@/__tests__/support/app';
import { setUpTestServer } from '@/__tests__/support/stack';
import { createActivity, createProject, createStep, waitUntil } from '@/dev/stack';

const server = setUpTestServer();

async function openPlanner() {
  const services = await renderSignedInApp(server.planner);
  await openTab('Planner');
  return services;
}

async function sendInvitation(name, email) {
  await pressButton('Resources');
  await pressButton('Invite person');
  await user.paste(screen.getByLabelText('Name'), name);
  await user.paste(screen.getByLabelText('E-mail address'), email);
  await pressButton('Send invitation');
}

it('has no Planner tab for a member', async () => {
  await renderSignedInApp(await server.createUser());

  expect(screen.queryByRole('tab', { name: 'Planner' })).not.toBeOnTheScreen();
});

it('lists who changed what in the field', async () => {
  const member = await server.createUser('member', 'Ana Silva');
  const activity = await createActivity(server.planner, server.project, {}, [member.user]);
  const step = await createStep(server.planner, activity, { name: 'Fix rebar' });
  await member.updateRecord('step', step.id, { percent: 50, completed: false });

  await openPlanner();

  const row = await screen.findByRole('button', { name: /Fix rebar.*0% → 50%/ });
  expect(row).toHaveTextContent(/Ana Silva/);
});

it('invites a person whatever the case and spaces of the address', async () => {
  await openPlanner();

  await sendInvitation('Lena Fischer', '  Lena@Example.TEST ');

  expect(await screen.findByText('Invitation sent to lena@example.test')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Lena Fischer' })).toBeOnTheScreen();
  expect(server.stack.inbox.messages.at(-1)).toMatchObject({
    recipient: 'lena@example.test',
    text: expect.stringContaining(server.stack.serverUrl),
  });
});

it('says who already has an invited address', async () => {
  await openPlanner();

  await sendInvitation('Second Sam', server.planner.user.email.toUpperCase());

  expect(await screen.findByText('Sam Lee already has this e-mail address')).toBeOnTheScreen();
});

it('keeps an invitation in the form while offline', async () => {
  await setOnline(await openPlanner(), false);

  await sendInvitation('Omar Haddad', 'omar@example.test');

  expect(await screen.findByText(/^Invitations need a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('omar@example.test');
});

it("deactivates a person's license on the server", async () => {
  const member = await server.createUser('member', 'Ben Carter');
  await openPlanner();
  await pressButton('Resources');
  await pressButton(/Ben Carter/);

  await user.press(screen.getByRole('switch', { name: 'License active' }));
  await pressButton('Save');

  await waitFor(async () => expect((await member.sendRequest('/changes')).status).toBe(403));
});

it('says that a saved address was not found', async () => {
  const project = await createProject(server.planner, { name: 'Remote depot' });
  const { id } = await createActivity(server.planner, project, {
    name: 'Survey',
    locationText: '9 Nowhere Lane',
  });
  await waitUntil('the lookup', async () => {
    const response = await server.planner.sendRequest(`/activities/${id}/geocoding`);
    return (await response.json()).state === 'not_found';
  });
  await openPlanner();

  await pressButton(/^Remote depot/);
  await pressButton(/^Survey.*Not on the map/);

  expect(await screen.findByText(/^Address not found/)).toBeOnTheScreen();
});
