import {readdirSync} from 'node:fs';
import path from 'node:path';
import {describe} from 'node:test';
import {pathToFileURL} from 'node:url';
import prepareTemplateDatabase from './support/prepareTemplateDatabase';

const testFiles = ['domain/src', 'server/src', 'test/api']
  .flatMap(directory =>
    readdirSync(directory, {recursive: true}).map(name =>
      path.join(directory, name),
    ),
  )
  .filter(file => file.endsWith('.test.ts'))
  .sort();

const dropTemplateDatabase = await prepareTemplateDatabase();
// One process runs every file as a suite. `node --test` would load the server again for each, at 2.5 s a file.
for (const file of testFiles) {
  await describe(file, () => import(pathToFileURL(file).href));
}
await dropTemplateDatabase();
