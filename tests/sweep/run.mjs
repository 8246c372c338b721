import { runOnHermes, runOnNode } from '../../scripts/hermes.mjs';

const output = (process.argv.includes('hermes') ? runOnHermes : runOnNode)('tests/sweep/sweep.js');
console.log(output);
if (!/^0 faults/m.test(output)) process.exit(1);
