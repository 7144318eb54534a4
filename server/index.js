import { readConfig } from './config.js';
import { startServer } from './startServer.js';

try {
  await startServer(readConfig(process.env));
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
