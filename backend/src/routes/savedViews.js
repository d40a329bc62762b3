import * as views from '../controllers/savedViews.js';
import {routesFor} from './routesFor.js';

export const savedViewRoutes = routesFor('viewSales', [
  ['get', '/saved-views', views.getViews],
  ['post', '/saved-views', views.postView],
  ['put', '/saved-views/:id', views.putView],
  ['delete', '/saved-views/:id', views.dropView],
]);
