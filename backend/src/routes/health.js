import {checkHealth} from '../controllers/health.js';
import {routesFor} from './routesFor.js';

export const healthRoutes = routesFor('open', [
  ['get', '/health', checkHealth],
]);
