#!/usr/bin/env bash
# Installs the package outside the checkout, and imports, reports and serves
# with it. The source is a fresh tarball, or the argument, such as a git URL.
set -euo pipefail
cd "$(dirname "$0")/.."
outside=$(mktemp -d)
server=
trap '[[ -z $server ]] || kill "$server"; rm -rf "$outside"' EXIT
trap 'echo "Failed: $BASH_COMMAND" >&2' ERR

source=${1:-$outside/$(npm pack --silent --pack-destination "$outside")}
cd "$outside"
npm install --prefix "$outside" "$source"
test -z "$(find node_modules -type d | grep -E 'node_modules/(@?react-native[^/]*|metro|vite)$')"

export PATH=$outside/node_modules/.bin:$PATH DATA_DIR=$outside/data HOST=127.0.0.1 PORT=0
unset DATABASE_URL TLS_CERT TLS_KEY WEB_DIR
cat >lines.csv <<'CSV'
invoice_number,invoice_date,customer_name,rep_code,net_amount
1,2025-03-14,Sample Customer,R1,800.00
2,2026-03-16,Sample Customer,R1,1000.00
CSV
sales-reporting import lines.csv
sales-reporting report --group-by customer --from 2026-03-01 --to 2026-03-31 |
  grep -E '^Sample Customer +1,000.00 +800.00 +200.00 +25.0%$'

password=$(node -p 'crypto.randomUUID()')
sales-reporting user add --role rep --rep R1 --email rep@example.com \
  --name 'Sample Rep' --password-stdin <<<"$password"

exec {announcements}< <(exec sales-reporting serve)
server=$!
read -r -t 120 -u "$announcements" line
app=${line##* }
get() { curl --fail --silent --show-error --noproxy '*' "$@"; }
post() { get -H 'Content-Type: application/json' -d "$2" "${app%/app/}$1" "${@:3}"; }
field() { node -p "JSON.parse(fs.readFileSync(0)).$1"; }

script=$(get "$app" | grep -oE 'assets/[^"]+\.js' | sed -n 1p)
get -o /dev/null "$app$script"

# A PDF needs the fonts that the package carries.
token=$(post /auth/login "{\"email\": \"rep@example.com\", \"password\": \"$password\"}" | field token)
signed_in=(-H "Authorization: Bearer $token")
job=$(post /exports '{"format": "pdf", "spec": {"kind": "report", "from": "2026-03-01", "to": "2026-03-31"}}' "${signed_in[@]}" | field id)
get --retry 30 --retry-delay 1 --retry-all-errors --no-show-error -o report.pdf \
  "${signed_in[@]}" "${app%/app/}/exports/$job/file"
grep -q '^%PDF' report.pdf

kill "$server"
wait "$server"
server=
echo 'The installed package imports, reports, exports and serves the web app.'
