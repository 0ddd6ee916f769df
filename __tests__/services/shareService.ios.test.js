import {nativeModules} from './support/nativeModules';
import {shareService} from '../../src/services/shareService';

function openShareSheet() {
  const promise = shareService.shareText('0:00 Intro');
  const {showShareActionSheetWithOptions} = nativeModules.ActionSheetManager;
  const [options, onFailure, onCompletion] =
    showShareActionSheetWithOptions.mock.lastCall;
  return {promise, options, onFailure, onCompletion};
}

test('sends the text to the share sheet', () => {
  expect(openShareSheet().options).toEqual({message: '0:00 Intro'});
});

test.each([
  ['completed', true],
  ['dismissed', false],
])('resolves when the share sheet is %s', async (_, isCompleted) => {
  const {promise, onCompletion} = openShareSheet();

  onCompletion(isCompleted);

  await expect(promise).resolves.toBeUndefined();
});

test('rejects when sharing fails', async () => {
  const {promise, onFailure} = openShareSheet();

  onFailure(new Error('Extension failed'));

  await expect(promise).rejects.toThrow('Extension failed');
});
