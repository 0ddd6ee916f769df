import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider, useTheme} from 'react-native-paper';
import uuid from 'react-native-uuid';
import {useStore} from 'zustand';
import {formatChapterLabel} from '../chapters/chapterLabels';
import {moveItem} from '../chapters/chapterOrder';
import {ChapterSummary} from '../chapters/ChapterSummary';
import {AppText} from '../components/AppText';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingAddButton,
} from '../components/FloatingAddButton';
import {Header} from '../components/Header';
import {ReorderableList} from '../components/ReorderableList';
import {Screen} from '../components/Screen';
import {FormFooter} from '../forms/FormFooter';
import {TextField} from '../forms/TextField';
import {useDiscardGuard} from '../forms/useDiscardGuard';
import {useForm} from '../forms/useForm';
import {useStores} from '../stores/StoresContext';
import {spacing} from '../theme';
import {MAX_TEMPLATE_ITEM_COUNT, TEMPLATE_RULES} from './templateForm';
import {convertChapterToItem, convertItemToChapter} from './templateItems';
import {TemplateItemSheet} from './TemplateItemSheet';

// A draft is an item in the shape of a chapter, so the chapter row and rules apply to it.
function createDraft(item) {
  return {id: uuid.v4(), ...convertItemToChapter(item, null)};
}

/** Edits `route.params.templateId`, or a new template when that is null. */
export function TemplateEditorScreen({route}) {
  const {templateId} = route.params;
  const {libraryStore, feedbackStore} = useStores();
  const {colors} = useTheme();
  const template = useStore(libraryStore, state =>
    state.templates.find(({id}) => id === templateId),
  );
  const [initialDrafts] = useState(
    () => template?.items.map(createDraft) ?? [],
  );
  const [drafts, setDrafts] = useState(initialDrafts);
  const [openDraft, setOpenDraft] = useState(null);
  const isNewItem = !drafts.includes(openDraft);
  const form = useForm({
    initialValues: {name: template?.name ?? ''},
    rules: TEMPLATE_RULES,
    onSubmit: ({name}) =>
      feedbackStore.attemptAction(() => saveTemplate(name.trim())),
  });
  // An open sheet handles Back itself.
  const closeScreen = useDiscardGuard(
    !openDraft && (form.isDirty || drafts !== initialDrafts),
  );

  async function saveTemplate(name) {
    const fields = {name, items: drafts.map(convertChapterToItem)};
    if (templateId === null) {
      await libraryStore.createTemplate(fields);
    } else {
      await libraryStore.updateTemplate(templateId, fields);
    }
    closeScreen();
  }

  function addItem() {
    if (drafts.length < MAX_TEMPLATE_ITEM_COUNT) {
      setOpenDraft(createDraft({title: '', note: '', offsetMs: null}));
    } else {
      feedbackStore.showMessage({
        text: `A template can have at most ${MAX_TEMPLATE_ITEM_COUNT} items`,
      });
    }
  }

  function closeSheet(nextDrafts) {
    setDrafts(nextDrafts);
    setOpenDraft(null);
  }

  function acceptDraft(editedDraft) {
    closeSheet(
      isNewItem
        ? [...drafts, editedDraft]
        : drafts.map(draft => (draft === openDraft ? editedDraft : draft)),
    );
  }

  const itemSheet = openDraft && (
    <TemplateItemSheet
      draft={openDraft}
      isNewItem={isNewItem}
      onDone={acceptDraft}
      onDelete={() => closeSheet(drafts.filter(draft => draft !== openDraft))}
      onCancel={() => closeSheet(drafts)}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={templateId === null ? 'New template' : 'Edit template'}
        />
      }
      footer={<FormFooter form={form} onCancel={closeScreen} />}
      floatingButton={<FloatingAddButton label="Add item" onPress={addItem} />}
      sheet={itemSheet}>
      <View style={[styles.nameField, {backgroundColor: colors.surface}]}>
        <TextField
          label="Template name"
          autoFocus={templateId === null}
          {...form.getFieldProps('name')}
        />
      </View>
      <Divider />
      <ReorderableList
        items={drafts}
        getItemLabel={formatChapterLabel}
        renderItemContent={draft => <ChapterSummary chapter={draft} />}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText color="onSurfaceVariant" style={styles.emptyText}>
            No items yet. Each item becomes a chapter when you apply the
            template.
          </AppText>
        }
        onPressItem={setOpenDraft}
        onMove={(draftId, targetId) =>
          setDrafts(moveItem(drafts, draftId, targetId))
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  nameField: {padding: spacing.lg},
  list: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
  emptyText: {padding: spacing.xl, textAlign: 'center'},
});
