#!/bin/sh
# Fails when server/openapi.yaml or src/api/generated differs from what `npm run generate:api` would write.
set -eu
output_directory="$PWD/.data/generated-api"
mkdir -p "$output_directory"

dev/run-in-server.sh python manage.py spectacular --validate --fail-on-warn --file "$output_directory/openapi.yaml"
npx openapi-ts --silent --output "$output_directory/client"

if ! diff -u server/openapi.yaml "$output_directory/openapi.yaml" || ! diff -ru src/api/generated "$output_directory/client"; then
  echo 'The generated API is stale. Run `npm run generate:api`.' >&2
  exit 1
fi
