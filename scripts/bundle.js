// Builds both release bundles and compiles them with hermesc. Needs neither platform's SDK.
const fs = require('fs');
const path = require('path');
const { exitWithError, runCommand } = require('./support/commands');
const { ROOT_DIRECTORY } = require('./support/environment');
const { findDevelopmentModules } = require('./support/releaseModules');

const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };
// React Native depends on the compiler version that matches its Hermes runtime.
const HERMESC_PACKAGE_PATH = require.resolve('hermes-compiler/package.json', {
  paths: [path.dirname(require.resolve('react-native/package.json'))],
});
const HERMESC_PATH = path.join(
  path.dirname(HERMESC_PACKAGE_PATH),
  `hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`,
);

function buildBundle(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  fs.mkdirSync(outputDirectory, { recursive: true });

  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const developmentModules = findDevelopmentModules(
    sources.map(source => path.relative(ROOT_DIRECTORY, source)),
  );
  if (developmentModules.length > 0) {
    const moduleList = developmentModules.join(', ');
    exitWithError(
      `The ${platform} bundle contains development modules: ${moduleList}`,
    );
  }

  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const sizeKb = Math.round(fs.statSync(bytecodePath).size / 1000);
  console.log(
    `${platform}: ${sources.length} modules, none for development, ${sizeKb} kB of bytecode`,
  );
}

buildBundle('android');
buildBundle('ios');
