async function checkHealth(req, res) {
  await req.context.db.ownerRows('select');
  res.json({status: 'ok'});
}

export const healthRoutes = [
  {method: 'get', path: '/health', access: 'open', handle: checkHealth},
];
