import {TIMEOUT_ERROR, create} from 'apisauce';
import {SERVER_URL} from './serverUrl';

const TIMEOUT_MS = 30000;

const http = create({baseURL: SERVER_URL, timeout: TIMEOUT_MS});

// A transport answers {status, body}, and rejects when no answer came: with
// `timedOut` when it gave up waiting.
export const httpTransport = {
  async request({path, query, body, ...options}) {
    const {status, data, problem} = await http.any({
      url: path,
      params: query,
      data: body,
      ...options,
    });
    if (!status) {
      throw Object.assign(new Error(problem), {
        timedOut: problem === TIMEOUT_ERROR,
      });
    }
    return {status, body: data};
  },
};
