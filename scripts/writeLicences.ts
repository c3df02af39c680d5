/**
 * Usage: npm run write:licences, after build:engine and check:bundles. Lists the packages in the
 * engine's and the phones' bundles, and the direct dependencies, which bring the native code.
 */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import appManifest from '../package.json';
import type { LicenceCatalog } from '../src/features/settings/licences/LicenceCatalog';
import { ENGINE_INPUTS_DIRECTORY, PHONE_EXPORT_DIRECTORY } from './engine/enginePaths';

const OUTPUT_PATH = 'assets/licences.json';
const PACKAGE_DIRECTORY_PATTERN = /^\/?(node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+)/;
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;
/** The @jsquash packages keep their codec's own licence in a subdirectory. */
const LICENCE_SUBDIRECTORIES = ['.', 'codec'];

interface PackageManifest {
  readonly name: string;
  readonly license?: string;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(directory, name));
}

function listPackageDirectories(): string[] {
  const sourcePaths = [
    ...Object.keys(appManifest.dependencies).map((name) => `node_modules/${name}`),
    ...listFiles(ENGINE_INPUTS_DIRECTORY, '.json').flatMap((filePath) =>
      readJson<string[]>(filePath),
    ),
    ...listFiles(PHONE_EXPORT_DIRECTORY, '.map').flatMap(
      (filePath) => readJson<{ sources: string[] }>(filePath).sources,
    ),
  ];
  const directories = sourcePaths.flatMap(
    (sourcePath) => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[1] ?? [],
  );
  return [...new Set(directories)].sort();
}

/** Joins the lines of each paragraph, so that the text wraps to the screen. */
function unwrapText(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '')
    .join('\n');
}

function readLicenceTexts(packageDirectory: string): string[] {
  return LICENCE_SUBDIRECTORIES.map((name) => path.join(packageDirectory, name))
    .filter(existsSync)
    .flatMap((directory) =>
      readdirSync(directory)
        .filter((name) => LICENCE_FILE_PATTERN.test(name))
        .sort()
        .map((name) => unwrapText(readFileSync(path.join(directory, name), 'utf8'))),
    );
}

function createCatalog(): LicenceCatalog {
  const packagesByName = new Map<string, { licence: string; texts: string[] }>();
  for (const directory of listPackageDirectories()) {
    const { name, license } = readJson<PackageManifest>(path.join(directory, 'package.json'));
    if (typeof license !== 'string' || /\bA?GPL/.test(license)) {
      throw new Error(`${name} must declare a licence other than the GPL, received "${license}"`);
    }
    packagesByName.set(name, { licence: license, texts: readLicenceTexts(directory) });
  }
  const entries = [...packagesByName].sort(([first], [second]) => (first < second ? -1 : 1));
  const texts = [...new Set(entries.flatMap(([, entry]) => entry.texts))];
  return {
    packages: entries.map(([name, entry]) => ({
      name,
      licence: entry.licence,
      textIndices: entry.texts.map((text) => texts.indexOf(text)),
    })),
    texts,
  };
}

const catalog = createCatalog();
writeFileSync(OUTPUT_PATH, `${JSON.stringify(catalog, null, 2)}\n`);
console.log(`${OUTPUT_PATH}: ${catalog.packages.length} packages`);
