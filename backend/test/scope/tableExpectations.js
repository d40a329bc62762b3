import pg from 'pg';

// For each table, which rows a person may read and write, as conditions that
// the owner evaluates. They restate the rules, and use none of the policies'
// functions or helper columns.

const seesAll = ({role}) => role === 'analyst' || role === 'admin';

const repCodes = ({repCode, managedRepCodes}) =>
  `array[${[repCode, ...managedRepCodes].filter(Boolean).map(pg.escapeLiteral)}]::text[]`;

const ofReps = (person, column = 'rep_id') =>
  seesAll(person)
    ? 'true'
    : `${column} in (select id from reps where code = any (${repCodes(person)}))`;

const invoiced = column => person =>
  `id in (select ${column} from invoices
     join lines on invoice_id = invoices.id join items on items.id = item_id
     where ${ofReps(person, 'invoices.rep_id')})`;

const goalsOf = person => `rep_code = any (${repCodes(person)})`;
const ofTeam = person => (person.role === 'analyst' ? 'false' : ofReps(person));
const owned = ({id}) => `owner_id = '${id}'`;
const nobody = () => 'false';

const OWNER_ONLY = {reads: nobody};

// `writes` covers the statements that it lists. All others are refused.
export const TABLES = {
  reps: {reads: person => ofReps(person, 'id')},
  invoices: {reads: ofReps},
  lines: {reads: ofReps},
  line_blocks: {reads: ofReps},
  customers: {reads: invoiced('customer_id')},
  areas: {reads: invoiced('area_id')},
  items: {reads: invoiced('item_id')},
  brands: {reads: invoiced('brand_id')},
  sales_status: {reads: () => 'true'},
  placements: {reads: ofTeam},
  placement_counts: {reads: ofTeam},
  goals: {
    reads: person => (person.role === 'admin' ? 'true' : goalsOf(person)),
    writes: person => (person.role === 'manager' ? goalsOf(person) : 'false'),
    statements: ['insert', 'update', 'delete'],
    signedBy: 'set_by',
  },
  saved_views: {
    reads: owned,
    writes: owned,
    statements: ['insert', 'update', 'delete'],
  },
  export_jobs: {reads: owned, writes: owned, statements: ['insert', 'update']},
  export_files: {reads: owned, writes: owned, statements: ['insert']},
  audit_log: {
    reads: nobody,
    writes: ({id}) => `actor_id = '${id}'`,
    statements: ['insert'],
  },
  users: OWNER_ONLY,
  sessions: OWNER_ONLY,
  challenges: OWNER_ONLY,
  sign_in_failures: OWNER_ONLY,
  password_links: OWNER_ONLY,
  wordings: OWNER_ONLY,
  imports: OWNER_ONLY,
  import_choices: OWNER_ONLY,
  schema_version: OWNER_ONLY,
};
