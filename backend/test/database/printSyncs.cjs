// Loaded with --require into every thread, it prints each file that is synced.
const fs = require('node:fs');

const STDOUT = 1;
const {fsyncSync, openSync} = fs;
const names = new Map();

fs.openSync = (name, ...rest) => {
  const descriptor = openSync(name, ...rest);
  names.set(descriptor, name);
  return descriptor;
};

fs.fsyncSync = descriptor => {
  fsyncSync(descriptor);
  fs.writeSync(STDOUT, `synced ${names.get(descriptor)}\n`);
};

require('node:module').syncBuiltinESMExports();
