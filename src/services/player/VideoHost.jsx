import {AudioAccess} from 'chapterline-audio-access';
import {useEffect} from 'react';
import {Platform, StyleSheet} from 'react-native';
import Video from 'react-native-video';
import {useStore} from 'zustand';

const PROGRESS_INTERVAL_MS = 100;

/** The invisible native player: mounting `Video` loads audio, and unmounting releases it. */
export function VideoHost({videoStore}) {
  const {video, isPaused, rate} = useStore(videoStore);

  // iOS prevents auto-lock only for video, and locking pauses playback.
  useEffect(() => {
    if (Platform.OS === 'ios' && !isPaused) {
      AudioAccess.setIdleTimerDisabled(true);
      return () => AudioAccess.setIdleTimerDisabled(false);
    }
  }, [isPaused]);

  if (video === null) {
    return null;
  }

  // By default, Android keeps the display on even while paused.
  const preventsDisplaySleep = Platform.OS === 'android' && !isPaused;
  return (
    <Video
      key={video.key}
      ref={video.ref}
      source={video.source}
      paused={isPaused}
      rate={rate}
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      ignoreSilentSwitch="ignore"
      preventsDisplaySleepDuringVideoPlayback={preventsDisplaySleep}
      focusable={false}
      style={styles.invisible}
      {...video.eventHandlers}
    />
  );
}

const styles = StyleSheet.create({
  // With `display: 'none'`, iOS would not create the native view.
  invisible: {position: 'absolute', width: 0, height: 0},
});
