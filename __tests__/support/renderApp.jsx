import {renderAsync} from '@testing-library/react-native';
import {App} from '../../src/App';
import {createFakeServices} from './createFakeServices';
import {pressButton} from './interactions';
import {buildProjectItems} from './records';

/** Renders the real navigator, screens and stores. Resolves with `services`. */
export async function renderApp(services = createFakeServices()) {
  jest.useFakeTimers();
  await renderAsync(<App services={services} />);
  return services;
}

/** Renders the app over `storageItems` and opens the project "Ep 1". */
export async function renderProject(storageItems = buildProjectItems()) {
  const services = await renderApp(createFakeServices(storageItems));
  await pressButton('Ep 1');
  return services;
}

/** Opens `screenName` in a project built by buildProjectItems. */
export async function renderProjectScreen(
  screenName,
  chapterTuples,
  projectOverrides,
) {
  const services = await renderProject(
    buildProjectItems(chapterTuples, projectOverrides),
  );
  await pressButton(screenName);
  return services;
}
