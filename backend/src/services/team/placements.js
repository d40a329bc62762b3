import {shiftMonths} from '../../../../common/days.js';
import {PLACEMENT_MONTHS} from '../../../../common/goals.js';
import {PAGE_LINES} from '../../../../common/limits.js';
import {quarterPeriod} from '../../../../common/quarters.js';
import {compareLabels} from '../../../../common/sorting.js';
import {findGoals} from '../../models/goals.js';
import {
  findPlacementGroups,
  findPlacements,
} from '../../models/placementLists.js';
import {readSalesStatus} from '../../models/salesStatus.js';
import {matchingIds} from '../options.js';
import {readRep} from './roster.js';

// Always this date, and never that of the last purchase, which may have been
// from another rep.
const noPurchaseSince = day => shiftMonths(day, -PLACEMENT_MONTHS);

// Part of the year that a placement looks back on was never imported.
export const isProvisional = (day, {firstInvoiceDate}) =>
  noPurchaseSince(day) < firstInvoiceDate;

// The groups that a page touches, and how far into the first one it starts.
function groupsOnPage(groups, cursor) {
  const page = {groups: [], offset: cursor, count: 0};
  for (const group of groups) {
    if (page.count + group.count <= cursor) {
      page.offset -= group.count;
    } else if (page.count < cursor + PAGE_LINES) {
      page.groups.push(group);
    }
    page.count += group.count;
  }
  return page;
}

export async function placementsPage(
  tx,
  {rep, status},
  {quarter, groupBy = 'customer', q = '', cursor = 0},
) {
  const selection = {repId: rep.id, ...quarterPeriod(quarter)};
  if (q) {
    selection.customerIds = await matchingIds(tx, 'customer', q);
    selection.itemIds = await matchingIds(tx, 'item', q);
  }
  const allGroups = await findPlacementGroups(tx, selection, groupBy);
  allGroups.sort((a, b) => compareLabels(a.label, b.label) || a.id - b.id);
  const {groups, offset, count} = groupsOnPage(allGroups, cursor);
  const placements = await findPlacements(tx, selection, {
    groupBy,
    groupIds: groups.map(group => group.id),
    offset,
    limit: PAGE_LINES,
  });
  const next = cursor + PAGE_LINES;
  return {
    placements: placements.map(placement => ({
      repCode: rep.repCode,
      quarter,
      ...placement,
      noPurchaseSince: noPurchaseSince(placement.firstInvoiceDate),
      provisional: isProvisional(placement.firstInvoiceDate, status),
    })),
    groups: groups.map(group => ({
      key: group.key,
      label: group.label,
      count: group.count,
    })),
    groupBy,
    q,
    count,

    nextCursor: next < count ? String(next) : null,
  };
}

export async function listPlacements(tx, query) {
  const goals = await findGoals(tx, {repCode: query.repCode});
  const rep = await readRep(tx, query.repCode, goals);
  return placementsPage(tx, {rep, status: await readSalesStatus(tx)}, query);
}
