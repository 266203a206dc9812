import AsyncStorage from '@react-native-async-storage/async-storage';
import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { AxiosError, getAdapter } from 'axios';
import { createRuntime } from '../src/runtime';
import { applyWrites, convertToShownWrite, findUnsentCreate, isShown } from '../src/sync/applyWrites';
import { readResponse } from '../src/sync/cachedPages';
import { findQueryDefinition } from '../src/sync/definitions';
import { createPagedQuery, createQuery } from '../src/sync/queryOptions';
import { createFakeServices } from './fakeServices';
import { SERVER_URL } from './renderApp';

const NEVER = new Promise(() => undefined);

/**
 * The app's runtime without its screens, behind a network that the test controls. Several can run at once, because
 * the faults are injected in the transport and not in the global `onlineManager`.
 */
export async function startPhone(member, services = createFakeServices()) {
  const network = { isOnline: true, lostResponseCount: 0, stallsUploads: false };
  const openQueries = [];
  const requests = [];
  let stopProcess;

  const loseResponse = () => network.lostResponseCount > 0 && network.lostResponseCount-- > 0;

  function injectFaults({ api, socket }, isAlive) {
    api.http.defaults.adapter = async (config) => {
      if (!isAlive() || (network.stallsUploads && config.url.startsWith('/api/uploads'))) return NEVER;
      if (!network.isOnline) throw new AxiosError('The phone is offline.');
      requests.push(`${config.method.toUpperCase()} ${config.url}`);
      const response = await getAdapter('http')(config);
      if (config.method !== 'get' && loseResponse()) throw new AxiosError('The response was lost.');
      return isAlive() ? response : NEVER;
    };
    const emitWithAck = socket.emitWithAck.bind(socket);
    socket.emitWithAck = async (...eventArguments) => {
      const acknowledgement = await emitWithAck(...eventArguments);
      if (loseResponse()) throw new Error('The acknowledgement was lost.');
      return acknowledgement;
    };
  }

  function observeQuery({ operationId, request, isPaged }) {
    const { api, queryClient } = phone.runtime;
    const observer = isPaged
      ? new InfiniteQueryObserver(queryClient, { ...createPagedQuery(api, operationId, request, true), retry: false })
      : new QueryObserver(queryClient, { ...createQuery(api, operationId, request, true), retry: false });
    return observer.subscribe(() => undefined);
  }

  async function startProcess() {
    let isAlive = true;
    const stopAtKill = (storage) => ({
      ...storage,
      setItem: async (key, value) => isAlive && storage.setItem(key, value),
    });
    const storages = {
      documentStorage: stopAtKill(services.documentStorage),
      cacheStorage: stopAtKill(services.cacheStorage),
    };
    const runtime = createRuntime({ ...services, ...storages }, SERVER_URL);
    runtime.queryClient.setQueryDefaults([], { gcTime: Infinity });
    injectFaults(runtime, () => isAlive);
    await runtime.restore();
    phone.runtime = runtime;
    stopProcess = () => {
      isAlive = false;
      runtime.socket.disconnect();
    };
  }

  const phone = {
    ...member,
    runtime: undefined,
    services,
    network,
    requests,
    stop: () => stopProcess(),
    listWrites: () => phone.runtime.writeQueue.store.getState().writes,
    enqueue: (operationId, request, files = []) =>
      phone.runtime.writeQueue.enqueue({ operationId, request, files, summary: '' }),
    importFile: async (kind, bytes) => ({ ...(await services.files.importFile(services.files.add(bytes))), kind }),

    async goOnline() {
      network.isOnline = true;
      phone.runtime.api.reachability.check();
      phone.runtime.socket.connect();
      await waitFor(() => expect(phone.runtime.socket.connected).toBe(true), { interval: 5 });
    },

    goOffline() {
      network.isOnline = false;
      phone.runtime.socket.disconnect();
      phone.runtime.api.reachability.store.setState({ isServerReachable: false });
    },

    /** Kills the app and starts it again on the same storage. */
    async restart() {
      const { account } = phone.runtime.session.getState();
      stopProcess();
      // Every phone of a test shares AsyncStorage, which holds the session.
      await AsyncStorage.setItem('session', JSON.stringify({ state: { account }, version: 0 }));
      await startProcess();
      openQueries.forEach(observeQuery);
      await (network.isOnline ? phone.goOnline() : phone.goOffline());
    },

    /** Keeps the query mounted, also across restarts. Returns a function that reads it as a screen would show it. */
    open(operationId, request, { isPaged = false } = {}) {
      openQueries.push({ operationId, request, isPaged });
      observeQuery(openQueries.at(-1));
      return () => phone.read(operationId, request);
    },

    read(operationId, request) {
      const query = phone.runtime.queryClient.getQueryCache().find({ queryKey: [operationId, request], exact: false });
      const writes = phone
        .listWrites()
        .filter(isShown)
        .map((write) => convertToShownWrite(write, member.personId));
      const creation = findUnsentCreate(writes, request);
      const unsentData = creation && findQueryDefinition(operationId).buildUnsentData?.(creation, request);
      const response = (query && readResponse(query)) ?? unsentData;
      return response && applyWrites(operationId, request, response, writes);
    },

    /** Resolves when only refused writes, and those that depend on them, are left. */
    async waitUntilSent() {
      await waitFor(
        () => {
          phone.runtime.writeQueue.flush();
          expect(phone.listWrites().filter(({ errorCode }) => !errorCode)).toEqual([]);
        },
        { interval: 10 },
      );
    },
  };

  await AsyncStorage.removeItem('session');
  await startProcess();
  await phone.runtime.signIn(member.token);
  await phone.goOnline();
  return phone;
}
