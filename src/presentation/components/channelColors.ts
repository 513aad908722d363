import type { ColorName } from '../../design-system';
import type { Channel } from '../../domain/entities/channel';

export const CHANNEL_COLORS: Record<Channel, ColorName> = {
  EXTEM: 'seriesBlue',
  INTEM: 'seriesTeal',
  FIBTEM: 'seriesMagenta',
  APTEM: 'seriesViolet',
  HEPTEM: 'seriesOlive',
};
