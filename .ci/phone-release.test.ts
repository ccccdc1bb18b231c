import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { runExpo } from '../dev/scripts/expo-cli.mjs';
import { getRepositoryPath } from '../dev/scripts/paths.mjs';
import { exportPhoneBundle, MAX_ANDROID_BYTECODE_BYTES } from '../dev/scripts/phone-export.mjs';

const projectDirectory = getRepositoryPath('apps/mobile');

describe('the production bundles', () => {
  const bundles = {};

  before(() => {
    bundles.android = exportPhoneBundle('android');
    // Only its module list is checked, so it need not be compiled.
    bundles.ios = exportPhoneBundle('ios', ['--no-bytecode', '--no-minify']);
  });

  for (const platform of ['android', 'ios']) {
    it(`hold no development or test module on ${platform}`, () => {
      const ownPaths = bundles[platform].modulePaths.filter(
        (modulePath) => !modulePath.includes('node_modules'),
      );
      assert.ok(ownPaths.some((modulePath) => modulePath.endsWith('services/device-services.ts')));
      assert.deepEqual(
        ownPaths.filter((modulePath) => /(^|\/)(dev|test|testing)\/|\.test\./.test(modulePath)),
        [],
      );
    });
  }

  it('keep the Android bytecode within its budget', (context) => {
    context.diagnostic(`${bundles.android.sizeBytes} bytes`);
    assert.ok(bundles.android.sizeBytes <= MAX_ANDROID_BYTECODE_BYTES);
  });

  for (const apiUrl of ['', 'http://api.example.org']) {
    it(`cannot be built with the API address "${apiUrl}"`, () => {
      assert.throws(
        () => runExpo(projectDirectory, ['export'], { EXPO_PUBLIC_API_URL: apiUrl }),
        /must be an https URL/,
      );
    });
  }
});

describe('the native projects', () => {
  const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'raseef-prebuild-'));
  const readOutput = (relativePath) =>
    readFileSync(path.join(scratchDirectory, relativePath), 'utf8');
  const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml');
  const listUsageKeys = (text) => text.match(/NS\w+UsageDescription/g).sort();

  before(() => {
    for (const name of ['app.config.ts', 'assets', 'locales', 'package.json', 'plugins']) {
      cpSync(path.join(projectDirectory, name), path.join(scratchDirectory, name), {
        recursive: true,
      });
    }
    symlinkSync(getRepositoryPath('node_modules'), path.join(scratchDirectory, 'node_modules'));
    runExpo(scratchDirectory, ['prebuild', '--no-install'], {
      GOOGLE_MAPS_ANDROID_KEY: 'maps-key',
    });
  });

  after(() => rmSync(scratchDirectory, { recursive: true }));

  it('request only foreground location, the network and vibration on Android', () => {
    const requested = [
      ...readManifest().matchAll(
        /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g,
      ),
    ].map(([, name]) => name);
    assert.deepEqual(requested.sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it("remove the storage and overlay permissions that libraries' manifests add", () => {
    for (const name of ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW']) {
      assert.match(readManifest(), new RegExp(`${name}"[^>]*tools:node="remove"`));
    }
  });

  it('turn backups and device transfer off on Android', () => {
    assert.match(readManifest(), /android:allowBackup="false"/);
    assert.match(readManifest(), /android:dataExtractionRules="@xml\/data_extraction_rules"/);
    assert.match(
      readOutput('android/app/src/main/res/xml/data_extraction_rules.xml'),
      /<device-transfer>.*domain="database"/,
    );
  });

  it('raise the storage limit on Android', () => {
    assert.match(readOutput('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=50$/m);
  });

  it('take the maps key from the environment', () => {
    assert.match(readManifest(), /API_KEY" android:value="maps-key"/);
  });

  it('register the link scheme', () => {
    assert.match(readManifest(), /android:scheme="raseef"/);
    assert.match(readOutput('ios/Raseef/Info.plist'), /<string>raseef<\/string>/);
  });

  it('ask for no background location, motion or reminders on iOS', () => {
    assert.doesNotMatch(
      readOutput('ios/Raseef/Info.plist'),
      /NSLocationAlways|NSMotion|NSReminders|UIBackgroundModes/,
    );
  });

  it('translate every iOS permission text into Arabic', () => {
    assert.deepEqual(
      listUsageKeys(readOutput('ios/Raseef/Supporting/ar.lproj/InfoPlist.strings')),
      listUsageKeys(readOutput('ios/Raseef/Info.plist')),
    );
  });

  it("translate the app's name on Android", () => {
    assert.match(
      readOutput('android/app/src/main/res/values-b+ar/strings.xml'),
      /app_name">"?رصيف/,
    );
  });
});
