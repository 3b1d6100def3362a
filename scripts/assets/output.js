import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const REPOSITORY_ROOT = fileURLToPath(new URL('../..', import.meta.url));

export async function readJsonAsset(relativePath) {
  return JSON.parse(
    await readFile(path.join(REPOSITORY_ROOT, relativePath), 'utf8'),
  );
}

/** Writes `content` to `relativePath`, which is resolved against the repository root. */
export async function writeAsset(relativePath, content) {
  const outputPath = path.join(REPOSITORY_ROOT, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, content);
}
