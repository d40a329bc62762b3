import {foldSearch} from '../../../../../common/codes.js';
import {BadValue} from '../refusals.js';
import {oncePerValue} from './once.js';
import {cellText} from './text.js';

// Letters and digits only, so that "Credit Memo" and "credit_memo" are one word.
export const squashed = text => foldSearch(text).replace(/[^\p{L}\p{N}]/gu, '');

export const whole = pattern => new RegExp(`^(?:${pattern})$`);

const VOID = whole(
  'void(ed)?(invoice)?|cancell?ed|cancel|deleted|storniert|annulee?',
);
const DRAFT = whole(
  'draft(invoice)?|awaitingapproval|pendingapproval|unposted|notposted|proforma(invoice)?|entwurf|brouillon',
);
const ESTIMATE = whole('estimate|(sales)?quot(e|ation)|angebot|devis');

const TYPES = {
  sale: whole(
    'sales?|s|i|si|inv|(sales?|customer|tax|ar|out)?invoice|salesreceipt|cashsale|accrec|debit(memo|note)|(statement|stmt)?charge|rechnung|facture|factura',
  ),
  credit: whole(
    'c|cr|cm|cn|crn|sc|(sales?|customer|ar|accrec)?credit(memo|note)?|(out|customer|cash)?refund(receipt)?|(sales)?return|gutschrift|avoir|abono',
  ),
  void: VOID,
  draft: DRAFT,
  payment: whole(
    '(sales|customer|receive|received)?(over|pre)?payment(received)?|pmt|deposit|zahlung|paiement',
  ),
  estimate: ESTIMATE,
  order: whole('(sales?|purchase|work|blanket)?order|so|auftrag|commande'),
};

// Any other status, such as paid or overdue, is that of an issued invoice.
const STATUSES = {void: VOID, draft: DRAFT, estimate: ESTIMATE};

const FLAGS = {
  yes: whole('true|t|yes|y|1|10|x|r|return(ed)?|ja|j|wahr|oui|vrai|si'),
  no: whole('false|f|no|n|0|00|nein|falsch|non|faux'),
};

const wordReader = (meanings, otherwise) =>
  oncePerValue(cell => {
    const word = squashed(cellText(cell).replace(/[✓✔]/, 'x'));
    const meaning = Object.keys(meanings).find(name =>
      meanings[name].test(word),
    );
    return word && (meaning ?? otherwise());
  });

const refuse = reason => () => {
  throw new BadValue(reason);
};

// Each gives '' for a blank.
export const readType = wordReader(
  TYPES,
  refuse(
    'is no known type: an invoice, credit, void, draft, payment, estimate or order',
  ),
);

export const readFlag = wordReader(FLAGS, refuse('is neither yes nor no'));

export const readStatus = wordReader(STATUSES, () => 'issued');

// In Xero a submitted invoice still awaits approval. Elsewhere it is posted.
export const readXeroStatus = wordReader(
  {...STATUSES, draft: new RegExp(`${DRAFT.source}|^submitted$`)},
  () => 'issued',
);
