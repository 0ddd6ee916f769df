import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTheme} from 'react-native-paper';
import {ChapterEditorScreen} from './chapters/ChapterEditorScreen';
import {ChaptersScreen} from './chapters/ChaptersScreen';
import {ExportScreen} from './export/ExportScreen';
import {PlayerScreen} from './player/PlayerScreen';
import {ProjectDetailScreen} from './projects/ProjectDetailScreen';
import {ProjectEditorScreen} from './projects/ProjectEditorScreen';
import {ProjectsScreen} from './projects/ProjectsScreen';
import {withProjectEntry} from './projects/withProjectEntry';
import {useStores} from './stores/StoresContext';
import {ApplyTemplateScreen} from './templates/ApplyTemplateScreen';
import {TemplateEditorScreen} from './templates/TemplateEditorScreen';
import {TemplatesScreen} from './templates/TemplatesScreen';

const Stack = createNativeStackNavigator();

const ProjectDetail = withProjectEntry(ProjectDetailScreen);
const Player = withProjectEntry(PlayerScreen);
const Chapters = withProjectEntry(ChaptersScreen);
const ChapterEditor = withProjectEntry(ChapterEditorScreen);
const Export = withProjectEntry(ExportScreen);
const ApplyTemplate = withProjectEntry(ApplyTemplateScreen);

export function Navigator() {
  const {playerStore, feedbackStore} = useStores();
  const theme = useTheme();

  function handleScreenChange() {
    playerStore.pausePlayback();
    feedbackStore.clearScreenFeedback();
  }

  return (
    <NavigationContainer
      theme={theme.navigation}
      onStateChange={handleScreenChange}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />
        <Stack.Screen name="ProjectDetail" component={ProjectDetail} />
        <Stack.Screen
          name="Player"
          component={Player}
          // On iOS a back swipe would compete with a drag of the scrubber.
          options={{gestureEnabled: false}}
        />
        <Stack.Screen name="Chapters" component={Chapters} />
        <Stack.Screen name="ChapterEditor" component={ChapterEditor} />
        <Stack.Screen name="Export" component={Export} />
        <Stack.Screen name="Templates" component={TemplatesScreen} />
        <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
        <Stack.Screen
          name="ApplyTemplate"
          component={ApplyTemplate}
          options={{
            presentation: 'fullScreenModal',
            animation: 'slide_from_bottom',
          }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
