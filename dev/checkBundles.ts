import { findDevTraces } from './devTraces';

const folders = process.argv.slice(2);
const traces = folders.length > 0 ? folders.flatMap(findDevTraces) : ['Name the folders to check'];

console.log(traces.join('\n') || `No stand-in or test login in ${folders.join(', ')}`);
process.exitCode = traces.length > 0 ? 1 : 0;
