import type { Repositories } from '../../src/ports/Repositories';

export type Seed = (repositories: Repositories) => Promise<void>;
