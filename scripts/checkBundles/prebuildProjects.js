import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { PROJECT_ROOT, readJson, runExpo } from './project';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

const getAudioPath = (relativePath) =>
  path.join(PROJECT_ROOT, 'node_modules/expo-audio', relativePath);

async function readManifest(manifestPath) {
  return (await XML.readXMLAsync({ path: manifestPath })).manifest;
}

function readLibraryManifests() {
  const manifestPaths = Object.keys(readJson(PROJECT_ROOT, 'package-lock.json').packages)
    .filter((packagePath) => packagePath.startsWith('node_modules/'))
    .map((packagePath) =>
      path.join(PROJECT_ROOT, packagePath, 'android/src/main/AndroidManifest.xml'),
    );
  return Promise.all(manifestPaths.filter(existsSync).map(readManifest));
}

/** Generates both native projects in `directory` and returns the files that the checks read. */
export async function prebuildProjects(directory) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], directory);

  const getAndroidPath = (relativePath) => path.join(directory, 'android', relativePath);
  const { plist } = await XML.readXMLAsync({
    path: path.join(directory, 'ios/Hushgrade/Info.plist'),
  });
  return {
    android: {
      mainManifest: await readManifest(getAndroidPath('app/src/main/AndroidManifest.xml')),
      releaseManifest: await readManifest(getAndroidPath('app/src/release/AndroidManifest.xml')),
      libraryManifests: await readLibraryManifests(),
      gradleProperties: readFileSync(getAndroidPath('gradle.properties'), 'utf8'),
      buildFromSource: readJson(directory, 'package.json').expo.autolinking.android.buildFromSource,
      audioStreamSource: readFileSync(
        getAudioPath('android/src/main/java/expo/modules/audio/AudioStream.kt'),
        'utf8',
      ),
    },
    ios: {
      infoPlistKeys: plist.dict[0].key,
      infoPlistStrings: plist.dict[0].string,
      hasAudioPrebuilds: existsSync(getAudioPath('prebuilds')),
      audioStreamSource: readFileSync(getAudioPath('ios/AudioStream.swift'), 'utf8'),
    },
  };
}
