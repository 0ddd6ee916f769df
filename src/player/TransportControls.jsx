import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useStore} from 'zustand';
import {AppIconButton} from '../components/AppIconButton';
import {useStores} from '../stores/StoresContext';

const BUTTON_SIZE = 56;

export function TransportControls() {
  const {playerStore} = useStores();
  const isPlaying = useStore(playerStore, state => state.isPlaying);
  const {colors} = useTheme();
  return (
    <View style={styles.row}>
      <AppIconButton
        icon="rewind-10"
        label="Skip back 10 seconds"
        color="onPanel"
        size={32}
        style={styles.button}
        onPress={() => playerStore.skipBy(-10000)}
      />
      <AppIconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        color="panel"
        containerColor={colors.onPanel}
        size={32}
        style={styles.button}
        onPress={
          isPlaying ? playerStore.pausePlayback : playerStore.startPlayback
        }
      />
      <AppIconButton
        icon="fast-forward-30"
        label="Skip forward 30 seconds"
        color="onPanel"
        size={32}
        style={styles.button}
        onPress={() => playerStore.skipBy(30000)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'space-evenly'},
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
  },
});
