import { build } from 'esbuild';
import { functionsBundle } from './lib/functionsBundle';
import { runScript } from './lib/script';

runScript(async () => {
  await build(functionsBundle('functions/src/index.ts', 'functions'));
  console.log('The functions are in functions/lib/.');
});
