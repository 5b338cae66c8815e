name: Build

on:
  pull_request:
  push:
    branches: [main]
    tags: ['v*']
  workflow_dispatch:

permissions:
  contents: read

env:
  NODE_VERSION: 22

jobs:
  checks:
    name: Checks
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: ${{ env.NODE_VERSION }}
          cache: npm
      - run: .ci/run

  apk:
    name: Signed APK
    if: github.ref_type == 'tag' || github.event_name == 'workflow_dispatch'
    needs: checks
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    env:
      APK_PATH: android/app/build/outputs/apk/release/app-release.apk
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: ${{ env.NODE_VERSION }}
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle

      - name: Compare the tag with package.json
        if: github.ref_type == 'tag'
        run: |
          expected_tag="v$(jq --raw-output .version package.json)"
          if [ "$GITHUB_REF_NAME" != "$expected_tag" ]; then
            echo "::error::The tag is $GITHUB_REF_NAME, expected $expected_tag"
            exit 1
          fi

      - name: Decode the keystore
        env:
          KEYSTORE_BASE64: ${{ secrets.TALAKITA_KEYSTORE_BASE64 }}
        run: |
          if [ -z "$KEYSTORE_BASE64" ]; then
            echo "::error::The secret TALAKITA_KEYSTORE_BASE64 is not set"
            exit 1
          fi
          base64 --decode <<< "$KEYSTORE_BASE64" > "$RUNNER_TEMP/release.keystore"

      - run: npm ci

      - name: Build the APK
        working-directory: android
        env:
          ORG_GRADLE_PROJECT_TALAKITA_STORE_FILE: ${{ runner.temp }}/release.keystore
          ORG_GRADLE_PROJECT_TALAKITA_STORE_PASSWORD: ${{ secrets.TALAKITA_STORE_PASSWORD }}
          ORG_GRADLE_PROJECT_TALAKITA_KEY_ALIAS: ${{ secrets.TALAKITA_KEY_ALIAS }}
          ORG_GRADLE_PROJECT_TALAKITA_KEY_PASSWORD: ${{ secrets.TALAKITA_KEY_PASSWORD }}
        run: ./gradlew :app:assembleRelease --no-daemon -PreactNativeArchitectures=armeabi-v7a,arm64-v8a

      - name: Verify that the APK has no network or storage permission
        run: |
          permissions=$("$ANDROID_HOME/cmdline-tools/latest/bin/apkanalyzer" manifest permissions "$APK_PATH")
          if grep --extended-regexp 'INTERNET|EXTERNAL_STORAGE' <<< "$permissions"; then
            echo "::error::The merged manifest requests a network or storage permission"
            exit 1
          fi

      - uses: actions/upload-artifact@v4
        with:
          name: talakita-apk
          path: ${{ env.APK_PATH }}
          if-no-files-found: error
