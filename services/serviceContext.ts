import type { Adapters } from '@/adapters/adapters';
import type { Database } from '@/db/database';

export interface ServiceContext extends Adapters {
  database: Database;
}
