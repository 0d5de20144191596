import type { Services } from '../../src/services/Services';

/**
 * The services of one launch. After `terminateProcess`, its storage calls never finish, so its cleanup code cannot
 * write, as when the operating system kills the app.
 */
export function startProcess(deviceServices: Services) {
  let isTerminated = false;
  const stallCall = () => new Promise(() => undefined);

  function guardStorage<Storage extends object>(storage: Storage): Storage {
    return new Proxy(storage, {
      get: (target, methodName) => (isTerminated ? stallCall : Reflect.get(target, methodName)),
    });
  }

  function terminateProcess() {
    isTerminated = true;
  }

  const services: Services = {
    ...deviceServices,
    openDatabase: async () => guardStorage(await deviceServices.openDatabase()),
    keyValueStorage: guardStorage(deviceServices.keyValueStorage),
    audioFiles: guardStorage(deviceServices.audioFiles),
  };
  return { services, terminateProcess };
}
