import {View} from 'react-native';
import {ErrorBanner} from '../components/ErrorBanner';
import {countUnreadableChapters} from '../stores/library/entries';
import {useStores} from '../stores/StoresContext';
import {formatCount} from '../text/formatCount';

export function UnreadableChaptersBanner({entry, style}) {
  const {libraryStore} = useStores();
  const unreadableCount = countUnreadableChapters(entry);
  if (unreadableCount === 0) {
    return null;
  }
  return (
    <View style={style}>
      <ErrorBanner
        text={`${formatCount(unreadableCount, 'chapter')} could not be read and will be missing from the export`}
        actionLabel="Retry"
        onAction={libraryStore.loadLibrary}
      />
    </View>
  );
}
