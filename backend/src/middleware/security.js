import helmet from 'helmet';

export function secure(app, {settings}) {
  app.set('trust proxy', settings.trustProxy);
  app.use(
    helmet({
      contentSecurityPolicy: {directives: {upgradeInsecureRequests: null}},
    }),
  );
  app.use((req, res, next) => {
    res.set('Cache-Control', 'no-store');
    next();
  });
}
