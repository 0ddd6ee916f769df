import fc from 'fast-check';
import uuid from 'react-native-uuid';
import {createMemoryStorage} from '../support/createMemoryStorage';
import {convertStateToModel, MODEL_ACTIONS} from '../support/libraryModel';
import {loadStore} from '../support/loadStore';
import {INITIAL_DATE} from '../support/records';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 150);

const time = fc.nat(8).map(step => step * 10000);
const optionalTime = fc.option(time);
const text = fc.string({maxLength: 4});
const stepArbitrary = fc.record({
  actionName: fc.constantFrom(
    'createProject',
    'addChapter',
    'addChapter',
    ...Object.keys(MODEL_ACTIONS),
  ),
  indexes: fc.tuple(fc.nat(9), fc.nat(9), fc.nat(9)),
  title: text,
  note: text,
  timeMs: time,
  startMs: optionalTime,
  format: fc.constantFrom('txt', 'json'),
  mode: fc.constantFrom('append', 'replace'),
  items: fc.array(
    fc.record({title: text, note: text, offsetMs: optionalTime}),
    {maxLength: 4},
  ),
  // 'failure' rejects one storage call. 'termination' rejects it and all later ones, then restarts.
  fault: fc.option(
    fc.record({
      type: fc.constantFrom('failure', 'termination'),
      callIndex: fc.nat(3),
    }),
    {freq: 2},
  ),
});

let idCount = 0;

// Plain functions, because Jest mocks would record millions of calls in a long run.
beforeAll(() => {
  uuid.v4 = () => `id${++idCount}`;
  console.warn = () => {};
});

function selectElement(elements, index) {
  return elements[index % elements.length];
}

/** Returns the arguments of the step's action. One is undefined if its target does not exist. */
function buildArguments(model, step) {
  const {indexes, title, note, timeMs, startMs, format, mode, items} = step;
  const projectId = selectElement(Object.keys(model.projects), indexes[0]);
  const templateId = selectElement(Object.keys(model.templates), indexes[0]);
  const chapters = model.projects[projectId]?.chapters ?? [];
  const chapterId = selectElement(chapters, indexes[1])?.id;
  const fields = {startMs, title, note};
  const deletedChapter = {
    ...fields,
    id: uuid.v4(),
    projectId,
    updatedAt: INITIAL_DATE,
  };
  return {
    createProject: [{title, showName: '', summary: ''}],
    updateProject: [projectId, {title, audioDurationMs: timeMs}],
    deleteProject: [projectId],
    updateExportSettings: [projectId, {format}],
    addChapter: [projectId, fields],
    updateChapter: [projectId, chapterId, fields],
    setChapterStart: [projectId, chapterId, timeMs],
    deleteChapter: [projectId, chapterId],
    restoreChapter: [projectId, deletedChapter, indexes[1]],
    moveChapter: [
      projectId,
      chapterId,
      selectElement(chapters, indexes[2])?.id,
    ],
    sortChapters: [projectId],
    applyTemplate: [projectId, model.templates[templateId], mode],
    createTemplate: [{name: title, items}],
    updateTemplate: [templateId, {name: title, items}],
    deleteTemplate: [templateId],
  }[step.actionName];
}

function predictModel(model, actionName, args) {
  const nextModel = JSON.parse(JSON.stringify(model));
  let predictedIdCount = idCount;
  const createId = () => `id${++predictedIdCount}`;
  MODEL_ACTIONS[actionName]({...nextModel, createId}, ...args);
  return nextModel;
}

function injectFault(storage, fault) {
  let callIndex = -1;
  storage.interceptCall = () => {
    callIndex += 1;
    const isTerminated =
      fault?.type === 'termination' && callIndex > fault.callIndex;
    if (callIndex === fault?.callIndex || isTerminated) {
      throw new Error(`Injected ${fault.type}`);
    }
  };
}

async function runSequence(steps) {
  const storage = createMemoryStorage();
  let store = await loadStore(storage);
  let model = {projects: {}, templates: {}};

  for (const step of steps) {
    const args = buildArguments(model, step);
    if (args.includes(undefined)) {
      continue;
    }
    const nextModel = predictModel(model, step.actionName, args);
    injectFault(storage, step.fault);
    try {
      await store[step.actionName](...args);
      model = nextModel;
    } catch (error) {
      expect(error.message).toMatch(/^Injected/);
    }
    if (step.fault?.type === 'termination') {
      // The first restart meets a failure of its own, in a read or in its clean-up.
      injectFault(storage, {type: 'failure', callIndex: step.indexes[2]});
      await loadStore(storage);
      injectFault(storage, null);
      store = await loadStore(storage);
    }

    const restartedStore = await loadStore(createMemoryStorage(storage.items));
    expect(convertStateToModel(store.getState())).toEqual(model);
    expect(convertStateToModel(restartedStore.getState())).toEqual(model);
  }
}

test(
  'memory and storage match the model through failures and restarts',
  async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {minLength: 10, maxLength: 50, size: 'max'}),
        runSequence,
      ),
      {seed: 1, numRuns: SEQUENCE_COUNT},
    );
  },
  SEQUENCE_COUNT * 400,
);

test('the model has every action of the store', async () => {
  const store = await loadStore(createMemoryStorage());
  const otherNames = [
    'getState',
    'setState',
    'getInitialState',
    'subscribe',
    'loadLibrary',
  ];

  expect(Object.keys(store).sort()).toEqual(
    [...Object.keys(MODEL_ACTIONS), ...otherNames].sort(),
  );
});
