# Chromium, and a throwaway PostgreSQL server in $scratch, for .ci/run.

apt_install() {
  apt-get update -qq &&
    DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "$@"
}

install_chromium() {
  [[ -n ${CHROMIUM:-} ]] || command -v chromium || apt_install chromium
}

postgres_folder() {
  local initdb
  initdb=$(compgen -G '/usr/lib/postgresql/*/bin/initdb' | sort -V | tail -n 1) &&
    dirname "$initdb"
}

# Debian would otherwise create and start a cluster of its own.
install_postgres() {
  local settings=/etc/postgresql-common/createcluster.d
  mkdir -p "$settings" &&
    echo 'create_main_cluster = false' >"$settings/no-main-cluster.conf" &&
    apt_install postgresql
}

# PostgreSQL refuses to run as root.
postgres_tool() {
  local as_user=()
  ((EUID != 0)) || as_user=(runuser -u postgres --)
  (cd "$scratch/postgres" && "${as_user[@]}" "$(postgres_folder)/$1" "${@:2}")
}

free_port() {
  node -e "const server = net.createServer().listen(0, '127.0.0.1', () => {
    console.log(String(server.address().port));
    server.close();
  })"
}

# Prints the address of a login that has CREATEROLE and no superuser rights.
start_postgres() {
  local port
  port=$(free_port) && {
    { postgres_folder || install_postgres; } &&
      mkdir "$scratch/postgres" &&
      { ((EUID != 0)) || { chmod 711 "$scratch" && chown postgres "$scratch/postgres"; }; } &&
      postgres_tool initdb -D data -U postgres --encoding UTF8 --locale C.UTF-8 \
        --auth-local trust --auth-host scram-sha-256 --no-sync --no-instructions &&
      postgres_tool pg_ctl start -D data -l log \
        -o "-h 127.0.0.1 -p $port -k $scratch/postgres -c max_connections=200" &&
      postgres_tool psql -h "$scratch/postgres" -p "$port" -U postgres \
        -c "create role sales login createdb createrole password 'sales'"
  } >&2 && echo "postgres://sales:sales@127.0.0.1:$port/postgres"
}

stop_postgres() {
  if [[ -f $scratch/postgres/data/postmaster.pid ]]; then
    postgres_tool pg_ctl stop -D data --mode immediate --silent
  fi
}
