export {SERVER_URL} from '../../../server.config';
