import {createHash} from 'node:crypto';
import {rateLimit} from 'express-rate-limit';
import helmet from 'helmet';
import {UserError} from '../errors.js';

// react-native-web adds an empty <style> and fills it through the CSSOM.
const EMPTY_STYLE = `'sha256-${createHash('sha256').digest('base64')}'`;

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  styleSrc: ["'self'", EMPTY_STYLE],
  imgSrc: ["'self'", 'data:'],
  // A PDF is printed from a frame that holds the fetched file.
  frameSrc: ['blob:'],
  objectSrc: ['blob:'],
  frameAncestors: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
};

const LIMIT_MINUTES = 15;
const TRIES_PER_ADDRESS = 200;

const limitPerAddress = options =>
  rateLimit({
    windowMs: LIMIT_MINUTES * 60 * 1000,
    limit: TRIES_PER_ADDRESS,
    // Without TRUST_PROXY, a forwarding header is ignored on purpose.
    validate: {xForwardedForHeader: false, forwardedHeader: false},
    handler: (req, res, next) =>
      next(
        new UserError(
          `Too many tries from this network. Try again in ${LIMIT_MINUTES} minutes.`,
          {status: 429, code: 'too_many_tries'},
        ),
      ),
    ...options,
  });

export function secure(app, {settings}) {
  app.set('trust proxy', settings.trustProxy);
  app.use(
    helmet({
      contentSecurityPolicy: {useDefaults: false, directives: CONTENT_POLICY},
    }),
  );
  app.use((req, res, next) => {
    res.set('Cache-Control', 'no-store');
    next();
  });
  // Only wrong guesses count, so a whole office can sign in from one address.
  app.use(
    ['/auth/login', '/auth/code'],
    limitPerAddress({
      skipSuccessfulRequests: true,
      requestWasSuccessful: (req, res) => res.statusCode !== 401,
    }),
  );
  app.use('/auth/forgot', limitPerAddress());
}
