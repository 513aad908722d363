import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Channel, Param } from '../../src/domain/entities/channel';
import type { Recognition } from '../../src/domain/scan/scanTypes';

export interface ExpectedValue {
  channel: Channel;
  param: Param;
  value: number;
  /** Whether the engine read the value's digits. */
  isLegible: boolean;
}

export interface Sample {
  name: string;
  layout: string;
  engine: string;
  expected: ExpectedValue[];
  recognition: Recognition;
}

// Relative to the repository root, because the benchmark runs from a bundle.
const SAMPLE_DIRECTORY = path.join('test', 'fixtures', 'scan-samples');

export function loadSamples(): Sample[] {
  return readdirSync(SAMPLE_DIRECTORY).map((fileName) => ({
    name: path.basename(fileName, '.json'),
    ...JSON.parse(readFileSync(path.join(SAMPLE_DIRECTORY, fileName), 'utf8')),
  }));
}
