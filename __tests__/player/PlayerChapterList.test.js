import {screen} from '@testing-library/react-native';
import {FlatList, StyleSheet} from 'react-native';
import {emitEvent, goToTime, pressButton} from '../support/interactions';
import {renderProjectScreen} from '../support/renderApp';

const UNSORTED_CHAPTERS = [
  [90000, 'Outro'],
  [0, 'Intro'],
  [45000, 'Guest'],
  [null, 'Sponsor'],
];

let playerService;
let scrollToIndex;

beforeEach(async () => {
  scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');
  ({playerService} = await renderProjectScreen('Player', UNSORTED_CHAPTERS));
  await emitListEvent('layout', {layout: {width: 360, height: 100}});
  scrollToIndex.mockClear();
});

function emitListEvent(eventName, nativeEvent = {}) {
  return emitEvent(screen.getByTestId('player-chapters'), eventName, {
    nativeEvent,
  });
}

test('a tap on a row seeks to its start', async () => {
  await pressButton('Guest, 0:45.000');

  expect(playerService.positionMs).toBe(45000);
});

test('the current chapter is highlighted by time in a list that is out of order', async () => {
  await goToTime('2:00');

  expect(screen.getByRole('button', {selected: true})).toHaveAccessibleName(
    'Outro, 1:30.000',
  );
});

test('the current chapter is scrolled into view', async () => {
  await goToTime('0:50');

  expect(scrollToIndex).toHaveBeenCalledWith({index: 2, viewPosition: 0.5});
});

test('the list does not scroll itself while the user is scrolling', async () => {
  await emitListEvent('scrollBeginDrag');

  await goToTime('0:50');

  expect(scrollToIndex).not.toHaveBeenCalled();
});

test('the list follows playback again after the user has scrolled', async () => {
  await emitListEvent('scrollBeginDrag');
  await emitListEvent('scrollEndDrag');

  await goToTime('0:50');

  expect(scrollToIndex).toHaveBeenCalled();
});

test('the scrubber has a tick for each placed chapter', () => {
  const ticks = screen.getAllByTestId('chapter-tick', {
    includeHiddenElements: true,
  });

  expect(ticks.map(tick => StyleSheet.flatten(tick.props.style).left)).toEqual([
    '0%',
    '25%',
    '50%',
  ]);
});
