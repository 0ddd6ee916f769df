/**
 * An in-memory AsyncStorage. `interceptCall(methodName, argument)` runs before
 * each call, and can throw to fail it or return a promise to delay it.
 */
export function createMemoryStorage(initialItems = {}) {
  const items = {...initialItems};
  const methods = {
    getItem: key => items[key] ?? null,
    getMany: keys =>
      Object.fromEntries(keys.map(key => [key, items[key] ?? null])),
    getAllKeys: () => Object.keys(items),
    setItem: (key, value) => methods.setMany({[key]: value}),
    setMany: entries => {
      Object.assign(items, entries);
    },
    removeItem: key => methods.removeMany([key]),
    removeMany: keys => keys.forEach(key => delete items[key]),
  };
  const storage = {items, calls: [], interceptCall: () => {}};

  for (const [methodName, method] of Object.entries(methods)) {
    storage[methodName] = async (...args) => {
      storage.calls.push({methodName, argument: args[0]});
      await storage.interceptCall(methodName, args[0]);
      return method(...args);
    };
  }

  function interceptNextCall(expectedMethodName, expectedKey, handleCall) {
    storage.interceptCall = (methodName, argument) => {
      if (
        methodName === expectedMethodName &&
        (!expectedKey || argument.includes(expectedKey))
      ) {
        storage.interceptCall = () => {};
        return handleCall();
      }
    };
  }

  /** Fails the next call of `methodName`, or the next one whose keys include `key`. */
  storage.failNextCall = (methodName, key) =>
    interceptNextCall(methodName, key, () => {
      throw new Error(`${methodName} failed`);
    });

  /** Delays the next call of `methodName` until the returned function is called. */
  storage.delayNextCall = methodName => {
    let releaseCall;
    const release = new Promise(resolve => {
      releaseCall = resolve;
    });
    interceptNextCall(methodName, null, () => release);
    return releaseCall;
  };

  return storage;
}
