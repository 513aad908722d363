import {
  AMPLITUDE_PARAMS,
  CHANNELS,
  toFieldKey,
  type Channel,
  type FieldKey,
  type Param,
} from '../../entities/channel';

type FieldValues = ReadonlyMap<FieldKey, number>;

// These limits detect lost or added digits. They are far outside every reference range and diagnose nothing.
const MIN_TIME_SECONDS = { ct: 20, cft: 10 };
const MAX_GROWTH_FACTOR = 2;
const MAX_GROWTH_MARGIN_MM = 5;
const MAX_DECLINE_WITHOUT_LYSIS_MM = 2;
const MAX_ML_WITHOUT_LYSIS_PERCENT = 15;
// Outside FIBTEM, one digit with no other amplitude to confirm it has usually lost its first digit.
const MIN_UNCONFIRMED_AMPLITUDE_MM = 10;
// CFT is the time to reach this amplitude.
const CFT_AMPLITUDE_MM = 20;

function getMaxNextAmplitude(amplitudeMm: number): number {
  return MAX_GROWTH_FACTOR * amplitudeMm + MAX_GROWTH_MARGIN_MM;
}

function findChannelContradictions(values: FieldValues, channel: Channel): Param[] {
  // A comparison with NaN is false, so a missing value contradicts nothing.
  const getValue = (param: Param) => values.get(toFieldKey(channel, param)) ?? NaN;
  const maxA10 = getMaxNextAmplitude(getValue('a5'));
  const maxMcf = getMaxNextAmplitude(getValue('a10'));
  const hasLysis = getValue('ml') > MAX_ML_WITHOUT_LYSIS_PERCENT;

  const params: Param[] = [];
  if (getValue('ct') < MIN_TIME_SECONDS.ct) params.push('ct');
  if (getValue('cft') < MIN_TIME_SECONDS.cft) params.push('cft');
  if (getValue('a5') > getValue('mcf') || getValue('mcf') > getMaxNextAmplitude(maxA10))
    params.push('a5', 'mcf');
  if (getValue('a10') > getValue('mcf') || getValue('mcf') > maxMcf) params.push('a10', 'mcf');
  if (getValue('a10') > maxA10) params.push('a5', 'a10');
  if (!hasLysis && getValue('a5') > getValue('a10') + MAX_DECLINE_WITHOUT_LYSIS_MM) params.push('a5', 'a10');
  if (getValue('cft') > 0 && getValue('mcf') < CFT_AMPLITUDE_MM) params.push('cft', 'mcf');
  const amplitudeParams = AMPLITUDE_PARAMS.filter((param) => getValue(param) >= 0);
  if (channel !== 'FIBTEM' && amplitudeParams.length === 1) {
    params.push(...amplitudeParams.filter((param) => getValue(param) < MIN_UNCONFIRMED_AMPLITUDE_MM));
  }
  return params;
}

/** FIBTEM is EXTEM without platelets, so its clot cannot be firmer. */
function findFibtemContradictions(values: FieldValues): FieldKey[] {
  return AMPLITUDE_PARAMS.flatMap((param) => {
    const fibtemKey = toFieldKey('FIBTEM', param);
    const extemKey = toFieldKey('EXTEM', param);
    return (values.get(fibtemKey) ?? NaN) > (values.get(extemKey) ?? NaN) ? [fibtemKey, extemKey] : [];
  });
}

/** The fields whose values are implausible, alone or together. Either side of a pair may be the wrong one. */
export function findContradictions(values: FieldValues): Set<FieldKey> {
  const channelFieldKeys = CHANNELS.flatMap((channel) =>
    findChannelContradictions(values, channel).map((param) => toFieldKey(channel, param)),
  );
  return new Set([...channelFieldKeys, ...findFibtemContradictions(values)]);
}
