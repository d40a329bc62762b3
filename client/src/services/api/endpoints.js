const under = base => id => `${base}/${encodeURIComponent(id)}`;

export const ENDPOINTS = {
  login: '/auth/login',
  code: '/auth/code',
  resend: '/auth/resend',
  logout: '/auth/logout',
  me: '/me',
  reports: '/reports',
  compare: '/compare',
  lines: '/lines',
  invoice: under('/invoices'),
  options: '/options',
  team: '/team',
  teamRep: under('/team'),
  goals: '/goals',
  goal: under('/goals'),
  savedViews: '/saved-views',
  savedView: under('/saved-views'),
  adminUsers: '/admin/users',
  adminUser: under('/admin/users'),
  exports: '/exports',
  exportJob: under('/exports'),
};
