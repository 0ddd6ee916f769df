/* eslint-env jest */
import {nativeModules} from './nativeModules';
import {act, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createPlayerService} from '../../../src/services/player/playerService';
import {VideoHost} from '../../../src/services/player/VideoHost';
import {createVideoStore} from '../../../src/services/player/videoStore';

export function createAudio(fileName) {
  return Platform.select({
    android: {uri: `content://provider/document/${fileName}`, bookmark: null},
    ios: {uri: `file:///${fileName}`, bookmark: fileName},
  });
}

export const AUDIO = createAudio('episode.mp3');

beforeEach(() => {
  jest.useFakeTimers();
  nativeModules.AudioAccess?.startAccess.mockImplementation(async bookmark => ({
    accessId: `access:${bookmark}`,
    uri: `file:///${bookmark}`,
    renewedBookmark: null,
  }));
});

/** Returns the host view of react-native-video, or null when it is unmounted. */
export function getNativeView() {
  return screen.UNSAFE_queryByType('RCTVideo');
}

export async function emitNativeEvent(eventName, nativeEvent = {}) {
  await act(async () => getNativeView().props[eventName]({nativeEvent}));
}

/** Calls `operation`, and returns an object that follows the state of its promise. */
export async function startOperation(operation) {
  const result = {status: 'pending'};
  await act(async () => {
    operation().then(
      value => Object.assign(result, {status: 'resolved', value}),
      error => Object.assign(result, {status: 'rejected', error}),
    );
  });
  return result;
}

export function renderPlayer() {
  const videoStore = createVideoStore();
  const player = createPlayerService(videoStore);
  const events = [];
  player.addListener(event => events.push(event));
  render(<VideoHost videoStore={videoStore} />);
  return {player, events};
}

export async function completeLoad(player, audio = AUDIO) {
  await startOperation(() => player.loadAudio(audio));
  await emitNativeEvent('onVideoLoad', {duration: 180});
}

export async function renderLoadingPlayer() {
  const {player, events} = renderPlayer();
  const load = await startOperation(() => player.loadAudio(AUDIO));
  return {player, events, load};
}

export async function renderLoadedPlayer() {
  const {player, events} = renderPlayer();
  await completeLoad(player);
  return {player, events};
}

export async function renderPlayingPlayer() {
  const {player, events} = await renderLoadedPlayer();
  act(() => player.startPlayback());
  await emitNativeEvent('onVideoPlaybackStateChanged', {isPlaying: true});
  return {player, events};
}
