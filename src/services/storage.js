import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// A named database is SQLite, with an atomic setMany on both platforms.
// getMany, setMany and removeMany bind one SQL variable per key, and reject
// above 999 keys on Android 11 and earlier.
export const storage = createAsyncStorage('chapterline');
