import {FlatList, StyleSheet} from 'react-native';
import {AppIconButton} from '../components/AppIconButton';
import {Card} from '../components/Card';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingAddButton,
} from '../components/FloatingAddButton';
import {Header} from '../components/Header';
import {PressableListRow} from '../components/ListRow';
import {Screen} from '../components/Screen';
import {useStores} from '../stores/StoresContext';
import {formatCount} from '../text/formatCount';
import {spacing} from '../theme';
import {NoTemplates} from './NoTemplates';
import {useSortedTemplates} from './useSortedTemplates';

export function TemplatesScreen({navigation}) {
  const {libraryStore, feedbackStore} = useStores();
  const templates = useSortedTemplates();
  const hasTemplates = templates.length > 0;

  function openEditor(templateId) {
    navigation.navigate('TemplateEditor', {templateId});
  }

  async function confirmDeletion(template) {
    const isConfirmed = await feedbackStore.requestConfirmation({
      title: 'Delete template?',
      text: `“${template.name}” will be deleted. Chapters made from it stay in their projects.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await feedbackStore.attemptAction(
        () => libraryStore.deleteTemplate(template.id),
        {
          text: 'Could not delete the template',
        },
      );
    }
  }

  function renderTemplate({item: template}) {
    return (
      <Card style={styles.card}>
        <PressableListRow
          icon="text-box-outline"
          title={template.name}
          subtitle={formatCount(template.items.length, 'item')}
          style={styles.row}
          onPress={() => openEditor(template.id)}
        />
        <AppIconButton
          icon="trash-can-outline"
          label={`Delete ${template.name}`}
          color="onSurfaceVariant"
          onPress={() => confirmDeletion(template)}
        />
      </Card>
    );
  }

  return (
    <Screen
      header={<Header title="Templates" />}
      floatingButton={
        hasTemplates && (
          <FloatingAddButton
            label="New template"
            onPress={() => openEditor(null)}
          />
        )
      }>
      {hasTemplates ? (
        <FlatList
          data={templates}
          renderItem={renderTemplate}
          contentContainerStyle={styles.list}
        />
      ) : (
        <NoTemplates onCreate={() => openEditor(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  card: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs},
  row: {flex: 1},
});
