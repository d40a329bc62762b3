-- Derived at import from every rep's lines: see models/placements.js.
create table placements (
  customer_id int not null,
  day date not null,
  item_id int not null,
  rep_id int not null,
  invoice_id int not null,
  primary key (customer_id, day, item_id)
);

create index on placements (rep_id, day);

-- Kept in step with placements, so that Team need not count them.
create table placement_counts (
  quarter text collate "C" not null,
  rep_id int not null,
  count int not null,
  primary key (quarter, rep_id)
);

-- A goal names its rep by folded code, which need not be imported yet.
create table goals (
  id uuid primary key default gen_random_uuid(),
  rep_key text collate "C" not null,
  rep_code text not null,
  quarter text collate "C" not null check (quarter ~ '^\d{4}-Q[1-4]$'),
  net_sales_target bigint not null check (net_sales_target between 1 and 1e12),
  placements_target int check (placements_target >= 0),
  set_by uuid not null references users,
  set_by_name text not null,
  updated_at timestamptz not null,
  unique (quarter, rep_key)
);

-- The folded codes of the user's own or managed reps, if the user has one of
-- the given roles. Otherwise null, which matches nothing.
create function rep_keys_as(variadic roles text[]) returns text[]
language plpgsql stable parallel safe security definer set search_path = ''
as $$
begin
  return (
    select rep_keys from public.users
    where id = public.current_user_id() and active and role = any (roles)
  );
end $$;

-- Lets an administrator's team list reps whom only an account names so far.
create function rep_codes_on_accounts() returns setof text
language sql stable security definer set search_path = ''
as $$
  select unnest(case role when 'rep' then array[rep_code] else managed_rep_codes end)
  from public.users
  where active and role in ('rep', 'manager')
    and public.rep_keys_as('admin') is not null
  order by created_at
$$;

alter table placements enable row level security;
alter table placement_counts enable row level security;
alter table goals enable row level security;

-- Analysts see every rep's sales, but no goals or placements.
create function team_reps() returns int[]
language sql stable parallel safe
return case when rep_keys_as('rep', 'manager', 'admin') is not null
  then visible_reps() end;

create policy in_scope on placements for select
  using (rep_id = any ((select team_reps())::int[]));

create policy in_scope on placement_counts for select
  using (rep_id = any ((select team_reps())::int[]));

create policy in_scope on goals for select
  using ((select rep_keys_as('admin')) is not null
    or rep_key = any ((select rep_keys_as('rep', 'manager'))::text[]));

create policy managed on goals for all to sales_staff
  using (rep_key = any ((select rep_keys_as('manager'))::text[]))
  with check (rep_key = any ((select rep_keys_as('manager'))::text[])
    and set_by = current_user_id());

grant select on placements, placement_counts, goals to sales_rep, sales_staff;
grant insert, update, delete on goals to sales_staff;

-- The one part of the audit log that a manager may read: a managed rep's goals.
create index on audit_log ((details ->> 'repKey'), (details ->> 'quarter'))
  where details ? 'repKey';

create function goal_changes(rep_key text, quarter text)
returns table (at timestamptz, "byName" text, before jsonb, after jsonb)
language sql stable security definer set search_path = ''
as $$
  select at, users.name, details -> 'before', details -> 'after'
  from public.audit_log join public.users on users.id = actor_id
  where starts_with(action, 'goal_') and details ? 'repKey'
    and details ->> 'repKey' = rep_key and details ->> 'quarter' = quarter
    and rep_key = any (public.rep_keys_as('manager'))
  order by audit_log.id desc
$$;
