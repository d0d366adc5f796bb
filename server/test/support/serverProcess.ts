import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';

/** Runs `entryPath` with only `environment` until the test ends, collecting stdout and stderr. */
export function spawnServerProcess(entryPath, environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: { PORT: '0', ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk) => (output += chunk));
  }
  const exitResult = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  function stopProcess(signal = 'SIGTERM') {
    child.kill(signal);
    return exitResult;
  }

  onTestFinished(() => stopProcess('SIGKILL'));
  return { exitResult, stopProcess, getOutput: () => output };
}

export async function startServerProcess(entryPath, environment) {
  const { stopProcess, getOutput } = spawnServerProcess(entryPath, environment);
  const port = await vi.waitFor(() => {
    const match = /"port":(\d+)/.exec(getOutput());
    if (!match) throw new Error(`${entryPath} is not listening. Output: ${getOutput()}`);
    return match[1];
  }, 30_000);
  return { baseUrl: `http://127.0.0.1:${port}`, stopProcess };
}
