import axios, { AxiosError, CanceledError } from 'axios';

const sendOverHttp = axios.getAdapter('http');

function createNetworkError(config) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** An axios adapter over real HTTP that records requests and injects faults. A route is "POST /bookings". */
export function createTestNetwork() {
  const faultsByRoute = new Map();
  const requests = [];
  const disconnection = new AbortController();
  const network = {
    isOnline: true,
    requestedRoutes: [],

    async sendRequest(config) {
      const route = `${config.method.toUpperCase()} ${config.url}`;
      network.requestedRoutes.push(route);
      if (!network.isOnline) throw createNetworkError(config);
      const sendWithFault = faultsByRoute.get(route) ?? sendOverHttp;
      faultsByRoute.delete(route);
      const request = sendWithFault({ ...config, proxy: false });
      requests.push(request);
      return request;
    },

    /** Fails further requests, and waits for the running ones. */
    disconnect() {
      network.isOnline = false;
      disconnection.abort();
      return Promise.allSettled(requests);
    },

    /** The next request to `route` does not reach the server. */
    failNextRequest(route) {
      faultsByRoute.set(route, (config) => Promise.reject(createNetworkError(config)));
    },

    /** The server handles the next request to `route`, and its response is lost. */
    dropNextResponse(route) {
      faultsByRoute.set(route, async (config) => {
        await sendOverHttp(config);
        throw createNetworkError(config);
      });
    },

    /** The next request to `route` gets no response until it is aborted. */
    stallNextRequest(route) {
      faultsByRoute.set(
        route,
        ({ signal }) =>
          new Promise((resolve, reject) => {
            const cancelRequest = () => reject(new CanceledError());
            signal.addEventListener('abort', cancelRequest);
            disconnection.signal.addEventListener('abort', cancelRequest);
          }),
      );
    },

    countRequests: (route) =>
      network.requestedRoutes.filter((requested) => requested === route).length,
  };
  return network;
}
