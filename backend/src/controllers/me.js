import {readSalesStatus} from '../models/salesStatus.js';

export async function showMe(req, res) {
  const {latestInvoiceDate, latestVisibleInvoiceDate, refreshedAt, source} =
    await req.scoped(readSalesStatus);
  res.json({
    user: req.user,
    company: req.context.settings.company,
    today: req.context.today(),
    latestInvoiceDate,
    latestVisibleInvoiceDate,
    sync: refreshedAt && {lastRefreshAt: refreshedAt, source},
  });
}
