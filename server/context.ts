import type { DestinationStream, Logger } from 'pino';
import { parseConfig, type Config, type Environment } from './config';
import { createDatabase, type Database } from './database/connection';
import { createLogger } from './logging';

export interface ServerContext {
  config: Config;
  database: Database;
  logger: Logger;
  /** Returns epoch milliseconds. */
  getTime: () => number;
}

/** Throws if `environment` is invalid. Logs go to standard output by default. */
export function createContext(
  environment: Environment,
  logDestination?: DestinationStream,
): ServerContext {
  const config = parseConfig(environment);
  const logger = createLogger(config.LOG_LEVEL, logDestination);
  const database = createDatabase(config, logger);
  return { config, database, logger, getTime: Date.now };
}
