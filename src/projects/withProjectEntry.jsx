import {useEffect} from 'react';
import {useStore} from 'zustand';
import {findEntry} from '../stores/library/entries';
import {useStores} from '../stores/StoresContext';

/**
 * Passes the library entry for `route.params.projectId` to a screen as `entry`,
 * and returns to Projects when that project is deleted.
 */
export function withProjectEntry(ScreenComponent) {
  return function ProjectScreen({navigation, route}) {
    const {libraryStore} = useStores();
    const entry = useStore(libraryStore, state =>
      findEntry(state, route.params.projectId),
    );

    useEffect(() => {
      if (!entry && navigation.isFocused()) {
        navigation.popToTop();
      }
    }, [entry, navigation]);

    return entry ? (
      <ScreenComponent entry={entry} navigation={navigation} route={route} />
    ) : null;
  };
}
