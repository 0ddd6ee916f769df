import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {AppButton} from '../components/AppButton';
import {EmptyState} from '../components/EmptyState';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingAddButton,
} from '../components/FloatingAddButton';
import {Header} from '../components/Header';
import {ReorderableList} from '../components/ReorderableList';
import {Screen} from '../components/Screen';
import {useStores} from '../stores/StoresContext';
import {spacing} from '../theme';
import {formatChapterLabel} from './chapterLabels';
import {ChapterSummary} from './ChapterSummary';
import {mapFirstIssues, validateEntry} from './issues';
import {UnreadableChaptersBanner} from './UnreadableChaptersBanner';
import {ValidationPanel} from './ValidationPanel';

export function ChaptersScreen({entry, navigation}) {
  const {project, chapters} = entry;
  const projectId = project.id;
  const {libraryStore, feedbackStore} = useStores();
  const issues = useMemo(() => validateEntry(entry), [entry]);
  const issuesByChapterId = mapFirstIssues(issues);

  function getSeverity(chapter) {
    return issuesByChapterId.get(chapter.id)?.severity;
  }

  function openEditor(chapterId) {
    navigation.navigate('ChapterEditor', {projectId, chapterId});
  }

  function sortChapters() {
    feedbackStore.attemptAction(() => libraryStore.sortChapters(projectId));
  }

  function moveChapter(chapterId, targetChapterId) {
    return feedbackStore.attemptAction(() =>
      libraryStore.moveChapter(projectId, chapterId, targetChapterId),
    );
  }

  const sortButton = chapters.length > 1 && (
    <AppButton
      icon="sort-clock-ascending-outline"
      label="Sort by time"
      onPress={sortChapters}
    />
  );

  return (
    <Screen
      header={
        <Header title="Chapters" subtitle={project.title} action={sortButton} />
      }
      floatingButton={
        <FloatingAddButton
          label="Add chapter"
          onPress={() => openEditor(null)}
        />
      }>
      <UnreadableChaptersBanner entry={entry} style={styles.banner} />
      {chapters.length === 0 ? (
        <EmptyState
          icon="bookmark-multiple-outline"
          title="No chapters – add from the player or apply a template">
          <AppButton
            mode="contained"
            label="Open player"
            onPress={() => navigation.navigate('Player', {projectId})}
          />
          <AppButton
            label="Apply template"
            onPress={() => navigation.navigate('ApplyTemplate', {projectId})}
          />
        </EmptyState>
      ) : (
        <>
          <ValidationPanel
            issues={issues}
            chapters={chapters}
            onOpenChapter={openEditor}
          />
          <ReorderableList
            items={chapters}
            getItemLabel={chapter =>
              [formatChapterLabel(chapter), getSeverity(chapter)]
                .filter(Boolean)
                .join(', ')
            }
            renderItemContent={chapter => (
              <ChapterSummary
                chapter={chapter}
                severity={getSeverity(chapter)}
              />
            )}
            contentContainerStyle={styles.list}
            onPressItem={chapter => openEditor(chapter.id)}
            onMove={moveChapter}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {margin: spacing.md, marginBottom: 0},
  list: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
});
