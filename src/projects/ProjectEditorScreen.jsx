import {useStore} from 'zustand';
import {Header} from '../components/Header';
import {Screen} from '../components/Screen';
import {FormBody} from '../forms/FormBody';
import {FormFooter} from '../forms/FormFooter';
import {TextField} from '../forms/TextField';
import {useDiscardGuard} from '../forms/useDiscardGuard';
import {useForm} from '../forms/useForm';
import {findEntry} from '../stores/library/entries';
import {useStores} from '../stores/StoresContext';
import {parseProjectValues, PROJECT_RULES} from './projectForm';

const EMPTY_VALUES = {title: '', showName: '', summary: ''};

export function ProjectEditorScreen({navigation, route}) {
  const {libraryStore, feedbackStore} = useStores();
  const project = useStore(
    libraryStore,
    state => findEntry(state, route.params?.projectId)?.project,
  );
  const form = useForm({
    initialValues: project ?? EMPTY_VALUES,
    rules: PROJECT_RULES,
    onSubmit: values =>
      feedbackStore.attemptAction(() =>
        saveProject(parseProjectValues(values)),
      ),
  });
  const closeScreen = useDiscardGuard(form.isDirty);

  async function saveProject(fields) {
    if (project) {
      await libraryStore.updateProject(project.id, fields);
      closeScreen();
    } else {
      const projectId = await libraryStore.createProject(fields);
      closeScreen(() => navigation.replace('ProjectDetail', {projectId}));
    }
  }

  return (
    <Screen
      header={<Header title={project ? 'Edit project' : 'New project'} />}
      footer={<FormFooter form={form} onCancel={closeScreen} />}>
      <FormBody>
        <TextField
          label="Episode title"
          autoFocus={!project}
          {...form.getFieldProps('title')}
        />
        <TextField
          label="Host or show name"
          hint="Optional"
          {...form.getFieldProps('showName')}
        />
        <TextField
          label="Summary"
          hint="Optional. Appears above the chapters in a TXT export."
          multiline
          {...form.getFieldProps('summary')}
        />
      </FormBody>
    </Screen>
  );
}
