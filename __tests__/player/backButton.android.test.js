import {screen} from '@testing-library/react-native';
import {
  enterText,
  getButton,
  getField,
  pressButton,
  pressHardwareBack,
} from '../support/interactions';
import {renderProjectScreen} from '../support/renderApp';

beforeEach(async () => {
  await renderProjectScreen('Player');
  await pressButton('Add chapter here');
});

test('Back closes an unedited sheet and stays in the player', async () => {
  await pressHardwareBack();

  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(getButton('Add chapter here')).toBeVisible();
});

test('Back asks before it discards an edited sheet', async () => {
  await pressButton('+1 s');

  await pressHardwareBack();

  expect(screen.getByText('Discard changes?')).toBeVisible();
});

test('Back closes the dialog before the sheet', async () => {
  await enterText('Title', 'Guest');
  await pressHardwareBack();

  await pressHardwareBack();

  expect(getField('Title')).toHaveDisplayValue('Guest');
});

test('Back leaves the player once the sheet is closed', async () => {
  await pressHardwareBack();

  await pressHardwareBack();

  expect(getButton('Player')).toBeVisible();
});
