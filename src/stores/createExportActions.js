import {Platform} from 'react-native';
import {buildExport} from '../export/buildExport';
import {requireEntry} from './library/entries';
import {UserError} from './UserError';

// Longer text can overflow a Binder transaction, and the clipboard reports no error.
const MAX_ANDROID_TEXT_LENGTH = 100000;

/** Sends the export of a project to the share sheet, the clipboard or a directory. */
export function createExportActions({
  fileService,
  shareService,
  libraryStore,
  feedbackStore,
}) {
  const {attemptAction, showMessage} = feedbackStore;

  function buildProjectExport(projectId) {
    const entry = requireEntry(libraryStore.getState(), projectId);
    return buildExport(entry.project, entry.chapters, entry.exportSettings);
  }

  function buildShareableText(projectId) {
    const {text} = buildProjectExport(projectId);
    if (Platform.OS === 'android' && text.length > MAX_ANDROID_TEXT_LENGTH) {
      throw new UserError(
        'This export is too large to share or copy. Use “Save to folder”.',
      );
    }
    return text;
  }

  function shareExport(projectId) {
    return attemptAction(
      () => shareService.shareText(buildShareableText(projectId)),
      {text: 'Could not share the export'},
    );
  }

  function copyExport(projectId) {
    async function copyText() {
      await shareService.copyText(buildShareableText(projectId));
      showMessage({text: 'Copied to clipboard'});
    }
    return attemptAction(copyText, {text: 'Could not copy the export'});
  }

  async function writeExport(projectId, directoryUri) {
    const {fileName, text} = buildProjectExport(projectId);
    const savedFileName = await fileService.saveToDirectory(
      directoryUri,
      fileName,
      text,
    );
    showMessage({text: `Saved ${savedFileName}`});
    // The file exists at this point, so a failure here must not offer Retry.
    await libraryStore
      .updateExportSettings(projectId, {lastDirectoryUri: directoryUri})
      .catch(error => console.warn('Failed to store lastDirectoryUri', error));
  }

  /** Opens the directory picker and writes the file. Retry reuses the picked directory. */
  function saveExport(projectId) {
    let directoryUri = null;
    async function saveFile() {
      directoryUri ??= await fileService.pickDirectory();
      if (directoryUri !== null) {
        await writeExport(projectId, directoryUri);
      }
    }
    return attemptAction(saveFile, {
      text: 'Could not save file',
      canRetry: true,
    });
  }

  return {shareExport, copyExport, saveExport};
}
