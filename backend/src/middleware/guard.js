import {can} from '../../../common/roles.js';
import {forbidden} from '../errors.js';
import {userOfToken} from '../services/accounts/sessions.js';

// `access` is 'open', 'signedIn', or an ability from common/roles.js. A route
// that names none is refused to everyone.
export function guard(access) {
  return async (req, res, next) => {
    if (access !== 'open') {
      req.token = req.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
      const isBackground = req.get('X-Background') === '1';
      req.user = await userOfToken(req.context, req.token, {isBackground});
      if (access !== 'signedIn' && !can(req.user, access)) {
        throw forbidden();
      }
      req.scoped = (work, options) =>
        req.context.db.asUser(req.user, work, options);
    }
    next();
  };
}
