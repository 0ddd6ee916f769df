import {nativeModules} from './support/nativeModules';
import {shareService} from '../../src/services/shareService';

const {setString} = nativeModules.RNCClipboard;

test('copies the text to the clipboard', async () => {
  await shareService.copyText('0:00 Intro');

  expect(setString).toHaveBeenCalledWith('0:00 Intro');
});

test('rejects when the clipboard throws', async () => {
  setString.mockImplementation(() => {
    throw new Error('Clipboard unavailable');
  });

  await expect(shareService.copyText('0:00 Intro')).rejects.toThrow(
    'Clipboard unavailable',
  );
});
