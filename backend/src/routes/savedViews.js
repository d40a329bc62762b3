import * as views from '../controllers/savedViews.js';

export const savedViewRoutes = [
  {method: 'get', path: '/saved-views', handle: views.getViews},
  {method: 'post', path: '/saved-views', handle: views.postView},
  {method: 'put', path: '/saved-views/:id', handle: views.putView},
  {method: 'delete', path: '/saved-views/:id', handle: views.dropView},
].map(route => ({...route, access: 'viewSales'}));
