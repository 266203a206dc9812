// Worker threads do not inherit the TypeScript loader of the main thread.
import { register } from 'tsx/esm/api';

register();

const { default: runTask } = await import('../src/gateways/workerEntry.ts');

export default runTask;
