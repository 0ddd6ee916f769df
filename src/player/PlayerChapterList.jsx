import {useEffect, useRef, useState} from 'react';
import {FlatList, useWindowDimensions} from 'react-native';
import {useStore} from 'zustand';
import {findActiveChapter} from '../chapters/chapterOrder';
import {useStores} from '../stores/StoresContext';
import {MAX_CONTROL_FONT_SCALE} from '../theme';
import {formatTimestamp} from '../time/timestamp';
import {PlayerChapterRow} from './PlayerChapterRow';

// A fixed height lets scrollToIndex reach rows that have not been rendered.
const BASE_ROW_HEIGHT = 56;
const BASE_DIGIT_WIDTH = 7.5;

export function PlayerChapterList({project, chapters, timeline}) {
  const {playerStore, positionStore} = useStores();
  const listRef = useRef(null);
  const isUserScrolling = useRef(false);
  const [hasLayout, setHasLayout] = useState(false);
  const {fontScale} = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_CONTROL_FONT_SCALE);
  const rowHeight = BASE_ROW_HEIGHT * scale;
  const longestTime = formatTimestamp(timeline.at(-1)?.startMs ?? 0);
  const timeWidth = longestTime.length * BASE_DIGIT_WIDTH * scale;
  const hasAudio = useStore(
    playerStore,
    state => project.audioUri !== null && state.error === null,
  );
  const activeChapter = useStore(positionStore, state =>
    hasAudio ? findActiveChapter(timeline, state.positionMs) : null,
  );
  const activeIndex = chapters.indexOf(activeChapter);

  useEffect(() => {
    if (hasLayout && activeIndex !== -1 && !isUserScrolling.current) {
      listRef.current.scrollToIndex({index: activeIndex, viewPosition: 0.5});
    }
  }, [activeIndex, hasLayout]);

  function handleScrollStart() {
    isUserScrolling.current = true;
  }

  function handleScrollEnd() {
    isUserScrolling.current = false;
  }

  return (
    <FlatList
      ref={listRef}
      testID="player-chapters"
      data={chapters}
      renderItem={({item}) => (
        <PlayerChapterRow
          chapter={item}
          isActive={item === activeChapter}
          hasAudio={hasAudio}
          height={rowHeight}
          timeWidth={timeWidth}
        />
      )}
      getItemLayout={(data, index) => ({
        index,
        length: rowHeight,
        offset: rowHeight * index,
      })}
      windowSize={5}
      onLayout={() => setHasLayout(true)}
      onScrollBeginDrag={handleScrollStart}
      onScrollEndDrag={handleScrollEnd}
      onMomentumScrollBegin={handleScrollStart}
      onMomentumScrollEnd={handleScrollEnd}
    />
  );
}
