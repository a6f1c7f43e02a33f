#!/bin/sh
# Runs a command in a Linux network namespace whose only interface is loopback.
set -e
[ "$(id -u)" = 0 ] || user_options='--map-current-user --keep-caps'
exec unshare --net $user_options sh -c 'ip link set lo up && exec "$@"' sh "$@"
