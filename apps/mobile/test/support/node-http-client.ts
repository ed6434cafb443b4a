import axios from 'axios';

// The React Native build of axios has no adapter that works under Node.
const nodeHttpAdapter = require('axios/dist/node/axios.cjs').getAdapter('http');

export function createNodeHttpClient(baseURL?: string) {
  return axios.create({ baseURL, adapter: nodeHttpAdapter, proxy: false });
}
