import {create} from 'apisauce';
import {SERVER_URL} from './serverUrl';

const TIMEOUT_MS = 30000;

const http = create({baseURL: SERVER_URL, timeout: TIMEOUT_MS});

// A transport answers {status, body}, and rejects when no answer came.
export const httpTransport = {
  async request({path, query, body, ...options}) {
    const {status, data, originalError} = await http.any({
      url: path,
      params: query,
      data: body,
      ...options,
    });
    if (!status) {
      throw originalError;
    }
    return {status, body: data};
  },
};
