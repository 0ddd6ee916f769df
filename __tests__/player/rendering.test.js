import {screen} from '@testing-library/react-native';
import {pressButton, runAndFlush} from '../support/interactions';
import {buildChapterTuples} from '../support/records';
import {renderProjectScreen} from '../support/renderApp';

/**
 * Returns the testID or type of each element rendered by `runAction`. A render
 * gives each element that it returns a new props object.
 */
async function findRenderedHostElements(runAction) {
  const findHostElements = () =>
    screen.UNSAFE_root.findAll(element => typeof element.type === 'string');
  const initialProps = new Set(
    findHostElements().map(element => element.props),
  );
  await runAndFlush(runAction);
  return findHostElements()
    .filter(element => !initialProps.has(element.props))
    .map(element => element.props.testID ?? element.type);
}

function renderPlayer(chapterCount) {
  return renderProjectScreen(
    'Player',
    buildChapterTuples(chapterCount, 180000 / chapterCount),
  );
}

test.each([20, 2000])(
  'with %i chapters, a progress event within a chapter renders only the clock and the slider',
  async chapterCount => {
    const {playerService} = await renderPlayer(chapterCount);
    await pressButton('Play');

    const renderedElements = await findRenderedHostElements(() =>
      playerService.advanceTo(50),
    );

    // The View is the slider library's own wrapper.
    expect(renderedElements).toEqual(['position', 'View', 'position-slider']);
  },
);

test('2,000 chapters render only the first rows', async () => {
  await renderPlayer(2000);

  expect(screen.getAllByText(/^Topic/).length).toBeLessThan(50);
});

test('2,000 chapters share ticks that would overlap', async () => {
  await renderPlayer(2000);

  expect(
    screen.getAllByTestId('chapter-tick', {includeHiddenElements: true}),
  ).toHaveLength(401);
});
