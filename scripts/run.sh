#!/bin/sh
# Runs a command of run.ts on the Node and pnpm that Expo needs. npx fetches both the first time.
if [ ! -d node_modules ] && [ "$1" != ruby ]; then
  echo "Setting up. This takes a few minutes the first time." >&2
  echo "Getting Node 24 and pnpm…" >&2
fi
NPM_PID=$PPID exec npx -y --prefer-offline -p node@24.24.0 -p pnpm@12.31.0 -- node scripts/run.ts "$@"
