import {useTheme} from 'react-native-paper';
import {useStore} from 'zustand';
import {AppButton} from '../components/AppButton';
import {useStores} from '../stores/StoresContext';

const PLAYBACK_RATES = [0.5, 0.75, 1, 1.25, 1.5, 2];

export function SpeedButton() {
  const {playerStore} = useStores();
  const playbackRate = useStore(playerStore, state => state.playbackRate);
  const {colors} = useTheme();
  const nextRate =
    PLAYBACK_RATES.find(rate => rate > playbackRate) ?? PLAYBACK_RATES[0];
  return (
    <AppButton
      compact
      label={`${playbackRate}×`}
      accessibilityLabel={`Playback speed ${playbackRate}×`}
      textColor={colors.panelAccent}
      onPress={() => playerStore.setPlaybackRate(nextRate)}
    />
  );
}
