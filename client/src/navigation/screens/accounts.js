import {ROUTES} from '../../constants/routes';
import {AdminUserScreen} from '../../screens/pushed/AdminUser/AdminUserScreen';
import {NewUserScreen} from '../../screens/pushed/AdminUser/NewUserScreen';
import {AdminUsersScreen} from '../../screens/pushed/AdminUsers/AdminUsersScreen';
import {AuditLogScreen} from '../../screens/pushed/AuditLog/AuditLogScreen';
import {ChangePasswordScreen} from '../../screens/pushed/ChangePassword/ChangePasswordScreen';
import {ForgotPasswordScreen} from '../../screens/signIn/ForgotPassword/ForgotPasswordScreen';
import {SetPasswordScreen} from '../../screens/signIn/SetPassword/SetPasswordScreen';
import {SignInScreen} from '../../screens/signIn/SignIn/SignInScreen';

const FOR_ADMINS = {under: ROUTES.settings, ability: 'administer'};

export const ACCOUNT_SCREENS = [
  {
    name: ROUTES.signIn,
    component: SignInScreen,
    path: 'sign-in',
    access: 'signedOut',
  },
  {
    name: ROUTES.forgotPassword,
    component: ForgotPasswordScreen,
    path: 'forgot-password',
    access: 'signedOut',
  },
  {
    name: ROUTES.setPassword,
    component: SetPasswordScreen,
    path: 'set-password',
    access: 'anyone',
  },
  {
    name: ROUTES.changePassword,
    component: ChangePasswordScreen,
    path: 'change-password',
    under: ROUTES.settings,
  },
  {
    name: ROUTES.adminUsers,
    component: AdminUsersScreen,
    path: 'users',
    ...FOR_ADMINS,
  },
  {
    name: ROUTES.newUser,
    component: NewUserScreen,
    path: 'users/new',
    ...FOR_ADMINS,
  },
  {
    name: ROUTES.adminUser,
    component: AdminUserScreen,
    path: 'users/:id',
    ...FOR_ADMINS,
  },
  {
    name: ROUTES.auditLog,
    component: AuditLogScreen,
    path: 'audit-log',
    ...FOR_ADMINS,
  },
];
