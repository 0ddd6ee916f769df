import fs from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.dirname(require.resolve('../../package.json'));

export function hasProjectFile(relativePath) {
  return fs.existsSync(path.join(PROJECT_DIRECTORY, relativePath));
}

export function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}
