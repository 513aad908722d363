import { CHANNELS } from '../../entities/channel';
import { createRule, type ChannelToken, type TokenRule } from './token';

const UNSUPPORTED_CHANNEL: ChannelToken = { kind: 'channel', channel: null, isMisread: false };
const ANY_CHANNEL = `(?:${CHANNELS.join('|')})`;
// The reagent type in `EXTEM S` and `EXTEM C`.
const REAGENT_SUFFIX = '(?:_[sc](?![a-z]))?';

/** Matches `name` with one character replaced or dropped, or with its final M read as `rn`. */
function createMisreadSource(name: string): string {
  const stem = name.slice(0, -1);
  const variants = stem
    .split('')
    .map((_, index) => `${name.slice(0, index)}[a-z0-9]?${name.slice(index + 1)}`);
  return [`${stem}rn`, ...variants, `${stem}[nhw]`].join('|');
}

const MISREAD_SOURCE = CHANNELS.map(createMisreadSource).join('|');
const MISREAD_PATTERNS = CHANNELS.map((channel) => ({
  channel,
  pattern: new RegExp(`^(?:${createMisreadSource(channel)})$`, 'i'),
}));

function createMisreadToken([, name = '']: RegExpExecArray): ChannelToken {
  const [first, second] = MISREAD_PATTERNS.filter(({ pattern }) => pattern.test(name));
  // `PTEM` is the end of both APTEM and HEPTEM.
  if (!first || second || /^ptem$/i.test(name)) return UNSUPPORTED_CHANNEL;
  return { kind: 'channel', channel: first.channel, isMisread: true };
}

export const CHANNEL_RULES: TokenRule[] = [
  // `INTEM with heparinase` describes HEPTEM.
  createRule(`(?:ex|in)tem_(?:\\+|with|plus|con|avec)_(?:aprot|hepar|c[iy]toc|tranex)[a-z]*`, {
    kind: 'ignored',
  }),
  createRule(`${ANY_CHANNEL}(?:_(?:[,/+&]|and|y|et|vs)_${ANY_CHANNEL})+`, UNSUPPORTED_CHANNEL),
  ...CHANNELS.map((channel) =>
    createRule(`${channel.slice(0, -3)}[- ]?tem${REAGENT_SUFFIX}`, {
      kind: 'channel',
      channel,
      isMisread: false,
    }),
  ),
  createRule('(?:na|eca|na-?hep|tpa|ara|adp|trap)-?tem|(?:ex|in|fib|ap|hi)-?_test', UNSUPPORTED_CHANNEL),
  createRule(`(?!item)(${MISREAD_SOURCE})${REAGENT_SUFFIX}`, createMisreadToken),
];
