import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

// Makes both release bundles as Gradle and Xcode do, but without their SDKs.
// That catches an import or a syntax that only the browser accepts.
const {resolve} = createRequire(import.meta.url);

const HERMESC = path.join(
  path.dirname(resolve('hermes-compiler/package.json')),
  'hermesc',
  {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'}[
    process.platform
  ],
  'hermesc',
);

const CLI = path.join(
  path.dirname(resolve('react-native/package.json')),
  'cli.js',
);

const run = (program, ...args) =>
  execFileSync(program, args, {stdio: ['ignore', 'ignore', 'inherit']});

function bundle(platform) {
  const script = `build/${platform}.js`;
  const bytecode = `build/${platform}.hbc`;
  run(
    process.execPath,
    CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--assets-dest=build/${platform}`,
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
  );
  const {sources} = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
  if (sources.some(source => source.split(path.sep).includes('standIn'))) {
    throw new Error(`The ${platform} bundle holds the API's stand-in.`);
  }
  run(HERMESC, '-emit-binary', '-O', '-w', '-out', bytecode, script);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${bytecode}: ${sources.length} modules, ${megabytes} MB`);
}

mkdirSync('build', {recursive: true});
['android', 'ios'].forEach(bundle);
