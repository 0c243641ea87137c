import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { formatLicenseText } from './licenseText';

const OUTPUT_DIRECTORY = 'src/generated';
/** Packages that run on the server or at build time, and so are not part of the app. */
const EXCLUDED_PACKAGES =
  /^(fastify|@fastify\/|pg$|jose$|tsx$|@types\/|@babel\/(?!runtime)|@expo\/|@react-native(-community)?\/(cli|codegen|community-cli|gradle)|metro|sharp$)/;

interface Manifest {
  version: string;
  license?: string;
  dependencies?: Record<string, string>;
}

const licenseByName = new Map<
  string,
  { name: string; version: string; license: string; text: string }
>();

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

function collectLicenses(parentDirectory: string): void {
  for (const name of Object.keys(
    readManifest(parentDirectory).dependencies ?? {},
  )) {
    const directory = [parentDirectory, '.']
      .map(root => join(root, 'node_modules', name))
      .find(existsSync);
    if (!directory || licenseByName.has(name) || EXCLUDED_PACKAGES.test(name)) {
      continue;
    }
    const { version, license = 'See text' } = readManifest(directory);
    const fileName = readdirSync(directory).find(entry =>
      /^licen[cs]e([.-]|$)/i.test(entry),
    );
    const text = fileName
      ? formatLicenseText(readFileSync(join(directory, fileName), 'utf8'))
      : `Distributed under the ${license} license.`;
    licenseByName.set(name, { name, version, license, text });
    collectLicenses(directory);
  }
}

collectLicenses('.');
const licenses = [...licenseByName.keys()]
  .sort()
  .map(name => licenseByName.get(name));
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
  join(OUTPUT_DIRECTORY, 'licenses.json'),
  JSON.stringify(licenses),
);
