import {useStore} from 'zustand';
import {AppButton} from '../components/AppButton';
import {Card} from '../components/Card';
import {ErrorBanner} from '../components/ErrorBanner';
import {ListRow} from '../components/ListRow';
import {useStores} from '../stores/StoresContext';
import {formatTimestamp} from '../time/timestamp';
import {useProjectActions} from './useProjectActions';

function getSubtitle({audioDurationMs}, isAttaching) {
  if (isAttaching) {
    return 'Reading the file…';
  }
  return audioDurationMs === null
    ? 'MP3, M4A, WAV…'
    : formatTimestamp(audioDurationMs);
}

export function AudioAttachment({project}) {
  const {audioStore, playerStore} = useStores();
  const isAttaching = useStore(audioStore, state => state.isAttaching);
  const hasError = useStore(playerStore, state => state.error !== null);
  const {attachAudio} = useProjectActions(project);
  const hasAudio = project.audioUri !== null;

  return (
    <>
      {hasError && !isAttaching && (
        <ErrorBanner
          text="Audio file unavailable – reattach"
          actionLabel="Reattach"
          onAction={attachAudio}
        />
      )}
      <Card>
        <ListRow
          icon={hasAudio ? 'waveform' : 'volume-off'}
          iconColor="onSurfaceVariant"
          title={project.audioName ?? 'No audio'}
          subtitle={getSubtitle(project, isAttaching)}
          trailing={
            <AppButton
              mode={hasAudio ? 'text' : 'contained'}
              compact={hasAudio}
              label={hasAudio ? 'Replace' : 'Attach'}
              disabled={isAttaching}
              onPress={attachAudio}
            />
          }
        />
      </Card>
    </>
  );
}
