import {createStore} from 'zustand/vanilla';
import {requireEntry} from './library/entries';
import {UserError} from './UserError';

/** Connects projects to their audio files: which one is loaded, attachment and permissions. */
export function createAudioStore({
  fileService,
  libraryStore,
  playerStore,
  positionStore,
}) {
  const store = createStore(() => ({isAttaching: false}));
  const positionsByProjectId = new Map();
  let openProjectId = null;

  function getProject(projectId) {
    return requireEntry(libraryStore.getState(), projectId).project;
  }

  async function loadStoredAudio(projectId) {
    const {audioUri, audioBookmark, audioDurationMs} = getProject(projectId);
    if (audioUri === null) {
      playerStore.unloadAudio();
      return;
    }
    const source = {uri: audioUri, bookmark: audioBookmark};
    const audio = await playerStore.loadAudio(source, audioDurationMs);
    // The file is referenced in place, so another app can move or overwrite it.
    const hasChanged =
      audio !== null &&
      (audio.durationMs !== audioDurationMs ||
        audio.bookmark !== audioBookmark);
    if (hasChanged) {
      await libraryStore
        .updateProject(projectId, {
          audioDurationMs: audio.durationMs,
          audioBookmark: audio.bookmark,
        })
        .catch(error => console.warn('Failed to update audio metadata', error));
    }
  }

  function openProject(projectId) {
    openProjectId = projectId;
    loadStoredAudio(projectId);
    playerStore.seekTo(positionsByProjectId.get(projectId) ?? 0);
  }

  function closeProject(projectId) {
    if (openProjectId === projectId) {
      positionsByProjectId.set(projectId, positionStore.getState().positionMs);
      openProjectId = null;
      playerStore.unloadAudio();
    }
  }

  /** Android does not count references to a grant, so one that may be in use stays. */
  async function releaseUnusedPermission(uri) {
    const {entries, projectIds} = libraryStore.getState();
    const hasUnreadableProject = entries.length < projectIds.length;
    const isInUse = entries.some(({project}) => project.audioUri === uri);
    if (uri !== null && !isInUse && !hasUnreadableProject) {
      await fileService
        .releaseAudioPermission(uri)
        .catch(error => console.warn('releaseAudioPermission failed', error));
    }
  }

  async function storeAttachment(projectId, file) {
    const audio =
      openProjectId === projectId && (await playerStore.loadAudio(file, null));
    if (!audio) {
      throw new UserError(
        openProjectId === projectId
          ? `Could not read “${file.name}” as audio`
          : `“${file.name}” was not attached, because the project was closed`,
      );
    }
    await libraryStore.updateProject(projectId, {
      audioUri: file.uri,
      audioName: file.name,
      audioBookmark: audio.bookmark,
      audioDurationMs: audio.durationMs,
    });
  }

  /** Opens the picker. Unless the picked file loads and is stored, the earlier one stays. */
  async function attachAudio(projectId) {
    const previousUri = getProject(projectId).audioUri;
    playerStore.pausePlayback();
    const file = await fileService.pickAudio();
    if (!file) {
      return;
    }
    store.setState({isAttaching: true});
    try {
      await storeAttachment(projectId, file);
      await releaseUnusedPermission(previousUri);
    } catch (error) {
      await releaseUnusedPermission(file.uri);
      if (openProjectId === projectId) {
        loadStoredAudio(projectId);
      }
      throw error;
    } finally {
      store.setState({isAttaching: false});
    }
  }

  return {
    ...store,
    openProject,
    closeProject,
    attachAudio,
    releaseUnusedPermission,
  };
}
