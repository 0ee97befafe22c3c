// Runs Node with this program's arguments, and a throwaway PostgreSQL server in TEST_DATABASE_URL.
import { spawnSync } from 'node:child_process';
import { startCluster } from './postgres-cluster';

// No test stops this server, so nothing has to reach the disk.
const cluster = await startCluster(['max_connections=300', 'fsync=off']);
process.on('SIGINT', () => undefined);
const { status } = spawnSync(process.execPath, ['--import', 'tsx', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: cluster.url },
});
cluster.remove();
process.exit(status ?? 1);
