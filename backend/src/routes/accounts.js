import * as admin from '../controllers/admin.js';
import {showMe} from '../controllers/me.js';
import * as signIn from '../controllers/signIn.js';
import {routesFor} from './routesFor.js';

export const accountRoutes = [
  ...routesFor('open', [
    ['post', '/auth/login', signIn.logIn],
    ['post', '/auth/code', signIn.enterCode],
    ['post', '/auth/resend', signIn.resendCode],
    ['post', '/auth/forgot', signIn.forgotPassword],
    ['post', '/auth/link', signIn.checkLink],
    ['post', '/auth/set-password', signIn.setPassword],
  ]),
  ...routesFor('signedIn', [
    ['post', '/auth/change-password', signIn.changePassword],
    ['post', '/auth/logout', signIn.logOut],
    ['get', '/me', showMe],
  ]),
  ...routesFor('administer', [
    ['get', '/admin/users', admin.listUsers],
    ['post', '/admin/users', admin.createUser],
    ['patch', '/admin/users/:id', admin.changeUser],
    ['post', '/admin/users/:id/unlock', admin.unlockUser],
    ['post', '/admin/users/:id/invite', admin.inviteUser],
    ['get', '/admin/audit', admin.showAudit],
  ]),
];
