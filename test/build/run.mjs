import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function npx(args, cwd = '.') {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync('npx', args, {
    cwd,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

export function temporaryFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'go-oclock-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  return folder;
}
