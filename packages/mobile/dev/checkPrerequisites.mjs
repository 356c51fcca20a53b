// Stops `npm run dev` with one line when the server cannot start at all.

import { existsSync } from 'node:fs';
import which from 'which';

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

if (!which.sync('poetry', { nothrow: true })) {
  exitWithMessage('Poetry is not on PATH. Install Python 3.12+ and Poetry 2.');
}
if (
  !existsSync(new URL('../../server/.venv', import.meta.url)) &&
  !process.env.VIRTUAL_ENV &&
  !process.env.CONDA_PREFIX
) {
  exitWithMessage(
    "The server's packages are missing. Run: poetry -C packages/server install"
  );
}
