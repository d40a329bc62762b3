import {randomUUID} from 'node:crypto';
import {cp, mkdtemp, rm} from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';

// With TEST_DATABASE_URL the whole suite runs on that server, else embedded.
export const serverUrl = process.env.TEST_DATABASE_URL;

export const scratchFolder = () =>
  mkdtemp(path.join(process.env.TEST_SCRATCH, 'folder-'));

export async function onServer(sql) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

// The settings, as environment variables, of a database with nothing in it.
export async function emptyDatabase() {
  const DATA_DIR = await scratchFolder();
  if (!serverUrl) {
    const template = path.join(process.env.TEST_SCRATCH, 'template');
    await cp(template, DATA_DIR, {recursive: true});
    return {env: {DATA_DIR}, remove: () => rm(DATA_DIR, {recursive: true})};
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onServer(`create database ${name}`);
  const url = Object.assign(new URL(serverUrl), {pathname: name});
  return {
    env: {DATA_DIR, DATABASE_URL: url.href},
    remove: () => onServer(`drop database ${name} with (force)`),
  };
}
