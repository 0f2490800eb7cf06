#!/bin/sh
# Runs a command in server/, in its virtual environment, with the development settings.
set -eu
repository_root=$(cd "$(dirname "$0")/.." && pwd)

export PYTHONPATH="$repository_root"
export PYTHONUNBUFFERED=1
export DJANGO_SETTINGS_MODULE="${DJANGO_SETTINGS_MODULE:-dev.server.settings}"
exec poetry -C "$repository_root/server" run "$@"
