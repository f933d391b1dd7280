import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import { getLinkingURL } from 'expo-linking';
import { createElement } from 'react';
import { Linking } from 'react-native';
import '../../../index';
import { resetDevice } from './device';

const [[ProductionApp]] = registerRootComponent.mock.calls;

export const dataDirectory = new Directory(Paths.document, 'evenwater');

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-01T12:00') });
  resetDevice();
  if (dataDirectory.exists) dataDirectory.delete();
});

/** A string outside <Text> is an error on a phone, but renders in a browser. */
function expectNoBareText() {
  const views = screen.UNSAFE_root.findAll(({ type }) => type === 'View');
  expect(
    views.flatMap(({ children }) => children.filter((child) => typeof child === 'string')),
  ).toEqual([]);
}

export async function advanceTime(durationMs = 10) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  expectNoBareText();
}

export async function launchApp(url = null) {
  getLinkingURL.mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
  render(createElement(ProductionApp));
  await advanceTime();
}

export async function restartApp(url) {
  screen.unmount();
  await launchApp(url);
}

export async function tapControl(role, name) {
  // A new screen's footer ignores taps for 400 ms.
  await advanceTime(400);
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export const tapButton = (name) => tapControl('button', name);

export async function openLink(url) {
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  await act(() => handleUrl({ url }));
  await advanceTime();
}

export async function launchWithTub() {
  await launchApp();
  await tapButton('Add water body');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Spa');
  fireEvent.changeText(screen.getByLabelText('Volume'), '1,500');
  await tapControl('radio', 'Liters, Unit');
  await tapButton('Save');
}

/** Takes a test by tapping the chips named in `chipLabels`, and stops on Results. */
export async function takeTest(...chipLabels) {
  await tapButton('New test');
  for (const label of chipLabels) await tapControl('radio', label);
  await tapButton('Next: how it looks');
  await tapButton('See results');
}

export async function saveTest(...chipLabels) {
  await takeTest(...chipLabels);
  await tapButton('Save');
}

export async function logDrain() {
  await tapButton(/^Log your last drain/);
  await tapButton('Log drain & refill');
  await tapButton('Log for today');
}
