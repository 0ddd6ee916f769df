import {useMemo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {isPlaced} from '../chapters/chapterOrder';
import {UnreadableChaptersBanner} from '../chapters/UnreadableChaptersBanner';
import {AppButton} from '../components/AppButton';
import {Card} from '../components/Card';
import {EmptyState} from '../components/EmptyState';
import {Footer, FooterButton} from '../components/Footer';
import {Header} from '../components/Header';
import {ListRow} from '../components/ListRow';
import {Screen} from '../components/Screen';
import {useStores} from '../stores/StoresContext';
import {countCharacters} from '../text/countCharacters';
import {formatCount} from '../text/formatCount';
import {spacing} from '../theme';
import {buildExport} from './buildExport';
import {ExportOptions} from './ExportOptions';
import {ExportPreview} from './ExportPreview';
import {ValidationSummary} from './ValidationSummary';

const MAX_YOUTUBE_DESCRIPTION_LENGTH = 5000;

function ExportFooter({projectId, isDisabled}) {
  const {exportActions} = useStores();
  return (
    <Footer>
      <FooterButton
        label="Copy"
        disabled={isDisabled}
        onPress={() => exportActions.copyExport(projectId)}
      />
      <FooterButton
        label="Save to folder"
        disabled={isDisabled}
        onPress={() => exportActions.saveExport(projectId)}
      />
      <FooterButton
        isPrimary
        label="Share"
        disabled={isDisabled}
        onPress={() => exportActions.shareExport(projectId)}
      />
    </Footer>
  );
}

function DescriptionLengthHint({text}) {
  const characterCount = countCharacters(text);
  return characterCount > MAX_YOUTUBE_DESCRIPTION_LENGTH ? (
    <Card>
      <ListRow
        icon="information-outline"
        title="Too long for a YouTube description"
        subtitle={`This text has ${formatCount(characterCount, 'character')}. YouTube allows ${formatCount(MAX_YOUTUBE_DESCRIPTION_LENGTH, 'character')}.`}
      />
    </Card>
  ) : null;
}

export function ExportScreen({entry, navigation}) {
  const {project, chapters, exportSettings} = entry;
  const projectId = project.id;
  const {libraryStore, feedbackStore} = useStores();
  const hasPlacedChapter = chapters.some(isPlaced);
  const {fileName, text} = useMemo(
    () => buildExport(project, chapters, exportSettings),
    [project, chapters, exportSettings],
  );

  function updateSettings(changes) {
    feedbackStore.attemptAction(() =>
      libraryStore.updateExportSettings(projectId, changes),
    );
  }

  const validationSummary = (
    <ValidationSummary
      entry={entry}
      onOpenChapters={() => navigation.navigate('Chapters', {projectId})}
    />
  );

  return (
    <Screen
      header={<Header title="Export" subtitle={project.title} />}
      footer={
        <ExportFooter projectId={projectId} isDisabled={!hasPlacedChapter} />
      }>
      {hasPlacedChapter ? (
        <ExportPreview fileName={fileName} text={text}>
          <UnreadableChaptersBanner entry={entry} />
          <ExportOptions settings={exportSettings} onChange={updateSettings} />
          {validationSummary}
          {exportSettings.format === 'txt' && (
            <DescriptionLengthHint text={text} />
          )}
        </ExportPreview>
      ) : (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <UnreadableChaptersBanner entry={entry} />
          <EmptyState
            icon="export-variant"
            title="Nothing to export yet"
            text="An export needs at least one chapter with a start time.">
            <AppButton
              mode="contained"
              label="Open player"
              onPress={() => navigation.navigate('Player', {projectId})}
            />
          </EmptyState>
          {chapters.length > 0 && validationSummary}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: {flexGrow: 1, padding: spacing.lg},
});
