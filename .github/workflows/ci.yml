name: CI

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

jobs:
  test:
    runs-on: ubuntu-latest
    timeout-minutes: 45
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version-file: .node-version
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
      - uses: actions/cache@v4
        with:
          key: tools-${{ hashFiles('package-lock.json') }}
          restore-keys: tools-
          path: |
            ~/.cache/firebase
            /tmp/metro-cache
            /tmp/jest_*
      - run: sudo apt-get update && sudo apt-get install -y poppler-utils
      - run: .ci/run
      - if: failure()
        uses: actions/upload-artifact@v4
        with:
          name: failures
          include-hidden-files: true
          path: |
            .cache/logs
            .cache/test-results
