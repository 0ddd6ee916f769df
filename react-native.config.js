// Each file library serves one platform. On Android, react-native-blob-util
// would also add INTERNET and storage permissions to the manifest.
module.exports = {
  dependencies: {
    'react-native-blob-util': {platforms: {android: null}},
    'react-native-saf-x': {platforms: {ios: null}},
  },
};
