#!/usr/bin/env bash
# Runs its arguments in a new network namespace, which has no route to any other host. Needs root.
set -euo pipefail

if [ -z "${ASTERISK_ROOT:-}" ] || [ ! -x "$ASTERISK_ROOT/usr/sbin/asterisk" ]; then
  echo 'ASTERISK_ROOT must be the path of a chroot with Asterisk and nginx. See docs/telephony.md.' >&2
  exit 1
fi
if [[ ${DATABASE_URL:-} != *host=/* ]]; then
  echo "DATABASE_URL must name PostgreSQL's Unix socket directory, as in ?host=/var/run/postgresql" >&2
  exit 1
fi

# Asterisk offers no ICE candidate for loopback, so the namespace gets one more address.
# Asterisk resolves the host name for each call, so the name is that address.
exec unshare --net --uts bash -ec '
  hostname 10.203.0.1
  ip link set lo up
  ip link add media0 type veth peer name media1
  ip address add 10.203.0.1/32 dev media0
  ip link set media0 up
  ip link set media1 up
  exec "$@"' bash "$@"
