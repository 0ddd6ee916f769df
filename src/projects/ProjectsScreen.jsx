import {FlatList, StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {useStore} from 'zustand';
import {AppButton} from '../components/AppButton';
import {EmptyState} from '../components/EmptyState';
import {ErrorBanner} from '../components/ErrorBanner';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingAddButton,
} from '../components/FloatingAddButton';
import {Header} from '../components/Header';
import {Screen} from '../components/Screen';
import {useStores} from '../stores/StoresContext';
import {spacing} from '../theme';
import {ProjectCard} from './ProjectCard';

function ProjectList({library, onCreate, onRetry}) {
  const {status, projectIds, entries, hasReadFailure} = library;
  if (status === 'loading') {
    return (
      <ActivityIndicator
        accessibilityLabel="Loading projects"
        style={styles.spinner}
      />
    );
  }
  if (status === 'unsupported') {
    return (
      <EmptyState
        icon="update"
        title="Update Chapterline"
        text="Your projects were saved by a newer version of the app. They are unchanged, and open again once you update."
      />
    );
  }
  if (entries.length === 0 && (hasReadFailure || projectIds.length > 0)) {
    return (
      <EmptyState
        icon="database-alert-outline"
        title="Could not read your projects"
        text="Nothing has been changed or deleted.">
        <AppButton mode="contained" label="Retry" onPress={onRetry} />
      </EmptyState>
    );
  }
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="microphone-outline"
        title="No projects yet"
        text="Start a project for an episode, attach its audio and mark chapters while you listen.">
        <AppButton
          mode="contained"
          icon="plus"
          label="New project"
          onPress={onCreate}
        />
      </EmptyState>
    );
  }
  return (
    <FlatList
      data={entries}
      keyExtractor={entry => entry.project.id}
      renderItem={({item}) => <ProjectCard entry={item} />}
      windowSize={5}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        hasReadFailure ? (
          <ErrorBanner
            text="Some of your data could not be read"
            actionLabel="Retry"
            onAction={onRetry}
          />
        ) : null
      }
    />
  );
}

export function ProjectsScreen({navigation}) {
  const {libraryStore} = useStores();
  const library = useStore(libraryStore);
  const isReady = library.status === 'ready';
  const openEditor = () => navigation.navigate('ProjectEditor');

  return (
    <Screen
      header={
        <Header
          title="Chapterline"
          subtitle="Projects"
          hasBackButton={false}
          action={
            <AppButton
              icon="text-box-multiple-outline"
              label="Templates"
              disabled={!isReady}
              onPress={() => navigation.navigate('Templates')}
            />
          }
        />
      }
      floatingButton={
        isReady &&
        library.projectIds.length > 0 && (
          <FloatingAddButton label="New project" onPress={openEditor} />
        )
      }>
      <ProjectList
        library={library}
        onCreate={openEditor}
        onRetry={libraryStore.loadLibrary}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: {flex: 1},
  list: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
