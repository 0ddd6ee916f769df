import {useMemo, useState} from 'react';
import {createChapterDraft} from '../chapters/chapterForm';
import {getTimeline} from '../chapters/chapterOrder';
import {EmptyState} from '../components/EmptyState';
import {Header} from '../components/Header';
import {Screen} from '../components/Screen';
import {useStores} from '../stores/StoresContext';
import {AddChapterSheet} from './AddChapterSheet';
import {GoToTimeSheet} from './GoToTimeSheet';
import {PlayerChapterList} from './PlayerChapterList';
import {PlayerPanel} from './PlayerPanel';

export function PlayerScreen({entry, navigation}) {
  const {project, chapters} = entry;
  const {playerStore, positionStore} = useStores();
  const timeline = useMemo(() => getTimeline(chapters), [chapters]);
  // Each is null while its sheet is closed.
  const [pendingMark, setPendingMark] = useState(null);
  const [goToPositionMs, setGoToPositionMs] = useState(null);

  function openAddChapterSheet(startMs) {
    const mark = {
      draft: createChapterDraft(chapters, startMs),
      wasPlaying: playerStore.getState().isPlaying,
    };
    playerStore.pausePlayback();
    // The first tap of a double tap is the mark.
    setPendingMark(currentMark => currentMark ?? mark);
  }

  function closeAddChapterSheet({shouldResume}) {
    playerStore.exitPreview();
    setPendingMark(null);
    // A save can resolve after the user has left the screen.
    if (shouldResume && navigation.isFocused()) {
      playerStore.resumePlayback();
    }
  }

  function renderSheet() {
    if (pendingMark) {
      return (
        <AddChapterSheet
          project={project}
          {...pendingMark}
          onClose={closeAddChapterSheet}
        />
      );
    }
    return goToPositionMs === null ? null : (
      <GoToTimeSheet
        initialPositionMs={goToPositionMs}
        durationMs={project.audioDurationMs}
        onClose={() => setGoToPositionMs(null)}
      />
    );
  }

  return (
    <Screen
      header={<Header title={project.title} subtitle={project.showName} />}
      footer={
        <PlayerPanel
          project={project}
          timeline={timeline}
          onPressClock={() =>
            setGoToPositionMs(positionStore.getState().positionMs)
          }
          onAddChapter={openAddChapterSheet}
        />
      }
      sheet={renderSheet()}>
      {chapters.length === 0 ? (
        <EmptyState
          icon="bookmark-plus-outline"
          title="No chapters yet"
          text="Play the episode and add a chapter wherever a new topic begins."
        />
      ) : (
        <PlayerChapterList
          project={project}
          chapters={chapters}
          timeline={timeline}
        />
      )}
    </Screen>
  );
}
