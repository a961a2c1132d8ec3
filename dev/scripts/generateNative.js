import { writeNativeProjects } from './nativeProjects.js';
import { runScript } from './processes.js';

await runScript(writeNativeProjects);
