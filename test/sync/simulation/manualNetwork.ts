import type { FakeApi, FakeRequest, FakeResponse } from '../../fake-api';
import { flushPromises } from '../testDevice';

const MAX_HOP_COUNT = 2000;

interface Exchange {
  request: FakeRequest;
  response?: FakeResponse;
  forward: () => FakeResponse;
  resolve: (response: FakeResponse | null) => void;
}

export type ManualNetwork = ReturnType<typeof createManualNetwork>;

/** Holds each request of `api`. One hop takes it to the server, and a second returns its response. */
export function createManualNetwork(api: FakeApi) {
  const exchanges: Exchange[] = [];
  api.intercept = (request, forward) =>
    new Promise((resolve) => exchanges.push({ request, forward, resolve }));

  async function advanceExchange(index: number, isLosingWriteResponses = false) {
    const exchange = exchanges[index % exchanges.length];
    if (exchange?.response) {
      exchanges.splice(exchanges.indexOf(exchange), 1);
      const isLost = isLosingWriteResponses && exchange.request.method !== 'GET';
      exchange.resolve(isLost ? null : exchange.response);
    } else if (exchange) {
      exchange.response = exchange.forward();
    }
    await flushPromises();
  }

  async function completeExchanges({ isLosingWriteResponses = false } = {}) {
    for (let hopCount = 0; exchanges.length > 0; hopCount += 1) {
      if (hopCount === MAX_HOP_COUNT) {
        throw new Error(`sync still sends requests after ${MAX_HOP_COUNT} hops`);
      }
      await advanceExchange(0, isLosingWriteResponses);
    }
  }

  function timeOutRequests(canStillArrive: boolean) {
    exchanges.forEach(({ resolve }) => resolve(null));
    if (!canStillArrive) {
      exchanges.length = 0;
    }
  }

  return { advanceExchange, completeExchanges, timeOutRequests };
}
