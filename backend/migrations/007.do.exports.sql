-- `name_key` is the folded name.
create table saved_views (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null default current_user_id() references users,
  name text not null,
  name_key text collate "C" not null,
  metric text not null,
  groupings text[] not null,
  period_spec jsonb not null,
  filters jsonb not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  unique (owner_id, name_key)
);

-- A process works on a pending job under a `claim`, which lapses at
-- `claimed_until` unless renewed. `is_mailing` is set just before the mail
-- server is called, and `delivered` lists the recipients that it has accepted.
create table export_jobs (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null default current_user_id() references users,
  idempotency_key text,
  format text not null,
  spec jsonb not null,
  recipients text[] not null,
  note text not null,
  status text not null default 'pending'
    check (status in ('pending', 'sent', 'failed')),
  error text,
  delivered text[] not null default '{}',
  attempts int not null default 0,
  claim uuid,
  claimed_until timestamptz,
  is_mailing boolean not null default false,
  created_at timestamptz not null,
  unique (owner_id, idempotency_key)
);

create index on export_jobs (created_at) where status = 'pending';

-- Files are kept here so that any server process can hand them out.
create table export_files (
  job_id uuid primary key references export_jobs,
  owner_id uuid not null default current_user_id() references users,
  scope text not null,
  name text not null,
  content bytea not null,
  expires_at timestamptz not null
);

-- Both formats are compressed already.
alter table export_files alter content set storage external;

-- Changes whenever what a user may see changes. Null for a disabled user.
create function scope_of(role text, rep_keys text[], active boolean) returns text
language sql stable parallel safe
return case when active then
  role || array(select unnest(rep_keys) order by 1)::text
end;

create function current_scope() returns text
language sql stable parallel safe security definer set search_path = ''
as $$
  select public.scope_of(role, rep_keys, active)
  from public.users where id = public.current_user_id()
$$;

alter table saved_views enable row level security;
alter table export_jobs enable row level security;
alter table export_files enable row level security;

-- With no `with check` of their own, these hold for written rows too.
create policy owner_only on saved_views using (owner_id = current_user_id());
create policy owner_only on export_jobs using (owner_id = current_user_id());
create policy owner_in_same_scope on export_files
  using (owner_id = current_user_id()
    and scope = (select current_scope())
    and job_id in (select id from export_jobs));

grant select, insert, update, delete on saved_views to sales_rep, sales_staff;
grant select, insert, update (status, error, attempts) on export_jobs
  to sales_rep, sales_staff;
grant select, insert on export_files to sales_rep, sales_staff;
