import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceTime,
  launchWithTub,
  restartApp,
  saveTest,
  takeTest,
  tapButton,
  tapControl,
} from './support/native-driver';

test('a saved plan and its countdown survive a restart', async () => {
  await launchWithTub();
  await takeTest('pH 8.0', 'Alkalinity 100', 'Free chlorine 1');
  await tapControl('checkbox', 'Step 1 done: Lower pH');
  await tapButton('Save');
  jest.setSystemTime(new Date('2027-03-01T12:12:30'));
  await restartApp();
  expect(screen.getByText('Next: raise chlorine in 18 min')).toBeOnTheScreen();
});

test('a stepper responds to screen reader actions and exposes its value', async () => {
  await launchWithTub();
  await tapButton('New test');
  await tapControl('radio', 'Free chlorine 3');
  const stepper = screen.getByRole('adjustable', { name: 'Free chlorine' });
  fireEvent(stepper, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await advanceTime();
  expect(stepper).toHaveAccessibilityValue({ text: '3.1 ppm' });
});

test('a warning is announced', async () => {
  await launchWithTub();
  await takeTest('Free chlorine 0');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Urgent. Stay out of the water',
  );
});

test('another product replans the step', async () => {
  await launchWithTub();
  await takeTest('Free chlorine 1');
  await tapButton(/Raise chlorine\. Details/);
  await tapButton('Use another product');
  await tapControl('radio', /^Liquid chlorine/);
  await tapButton('Update the plan');
  // 3.5 ppm × 1.5 × 10 mL = 52.5 mL.
  expect(screen.getByText('1.8 fl oz')).toBeOnTheScreen();
});

test('deleting the latest test shows the one before it', async () => {
  await launchWithTub();
  await saveTest('Free chlorine 4', 'pH 7.5');
  jest.setSystemTime(new Date('2027-03-01T13:00'));
  await saveTest('Free chlorine 0');
  await restartApp();
  await tapButton('Test history');
  await tapButton('Delete the test of Mar 1, 2027 at 1:00 PM');
  await tapButton('Delete');
  await tapButton('Back');
  expect(screen.getByText('Balanced')).toBeOnTheScreen();
});

test('leaving an edited form asks first', async () => {
  await launchWithTub();
  await tapButton('Edit water body');
  await tapControl('radio', 'Bromine, Sanitizer');
  await tapButton('Back');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});
