-- One rep's lines of one month, packed for summing: see models/blockFormat.js.
-- A block never changes. Its replacement gets a new random id, so a server may
-- keep a block in memory for as long as the policy lets a request list its id.
create table line_blocks (
  id bigint primary key default floor(random() * 2 ^ 52),
  line_set text not null,
  grain text not null,
  month date not null,
  rep_id int not null,
  records bytea not null,
  costs bytea not null,
  unique (rep_id, line_set, grain, month) include (id)
);

-- Compressing would cost more time than the space is worth.
alter table line_blocks
  alter records set storage external,
  alter costs set storage external,
  set (toast_tuple_target = 128);

alter table line_blocks enable row level security;

create policy in_scope on line_blocks for select
  using (rep_id = any ((select visible_reps())::int[]));

grant select (id, line_set, grain, month, rep_id, records) on line_blocks
  to sales_rep, sales_staff;
grant select (costs) on line_blocks to sales_staff;
