// Exports the app: `node scripts/export.mjs web android ios`. The web build goes to dist/, the others to build/.
import { execSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { hasHermes } from './hermes.mjs';

const MAX_PHONE_BYTES = 7_000_000;

function folderBytes(folder) {
  const files = readdirSync(folder, { recursive: true }).map((name) => statSync(path.join(folder, name)));
  return files.reduce((sum, file) => sum + (file.isFile() ? file.size : 0), 0);
}

for (const platform of process.argv.slice(2)) {
  const folder = platform === 'web' ? 'dist' : path.join('build', platform);
  execSync(`npx expo export -p ${platform} --output-dir ${folder}${hasHermes ? '' : ' --no-bytecode'}`, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const bytes = folderBytes(folder);
  console.log(`${folder}: ${(bytes / 1e6).toFixed(2)} MB with assets`);
  if (platform !== 'web' && bytes > MAX_PHONE_BYTES) throw new Error(`The ${platform} bundle is over 7 MB`);
}
