import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compileModsAsync, XML } from 'expo/config-plugins';

import withOfflineRelease from './withOfflineRelease';
import withoutDeviceTransfer from './withoutDeviceTransfer';

const INTERNET_NODE = { $: { 'android:name': 'android.permission.INTERNET' } };
const MAIN_MANIFEST = {
  manifest: {
    'uses-permission': INTERNET_NODE,
    application: { $: { 'android:name': '.MainApplication' } },
  },
};

let projectRoot;

const getSourcePath = (relativePath) => path.join(projectRoot, 'android/app/src', relativePath);
const readXml = (relativePath) => XML.readXMLAsync({ path: getSourcePath(relativePath) });
const createRemovalNode = (name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } });

beforeAll(async () => {
  projectRoot = await mkdtemp(path.join(tmpdir(), 'hushgrade-plugins-'));
  await XML.writeXMLAsync({ path: getSourcePath('main/AndroidManifest.xml'), xml: MAIN_MANIFEST });
  const config = withoutDeviceTransfer(withOfflineRelease({ name: 'App', slug: 'app' }));
  await compileModsAsync(config, { projectRoot, platforms: ['android'] });
});

afterAll(() => rm(projectRoot, { recursive: true }));

describe('withOfflineRelease', () => {
  test('removes the network permissions in the release manifest', async () => {
    const { manifest } = await readXml('release/AndroidManifest.xml');
    expect(manifest['uses-permission']).toEqual([
      createRemovalNode('android.permission.INTERNET'),
      createRemovalNode('android.permission.ACCESS_NETWORK_STATE'),
    ]);
  });

  test('removes the ML Kit download request in the release manifest', async () => {
    const { manifest } = await readXml('release/AndroidManifest.xml');
    expect(manifest.application[0]['meta-data']).toEqual([
      createRemovalNode('com.google.mlkit.vision.DEPENDENCIES'),
    ]);
  });

  test('keeps INTERNET in the main manifest for debug builds', async () => {
    const { manifest } = await readXml('main/AndroidManifest.xml');
    expect(manifest['uses-permission']).toEqual([INTERNET_NODE]);
  });
});

describe('withoutDeviceTransfer', () => {
  test('references the rules from the main manifest', async () => {
    const { manifest } = await readXml('main/AndroidManifest.xml');
    expect(manifest.application[0].$['android:dataExtractionRules']).toBe(
      '@xml/data_extraction_rules',
    );
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes the database from %s', async (mode) => {
    const xml = await readXml('main/res/xml/data_extraction_rules.xml');
    expect(xml['data-extraction-rules'][mode]).toEqual([
      { exclude: [{ $: { domain: 'database', path: '.' } }] },
    ]);
  });
});
