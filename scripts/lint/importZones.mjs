import { existsSync, readdirSync } from 'node:fs';

const ENGINE_PUBLIC_DIRECTORIES = ['client', 'protocol'];

/** For each layer, the layers that it may import besides `core`. */
const ALLOWED_LAYERS = {
  features: ['ui', 'storage', 'engine', 'i18n', 'platform'],
  ui: ['i18n', 'platform'],
  storage: ['platform'],
  engine: ['platform'],
  i18n: [],
  platform: [],
  core: [],
};

function listDirectories(path) {
  return existsSync(path)
    ? readdirSync(path, { withFileTypes: true })
        .filter((entry) => entry.isDirectory())
        .map((entry) => entry.name)
    : [];
}

const layerZones = Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [...new Set([layer, 'core', ...allowedLayers])].map((name) => `./${name}`),
  message: `src/${layer} may import only: ${['core', ...allowedLayers].join(', ')}.`,
}));

const featureNames = listDirectories('src/features');
const featureZones = featureNames.map((featureName) => ({
  target: `./src/features/${featureName}`,
  from: './src/features',
  except: [`./${featureName}`, ...featureNames.map((name) => `./${name}/index.ts`)],
  message: 'Import another feature through its index.ts.',
}));

const algorithmDirectories = listDirectories('src/engine')
  .filter((name) => !ENGINE_PUBLIC_DIRECTORIES.includes(name))
  .map((name) => `./src/engine/${name}`);

export const IMPORT_ZONES = [
  ...layerZones,
  ...featureZones,
  {
    target: ['./src/app', './src/features', './src/engine/client', './src/engine/protocol'],
    from: './src/engine',
    except: ENGINE_PUBLIC_DIRECTORIES.map((name) => `./${name}`),
    message: 'Code that runs in Hermes reaches the engine through its client and protocol.',
  },
  {
    target: algorithmDirectories,
    from: ['./src/platform', './src/engine/client'],
    message: 'Engine algorithms import only core, the protocol and libraries.',
  },
  {
    target: ['./src', './index.tsx'],
    from: ['./dev', './test', './bench', './scripts'],
    message: 'The phone app must work without the development tooling.',
  },
];
