import type { Seed } from './Seed';

export const HISTORY_SEEDS: Record<string, Seed> = {};
