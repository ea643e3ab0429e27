import {serverOptions} from '../server/environment';
import {startServer} from '../server/start';

export async function run(): Promise<void> {
  const server = await startServer(serverOptions(process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, server.close);
  }
  console.log(`Planter Tracker server listening on ${server.url}`);
}
