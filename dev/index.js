import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {App} from '../src/App';
import {seedSampleProject} from './seedSampleProject';
import {createFileService} from './services/createFileService';
import {createPlayerService} from './services/createPlayerService';
import {createShareService} from './services/createShareService';

async function main() {
  const services = {
    storage: createAsyncStorage('chapterline'),
    playerService: createPlayerService(document.getElementById('player')),
    fileService: createFileService(document.getElementById('audio-picker')),
    shareService: createShareService(document.getElementById('share-sheet')),
  };
  const isFirstVisit = (await services.storage.getAllKeys()).length === 0;
  if (isFirstVisit) {
    await seedSampleProject(services);
  }
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: {services},
  });
}

main();
