import {useEffect, useState} from 'react';
import {AppState, StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from './components/ErrorBoundary';
import {Navigator} from './Navigator';
import {createStores} from './stores/createStores';
import {StoresContext} from './stores/StoresContext';
import {darkTheme, lightTheme} from './theme';

export function App({services}) {
  const [stores] = useState(() => createStores(services));
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    stores.libraryStore.loadLibrary();
  }, [stores]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        stores.playerStore.pausePlayback();
      }
    });
    return () => subscription.remove();
  }, [stores]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoresContext value={stores}>
          <PaperProvider theme={theme}>
            <StatusBar
              barStyle={theme.dark ? 'light-content' : 'dark-content'}
            />
            <ErrorBoundary>
              <Navigator />
            </ErrorBoundary>
          </PaperProvider>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
