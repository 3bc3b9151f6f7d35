import type { Database } from '../database/database';
import type { AppPlatform } from '../platform/types';

/** The first argument of an operation that needs storage and the phone. */
export interface ServiceContext {
  database: Database;
  platform: AppPlatform;
}
