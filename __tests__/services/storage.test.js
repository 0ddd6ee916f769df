import {nativeModules} from './support/nativeModules';
import {storage} from '../../src/services/storage';

const {getValues, setValues} = nativeModules.RNAsyncStorage;

test('reads from the database named chapterline', async () => {
  getValues.mockResolvedValue([{key: 'schemaVersion', value: '1'}]);

  await expect(storage.getItem('schemaVersion')).resolves.toBe('1');
  expect(getValues).toHaveBeenCalledWith('chapterline', ['schemaVersion']);
});

test('sends every entry of setMany in one native call', async () => {
  await storage.setMany({'project:1': '{}', 'chapter:2': '{}'});

  const expectedEntries = [
    {key: 'project:1', value: '{}'},
    {key: 'chapter:2', value: '{}'},
  ];
  expect(setValues.mock.calls).toEqual([['chapterline', expectedEntries]]);
});

test('rejects when the native write fails', async () => {
  setValues.mockRejectedValue(new Error('database or disk is full'));

  await expect(storage.setMany({key: 'value'})).rejects.toThrow('disk is full');
});
