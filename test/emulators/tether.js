// node tether.js READY_TEXT COMMAND ARGS...
// Runs the emulators, and stops them cleanly once its input closes, which it also does when its parent is killed.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const [readyText, command, ...args] = process.argv.slice(2);
const child = spawn(command, args, { stdio: ['ignore', 'pipe', 'pipe'] });
child.on('close', () => process.stdin.destroy());
// Nobody reads this after the parent has died.
process.stdout.on('error', () => {});

const ready = new Promise((resolve) => {
  for (const stream of [child.stdout, child.stderr]) {
    createInterface(stream).on('line', (line) => {
      process.stdout.write(`${line}\n`);
      if (line.includes(readyText)) resolve();
    });
  }
});

// Interrupted while starting, the CLI saves half-imported data over the whole, and can leave Java running.
Promise.all([ready, once(process.stdin.resume(), 'end')]).then(() => child.kill('SIGINT'));
