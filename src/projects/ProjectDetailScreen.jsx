import {useEffect} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppIcon} from '../components/AppIcon';
import {AppIconButton} from '../components/AppIconButton';
import {AppText} from '../components/AppText';
import {Card} from '../components/Card';
import {Header} from '../components/Header';
import {PressableListRow} from '../components/ListRow';
import {Screen} from '../components/Screen';
import {useStores} from '../stores/StoresContext';
import {formatCount} from '../text/formatCount';
import {spacing} from '../theme';
import {AudioAttachment} from './AudioAttachment';
import {useProjectActions} from './useProjectActions';

export function ProjectDetailScreen({entry, navigation}) {
  const {project, chapters} = entry;
  const projectId = project.id;
  const {audioStore} = useStores();
  const {confirmDeletion} = useProjectActions(project);

  // This screen stays mounted under the project's other screens, so the audio
  // and its seek index stay loaded for all of them.
  useEffect(() => {
    audioStore.openProject(projectId);
    return () => audioStore.closeProject(projectId);
  }, [audioStore, projectId]);

  function getLinkProps(routeName) {
    return {
      trailing: <AppIcon name="chevron-right" />,
      onPress: () => navigation.navigate(routeName, {projectId}),
    };
  }

  const headerActions = (
    <>
      <AppIconButton
        icon="pencil-outline"
        label="Edit"
        onPress={() => navigation.navigate('ProjectEditor', {projectId})}
      />
      <AppIconButton
        icon="trash-can-outline"
        label="Delete"
        onPress={confirmDeletion}
      />
    </>
  );

  return (
    <Screen header={<Header title="Project" action={headerActions} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <Card style={styles.metadata}>
          <AppText variant="title" numberOfLines={4}>
            {project.title}
          </AppText>
          {project.showName ? (
            <AppText variant="caption" color="onSurfaceVariant">
              {project.showName}
            </AppText>
          ) : null}
          {project.summary ? (
            <AppText numberOfLines={4} style={styles.summary}>
              {project.summary}
            </AppText>
          ) : null}
        </Card>
        <AudioAttachment project={project} />
        <Card>
          <PressableListRow
            icon="play-circle"
            title="Player"
            subtitle="Listen and mark chapters"
            {...getLinkProps('Player')}
          />
          <Divider />
          <PressableListRow
            icon="format-list-bulleted"
            title="Chapters"
            subtitle={formatCount(chapters.length, 'chapter')}
            {...getLinkProps('Chapters')}
          />
          <Divider />
          <PressableListRow
            icon="text-box-multiple-outline"
            title="Apply template"
            subtitle="Add a recurring structure"
            {...getLinkProps('ApplyTemplate')}
          />
          <Divider />
          <PressableListRow
            icon="export-variant"
            title="Export"
            subtitle="Share or save as TXT or JSON"
            {...getLinkProps('Export')}
          />
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.lg},
  metadata: {gap: 2, padding: spacing.lg},
  summary: {marginTop: spacing.sm},
});
