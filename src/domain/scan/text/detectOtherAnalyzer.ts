import { CHANNELS } from '../../entities/channel';

const CLOTPRO_PATTERN = /\b(?:(?:ex|in|fib|ap|hi|tpa|rvv|eca|na)- ?|(?:ex|fib|tpa|rvv) ?)test|clot ?pro\b/gi;
const TEG_PATTERN = /\b(?:CKH?|CRT|CFF|TEG|LY30|Rapid ?TEG)(?![A-Za-z])/g;
const ROTEM_PATTERN = new RegExp(CHANNELS.join('|'), 'i');

function countDistinctMatches(text: string, pattern: RegExp): number {
  return new Set((text.match(pattern) ?? []).map((name) => name.toUpperCase())).size;
}

/** Beside a ROTEM channel one name is not enough: CK is also creatine kinase on a laboratory report. */
export function detectOtherAnalyzer(text: string): 'teg' | 'clotpro' | null {
  const minNameCount = ROTEM_PATTERN.test(text) ? 2 : 1;
  if (countDistinctMatches(text, CLOTPRO_PATTERN) >= minNameCount) return 'clotpro';
  return countDistinctMatches(text, TEG_PATTERN) >= minNameCount ? 'teg' : null;
}
