import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Card} from '../components/Card';
import {Footer, FooterButton} from '../components/Footer';
import {Header} from '../components/Header';
import {PressableListRow} from '../components/ListRow';
import {Screen} from '../components/Screen';
import {SegmentedControl} from '../components/SegmentedControl';
import {useSubmitLock} from '../forms/useSubmitLock';
import {useStores} from '../stores/StoresContext';
import {formatCount} from '../text/formatCount';
import {spacing} from '../theme';
import {NoTemplates} from './NoTemplates';
import {useSortedTemplates} from './useSortedTemplates';

const MODE_OPTIONS = [
  {value: 'append', label: 'Append'},
  {value: 'replace', label: 'Replace'},
];
const MODE_DESCRIPTIONS = {
  append: 'Adds the template’s items after your chapters.',
  replace: 'Deletes your chapters and adds the template’s items.',
};

export function ApplyTemplateScreen({entry, navigation}) {
  const {project, chapters} = entry;
  const {libraryStore, feedbackStore} = useStores();
  const templates = useSortedTemplates();
  const [selectedId, setSelectedId] = useState(null);
  const [mode, setMode] = useState('append');
  const submitOnce = useSubmitLock();
  const selectedTemplate =
    templates.find(({id}) => id === selectedId) ?? templates[0];

  function confirmReplacement() {
    return feedbackStore.requestConfirmation({
      title: 'Replace chapters?',
      text: `This deletes the project’s ${formatCount(chapters.length, 'chapter')}.`,
      confirmLabel: 'Replace',
    });
  }

  async function applyTemplate() {
    await libraryStore.applyTemplate(project.id, selectedTemplate, mode);
    if (navigation.isFocused()) {
      navigation.popTo('Chapters', {projectId: project.id});
    }
  }

  async function confirmAndApplyTemplate() {
    const isDestructive = mode === 'replace' && chapters.length > 0;
    if (isDestructive && !(await confirmReplacement())) {
      return false;
    }
    return feedbackStore.attemptAction(applyTemplate);
  }

  function renderTemplate({item: template}) {
    const isSelected = template === selectedTemplate;
    return (
      <Card>
        <PressableListRow
          role="radio"
          isChecked={isSelected}
          icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          title={template.name}
          subtitle={formatCount(template.items.length, 'item')}
          onPress={() => setSelectedId(template.id)}
        />
      </Card>
    );
  }

  const header = <Header title="Apply template" subtitle={project.title} />;
  if (!selectedTemplate) {
    return (
      <Screen header={header}>
        <NoTemplates
          onCreate={() =>
            navigation.navigate('TemplateEditor', {templateId: null})
          }
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Footer>
          <FooterButton label="Cancel" onPress={() => navigation.goBack()} />
          <FooterButton
            isPrimary
            label="Apply"
            onPress={() => submitOnce(confirmAndApplyTemplate)}
          />
        </Footer>
      }>
      <FlatList
        data={templates}
        renderItem={renderTemplate}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.mode}>
            <SegmentedControl
              options={MODE_OPTIONS}
              value={mode}
              onChange={setMode}
            />
            <AppText variant="caption" color="onSurfaceVariant">
              {MODE_DESCRIPTIONS[mode]}
            </AppText>
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md, padding: spacing.lg},
  mode: {gap: spacing.sm, marginBottom: spacing.sm},
});
