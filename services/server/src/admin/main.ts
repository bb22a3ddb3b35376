import { runAdmin } from './program';

process.exitCode = await runAdmin(process.argv.slice(2), process.env, process);
