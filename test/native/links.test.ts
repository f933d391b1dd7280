import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { createInboxFile } from '../support/inbox-event';
import {
  dataDirectory,
  launchWithTub,
  openLink,
  restartApp,
  tapButton,
} from './support/native-driver';

test('a drain that Siri logged shows its date and the next due date', async () => {
  await launchWithTub();
  const snapshot = JSON.parse(await new File(dataDirectory, 'voice/snapshot.json').text());
  const { path, text } = createInboxFile(snapshot.bodies[0].id, '2027-02-27T15:30:00Z');
  const inboxFile = new File(dataDirectory, path);
  inboxFile.create({ intermediates: true });
  inboxFile.write(text);

  await restartApp();
  await tapButton(/^Drain in/);
  expect(screen.getByText('Last drained February 27, 2027, logged by voice')).toBeOnTheScreen();
  expect(screen.getByText('Due June 27, 2027')).toBeOnTheScreen();
});

test.each([
  ['evenwater://voice/balance?body=spa', /Spa has no test yet/],
  ['evenwater://voice/needs', /Spa has no test yet/],
  ['evenwater://voice/drain', /Did you drain and refill Spa/],
  ['evenwater://privacy', /Your data stays with you/],
  ['evenwater://safety', /Never mix products/],
  ['evenwater://body/missing/history', /That water body isn’t here/],
  ['evenwater://missing', /That page isn’t here/],
])('%s shows %s', async (url, expectedText) => {
  await launchWithTub();
  await openLink(url);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a link that launches the app has the dashboard behind it', async () => {
  await launchWithTub();
  await restartApp('evenwater://voice/balance?body=%20SP%C3%81%20');
  expect(screen.getByText(/Spa has no test yet/)).toBeOnTheScreen();
  await tapButton('Back');
  expect(screen.getByRole('button', { name: 'New test' })).toBeOnTheScreen();
});
