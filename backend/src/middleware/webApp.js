import express from 'express';
import {answerNotFound} from './errors.js';

export function webApp({settings}) {
  const root = settings.webDir;
  const router = express.Router();
  router.get('/', (req, res) => res.redirect('/app/'));
  // Built files carry their content's hash in their names.
  router.use(
    '/app/assets',
    express.static(`${root}/assets`, {
      setHeaders: res =>
        res.set('Cache-Control', 'public, max-age=31536000, immutable'),
    }),
    answerNotFound,
  );
  router.use('/app', express.static(root));
  // Every screen's address loads the app, so that it survives a reload.
  router.get('/app/*screen', (req, res) => res.sendFile('index.html', {root}));
  return router;
}
