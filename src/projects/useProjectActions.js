import {useStores} from '../stores/StoresContext';

/** The actions on a project that several screens offer, with their dialogs and messages. */
export function useProjectActions(project) {
  const {audioStore, feedbackStore, libraryStore} = useStores();

  function attachAudio() {
    feedbackStore.attemptAction(() => audioStore.attachAudio(project.id), {
      text: 'Could not attach the audio file',
    });
  }

  async function deleteProject() {
    await libraryStore.deleteProject(project.id);
    await audioStore.releaseUnusedPermission(project.audioUri);
  }

  async function confirmDeletion() {
    const isConfirmed = await feedbackStore.requestConfirmation({
      title: 'Delete project?',
      text: `“${project.title}” and its chapters will be deleted. The audio file stays where it is.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await feedbackStore.attemptAction(deleteProject, {
        text: 'Could not delete the project',
      });
    }
  }

  return {attachAudio, confirmDeletion};
}
