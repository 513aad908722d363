import { randomUUID } from 'node:crypto';
import { createRepositories } from '../../src/adapters/storage/createRepositories';
import { createFakeScanServices } from './createFakeScanServices';

export function createFakeServices(storage) {
  return {
    appVersion: '1.2.3',
    createId: randomUUID,
    repositories: createRepositories(storage),
    haptics: { playLightImpact: jest.fn() },
    connectivity: { isOnline: jest.fn().mockResolvedValue(true) },
    linkOpener: { open: jest.fn().mockResolvedValue(undefined) },
    reportSharing: {
      shareImage: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      deleteExpiredImages: jest.fn().mockResolvedValue(undefined),
    },
    ...createFakeScanServices(),
  };
}
