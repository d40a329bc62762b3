import {whole} from '../cells/words.js';

const NO = '(no|nos|num|nbr|nr|number|nummer)';
const CODE = `(${NO}|id|code|cd|key|ref)`;
const INVOICE = '(sales)?(invoice|inv)';
const DOCUMENT = '(document|doc|transaction|trans|txn|trx|voucher)';
const DATE = '(date|dt)';
const CUSTOMER = '(sellto|billto)?(customer|cust|client|kunden?|cliente)';
const PARTY = '(contact|partner|account|acct|debtor|buyer)';
const REP =
  '((sales|sls)?(rep|representative|agent)|sales(person|man)|slsp|vertreter)';
const AREA = '(sales)?(area|territory|terr)';
const ITEM = '(inventory)?(item|product|prod|part|article|artikel)';
const DESCRIPTION = '(description|descr?)';
const QUANTITY = '(quantity|qty|quant)';
const AMOUNT = '(amount|amt)';
const WITHOUT_TAX = '(ex|excl|excluding|before|without)(tax|vat|gst)';
const EXTENDED = '(extended|ext|line|total)';

// For each field, the headers that stand for it, as squashed words and from the
// surest to the least sure. A header goes to the first field that reaches it, so
// "Customer" is the code unless a surer header is, and then it is the name.
// prettier-ignore
const RANKED_NAMES = {
  invoice_number: [
    `${INVOICE}(cm)?${NO}|rechnungs?${NO}|(n|no|numero)(de)?factur[ae]`,
    `${DOCUMENT}${NO}|${INVOICE}|num|number|beleg${NO}`,
    `${INVOICE}(id|ref)|ref(erence)?${NO}|move|journalentry`,
    `no|${DOCUMENT}(id)?|ref|reference`,
    `(sales)?order(${NO}|id)`,
  ],
  invoice_date: [
    `${INVOICE}(bill)?${DATE}|dateofinvoice|rechnungsdatum|date(de)?facture`,
    `(posting|post|posted|issue)${DATE}`,
    `${DATE}|datum|fecha`,
    `(${DOCUMENT}|sales?|billing)${DATE}|belegdatum`,
    `(order|shipment|ship)${DATE}`,
  ],
  invoice_type: [`${INVOICE}type`, `(${DOCUMENT}|move)type|belegart`, 'type|typ'],
  line_no: [`(${INVOICE})?(line|ln)${NO}`, 'line|pos|position'],
  customer_id: [`${CUSTOMER}${CODE}`, '', CUSTOMER, `${PARTY}${CODE}`],
  customer_name: [
    `${CUSTOMER}(full)?name`, '', CUSTOMER,
    `${PARTY}name|contact|partner|customerjob|customerproject`,
    'name|company(name)?',
  ],
  rep_code: [`${REP}${CODE}`, '', REP],
  rep_name: [`${REP}name`, '', REP],
  area_code: [`${AREA}${CODE}`, AREA, `${AREA}name`, `(sales)?region(${CODE}|name)?|gebiet`],
  sku: [`(${ITEM})?sku(${CODE})?`, `${ITEM}${CODE}|stockcode`, `${ITEM}|productservice(fullname)?`],
  description: [
    `${ITEM}name`, `${ITEM}${DESCRIPTION}`, `${ITEM}|productservice(fullname)?`,
    `(line|memo)?${DESCRIPTION}|bezeichnung|beschreibung|designation`, 'memo',
  ],
  brand: [`(${ITEM})?brand`, `brand(name|${CODE})|marke|marque|marca`, 'manufacturer|mfr|mfg'],
  unit: ['unit', 'uom|um|unitofmeasure|einheit', 'unitofmeasurecode|stock(uom|unit)'],
  qty: [
    `${QUANTITY}|menge|quantite|cantidad`,
    `(${ITEM}|stock|line|invoiced?)${QUANTITY}|${QUANTITY}(sold|invoiced|shipped)`,
    `units(sold)?|order${QUANTITY}`,
  ],
  net_amount: [
    `net${AMOUNT}`,
    `(line)?net(line)?(sales?)?(${AMOUNT}|value|total|revenue)?|${AMOUNT}net|untaxed(total|${AMOUNT})|(line)?(${AMOUNT}|total|sales)${WITHOUT_TAX}|netto(betrag)?|(montant|total)ht`,
    `(${EXTENDED}|sales?)?${AMOUNT}|(line|sales)(total|value)|(line)?subtotal|${EXTENDED}(price|sales)|extension|total|sales|revenue|value|betrag|umsatz|montant|importe`,
  ],
  cost: [
    `cost|${EXTENDED}(product)?cost|cost(${AMOUNT}|total|value)|cogs(${AMOUNT})?|costof(goods(sold)?|sales)|kosten`,
  ],
  promo_amount: [`promo(tions?)?(${AMOUNT}|discount)?`, `(line)?(discount|disc)${AMOUNT}`],
  is_return: ['isreturn(ed)?|return(ed)?(flag)?'],
  unit_cost: ['unitcost|cost(perunit|each|price)|(avg|average|standard|std)cost'],
  is_credit: ['(is)?credit(memo|note)|iscredit'],
  is_void: ['(is)?(void(ed)?|cancell?ed)'],
  status: [`(${INVOICE}|${DOCUMENT})status`, 'status'],
  currency: [`(${INVOICE})?(currency|curr|ccy)(code)?|wahrung|devise`],
};

export const HEADER_RANKS = Array.from({length: 5}, (_, rank) =>
  Object.entries(RANKED_NAMES)
    .filter(([, names]) => names[rank])
    .map(([field, names]) => [field, whole(names[rank])]),
);

export const UNIT_PRICE = whole(
  `(net)?unit(price|${AMOUNT}|cost)|(price|cost)(perunit|each)`,
);
export const LIKELY_UNIT_PRICE = whole(
  `${UNIT_PRICE.source}|(sales|net|list)?price|rate`,
);
export const LINE_TOTAL = whole(`line(${AMOUNT}|total)`);

// Systems with a habit of their own, known by headers that only they write.
export const SYSTEMS = {
  xero: ['contactname', 'lineamount'],
  businessCentral: ['documentno', 'no'],
  quickBooksDesktop: ['type', 'num', 'salesprice'],
};
