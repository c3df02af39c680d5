/**
 * Usage: npm run write:licences, after build:engine and check:bundles. Lists the packages in the
 * engine's and the phones' bundles, the direct dependencies, and the native libraries they bring.
 */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import appManifest from '../package.json';
import type {
  LicenceCatalog,
  LicensedPackage,
} from '../src/features/settings/licences/LicenceCatalog';
import { ENGINE_INPUTS_DIRECTORY, PHONE_EXPORT_DIRECTORY } from './engine/enginePaths';
import { NATIVE_LIBRARIES, type NativeLibrary } from './licences/nativeLibraries';

const OUTPUT_PATH = 'assets/licences.json';
const PACKAGE_DIRECTORY_PATTERN = /^\/?(node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+)/;
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;
/** The @jsquash packages keep their codec's own licence in a subdirectory. */
const LICENCE_SUBDIRECTORIES = ['.', 'codec'];

interface PackageManifest {
  readonly name: string;
  readonly license?: string;
}

type LicenceEntry = Omit<LicensedPackage, 'textIndices'> & { readonly texts: readonly string[] };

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

function readPackageEntry(directory: string): LicenceEntry {
  const { name, license } = readJson<PackageManifest>(path.join(directory, 'package.json'));
  if (typeof license !== 'string' || /\bA?GPL/.test(license)) {
    throw new Error(`${name} must declare a licence other than the GPL, received "${license}"`);
  }
  const url = `https://www.npmjs.com/package/${name}`;
  return { name, licence: license, url, texts: readLicenceTexts(directory) };
}

function readLibraryEntry({ name, licence, repository, textPaths }: NativeLibrary): LicenceEntry {
  const texts = textPaths.map((textPath) => unwrapText(readFileSync(textPath, 'utf8')));
  return { name, licence, url: `https://github.com/${repository}`, texts };
}

function createCatalog(): LicenceCatalog {
  // Two installed versions of a package give one entry.
  const packageEntries = new Map(
    listPackageDirectories()
      .map(readPackageEntry)
      .map((entry) => [entry.name, entry]),
  );
  const entries = [...packageEntries.values(), ...NATIVE_LIBRARIES.map(readLibraryEntry)].sort(
    (first, second) => (first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1),
  );
  const distinctTexts = [...new Set(entries.flatMap(({ texts }) => texts))];
  return {
    packages: entries.map(({ texts, ...entry }) => ({
      ...entry,
      textIndices: texts.map((text) => distinctTexts.indexOf(text)),
    })),
    texts: distinctTexts,
  };
}

const catalog = createCatalog();
writeFileSync(OUTPUT_PATH, `${JSON.stringify(catalog, null, 2)}\n`);
console.log(`${OUTPUT_PATH}: ${catalog.packages.length} packages`);
