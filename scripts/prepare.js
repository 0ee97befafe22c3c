import { build } from './build.js';

// A store build installs the project too, and needs neither the server nor the web app.
if (!process.env.EAS_BUILD) await build();
