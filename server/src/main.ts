import { ConfigError, loadConfig } from './config';
import { createDependencies } from './dependencies';
import { createLogger } from './logger';
import { startServer } from './server';

/** Shorter than the 10 s after which Docker sends SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 8000;

async function runServer(): Promise<void> {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);

  // Node's default handler prints the whole error, including a failed query's values.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Server stopped by an error');
    process.exit(1);
  });

  const server = await startServer(createDependencies(config, logger));

  let isStopping = false;
  async function stopServer(signal: NodeJS.Signals): Promise<void> {
    if (isStopping) {
      return;
    }
    isStopping = true;
    logger.info({ signal }, 'Server stopping');
    setTimeout(() => {
      logger.warn({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    await server.stop();
    logger.info('Server stopped');
    process.exit(0);
  }
  process.on('SIGINT', stopServer);
  process.on('SIGTERM', stopServer);

  logger.info({ port: server.port }, 'Server listening');
}

try {
  await runServer();
} catch (error) {
  if (!(error instanceof ConfigError)) {
    throw error;
  }
  console.error(error.message);
  process.exitCode = 1;
}
