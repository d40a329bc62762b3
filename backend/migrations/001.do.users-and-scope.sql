-- Requests run under one of two restricted roles, and only sales_staff may read
-- cost. Roles belong to the whole cluster, so another database may have them.
do $$
declare
  role_name text;
begin
  foreach role_name in array array['sales_rep', 'sales_staff'] loop
    begin
      if not exists (select from pg_roles where rolname = role_name) then
        execute format('create role %I nologin', role_name);
      end if;
    exception when duplicate_object or unique_violation then
      null;
    end;
    begin
      execute format('set local role %I', role_name);
      reset role;
    exception when insufficient_privilege then
      execute format('grant %I to current_user', role_name);
    end;
  end loop;
end $$;

grant usage on schema public to sales_rep, sales_staff;

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  name text not null,
  role text not null check (role in ('rep', 'manager', 'analyst', 'admin')),
  rep_code text,
  managed_rep_codes text[] not null default '{}',
  -- The folded codes of the rep's own, or the manager's assigned, reps.
  rep_keys text[] not null default '{}',
  areas text[] not null default '{}',
  active boolean not null default true,
  -- Null until the invitation is accepted.
  password_hash text,
  created_at timestamptz not null default now(),
  last_sign_in_at timestamptz
);

alter table users enable row level security;

create function current_user_id() returns uuid
language sql stable parallel safe
return nullif(current_setting('app.user_id', true), '')::uuid;
