import Metro from 'metro';

import {
  getRelativePath,
  PROJECT_ROOT,
  resolveProjectPath,
} from '../project.mjs';

// The app loads these only through import(), so none is evaluated at startup.
const LAZY_PACKAGE_NAMES = [
  '@shopify/react-native-skia',
  'papaparse',
  'react-native-calendars',
  'zod',
];

export async function checkLazyImports(platform) {
  const entryPath = resolveProjectPath('index.js');
  const graph = await buildDependencyGraph(entryPath, platform);
  const importChains = findStaticImportChains(graph, entryPath);

  const violations = [];
  for (const packageName of LAZY_PACKAGE_NAMES) {
    const importChain = importChains.find(chain =>
      chain.at(-1).includes(`node_modules/${packageName}/`),
    );
    if (importChain) {
      violations.push(
        `${packageName} is imported statically: ${importChain.join(' -> ')}`,
      );
    }
  }
  if (violations.length > 0) {
    throw new Error(violations.join('\n'));
  }
  return `${importChains.length} of ${graph.dependencies.size} modules are imported statically`;
}

async function buildDependencyGraph(entryPath, platform) {
  const config = await Metro.loadConfig({cwd: PROJECT_ROOT});
  const silentReporter = {update() {}};
  return Metro.buildGraph(
    {...config, reporter: silentReporter},
    {entries: [entryPath], platform, dev: false},
  );
}

/**
 * Returns one chain of relative paths for each module that `entryPath` reaches
 * without import(). Each chain starts at `entryPath` and ends at that module.
 */
function findStaticImportChains(graph, entryPath) {
  const chainsByPath = new Map([[entryPath, [getRelativePath(entryPath)]]]);

  // Breadth-first search: the loop also visits the entries that it adds.
  for (const [modulePath, chain] of chainsByPath) {
    for (const importPath of getStaticImportPaths(graph, modulePath)) {
      if (!chainsByPath.has(importPath)) {
        chainsByPath.set(importPath, [...chain, getRelativePath(importPath)]);
      }
    }
  }
  return [...chainsByPath.values()];
}

function getStaticImportPaths(graph, modulePath) {
  const {dependencies} = graph.dependencies.get(modulePath);
  // An optional dependency that is not installed has no absolutePath.
  return [...dependencies.values()]
    .filter(({absolutePath, data}) => absolutePath && !data.data.asyncType)
    .map(({absolutePath}) => absolutePath);
}
