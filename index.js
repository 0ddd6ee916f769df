import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createFileService} from './src/services/files/fileService';
import {createPlayerService} from './src/services/player/playerService';
import {VideoHost} from './src/services/player/VideoHost';
import {createVideoStore} from './src/services/player/videoStore';
import {shareService} from './src/services/shareService';
import {storage} from './src/services/storage';

const videoStore = createVideoStore();
const services = {
  storage,
  playerService: createPlayerService(videoStore),
  fileService: createFileService(),
  shareService,
};

function Root() {
  return (
    <>
      <App services={services} />
      <VideoHost videoStore={videoStore} />
    </>
  );
}

AppRegistry.registerComponent(appName, () => Root);
