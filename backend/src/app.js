import compression from 'compression';
import express from 'express';
import {answerError, answerNotFound} from './middleware/errors.js';
import {guard} from './middleware/guard.js';
import {secure} from './middleware/security.js';
import {webApp} from './middleware/webApp.js';
import {ROUTES} from './routes/index.js';

const BODY_LIMIT = '256kb';

export function createApp(context) {
  const app = express();
  app.set('etag', false);
  app.use((req, res, next) => {
    req.context = context;
    next();
  });
  secure(app, context);
  // The fastest level: a 5,000-row answer still shrinks about fivefold.
  app.use(compression({level: 1, threshold: '8kb'}));
  app.use(webApp(context));
  const readJson = express.json({limit: BODY_LIMIT});
  for (const {method, path, access, handle} of ROUTES) {
    app[method](path, guard(access), readJson, handle);
  }
  app.use(answerNotFound);
  app.use(answerError);
  return app;
}
