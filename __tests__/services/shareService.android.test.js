import {createNativeError, nativeModules} from './support/nativeModules';
import {shareService} from '../../src/services/shareService';

const {share} = nativeModules.ShareModule;

test('sends the text to the share sheet', async () => {
  share.mockResolvedValue({action: 'sharedAction'});

  await shareService.shareText('0:00 Intro');

  expect(share).toHaveBeenCalledWith({message: '0:00 Intro'}, undefined);
});

test('rejects when the share sheet cannot open', async () => {
  const error = createNativeError('E_UNABLE_TO_OPEN_DIALOG');
  share.mockRejectedValue(error);

  await expect(shareService.shareText('0:00 Intro')).rejects.toBe(error);
});
