import { screen, waitFor } from '@testing-library/react-native';
import { setSignal } from './netinfo';
import { press, startTrial, type, realServer } from './phone';
import { keychain } from './secure-store';

const server = realServer();

test('on a phone, a customer writes, a rep answers, and the deal is won without signal', async () => {
  await startTrial(server.url, 'marta@example.com');
  expect(screen.getAllByText('No leads in this stage')).toHaveLength(5);

  await press('Write as a customer');
  await press('Send as customer');
  await type('Message', 'Yes, it is!');
  await press('Send');
  await screen.findAllByLabelText('Sent');

  setSignal(false);
  await press('Open lead');
  await press('Stage: New');
  await press('Won');
  await screen.findByText('Moved from New to Won');
  await screen.findByText(/^Offline/);

  setSignal(true);
  const headers = { authorization: `Bearer ${keychain.get('session-token')}` };
  await waitFor(async () => {
    const { items } = await (await fetch(`${server.url}/api/v1/leads`, { headers })).json();
    expect(items).toMatchObject([
      { contact: { name: 'Sam Rivera' }, closedAt: expect.any(String) },
    ]);
  });
});

test('on a phone, a lead and a task are added, counted, and the dashboard is rearranged', async () => {
  await startTrial(server.url, 'leo@example.com');
  await press('Quick add');
  await type('Name', 'Ana Ruiz');
  await type('Value', '500');
  await press('Save');
  await screen.findByText('Ana Ruiz');
  expect(screen.getAllByTestId('column-total')[0]).toHaveTextContent('€500');

  await press('Tasks');
  await press('Add task');
  await type('What to do', 'Call Ana');
  await press('Save');
  await screen.findByText('Upcoming · 1');

  await press('Dashboard');
  expect(await screen.findByLabelText('Open tasks')).toHaveTextContent(/1$/);
  await press('Edit');
  await press('Options for New leads');
  await press('Remove');
  await screen.findByText('9 of 12');
});
