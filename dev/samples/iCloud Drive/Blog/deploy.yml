# Publishes the blog on every push to main.
name: Deploy
on:
  push:
    branches: [main]
  schedule:
    - cron: "30 5 * * 1"

defaults: &defaults
  timeout-minutes: 10
  continue-on-error: false

jobs:
  publish:
    <<: *defaults
    environment: null
    env: {SITE_URL: 'https://notes.example', RETRIES: 3}
    steps:
      - name: Build
        run: |
          make clean
          make site
      - name: Upload # only changed files
        run: rsync -a public/ notes.example:www/
