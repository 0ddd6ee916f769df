import {nativeModules} from './support/nativeModules';
import {renderAsync} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {goToTime, pressButton} from '../support/interactions';
import {buildProjectItems, readStoredChapters} from '../support/records';
import {AUDIO, emitNativeEvent} from './support/renderPlayer';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');

function mockNativeStorage(items) {
  const {getKeys, getValues, setValues} = nativeModules.RNAsyncStorage;
  getKeys.mockImplementation(async () => Object.keys(items));
  getValues.mockImplementation(async (databaseName, keys) =>
    keys.map(key => ({key, value: items[key]})),
  );
  setValues.mockImplementation(async (databaseName, entries) => {
    for (const {key, value} of entries) {
      items[key] = value;
    }
  });
}

async function renderRegisteredRoot() {
  const [, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();
  await renderAsync(<Root />);
}

test('the phone entry point stores a mark read from the native player', async () => {
  const items = buildProjectItems([], {
    audioUri: AUDIO.uri,
    audioBookmark: AUDIO.bookmark,
  });
  mockNativeStorage(items);
  nativeModules.VideoManager.getCurrentPosition.mockResolvedValue(83.456);
  await renderRegisteredRoot();

  await pressButton('Ep 1');
  await emitNativeEvent('onVideoLoad', {duration: 180});
  await pressButton('Player');
  await goToTime('1:23');
  await emitNativeEvent('onVideoSeek', {seekTime: 83});
  await pressButton('Add chapter here');
  await pressButton('Save');

  expect(readStoredChapters({items})).toEqual([[83456, 'Chapter 1']]);
});
