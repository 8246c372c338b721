import { hasHermes, runOnHermes } from '../../scripts/hermes.mjs';

if (hasHermes) {
  const output = runOnHermes('tests/hermes/exact.js');
  console.log(output);
  if (!/ passed, 0 failed/.test(output)) process.exit(1);
} else {
  console.warn('SKIPPED: Hermes has no build for Linux on this processor.');
}
