export async function checkHealth(req, res) {
  await req.context.db.ownerRows('select');
  res.json({status: 'ok'});
}
