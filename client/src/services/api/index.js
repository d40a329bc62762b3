export {api, authHeaders, setApiSession, setTransport} from './client';
export {ENDPOINTS} from './endpoints';
export {SERVER_URL} from './serverUrl';
