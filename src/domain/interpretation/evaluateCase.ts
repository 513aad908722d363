import { calculateDoses } from '../dosing/calculateDoses';
import type { CaseInput, Evaluation } from '../entities/evaluation';
import { findCaseNotes } from './findCaseNotes';
import { findOutOfRangeFields } from './findOutOfRangeFields';
import { findTypoPrompts } from './findTypoPrompts';
import { readAmplitude } from './measurement';
import { assessFactorDeficit } from './patterns/assessFactorDeficit';
import { assessFibrinogenDeficit } from './patterns/assessFibrinogenDeficit';
import { assessHeparinEffect } from './patterns/assessHeparinEffect';
import { assessHypercoagulability } from './patterns/assessHypercoagulability';
import { assessHyperfibrinolysis } from './patterns/assessHyperfibrinolysis';
import { assessPlateletDeficit } from './patterns/assessPlateletDeficit';

/** Applies every rule of docs/clinical-rules.md to one test. */
export function evaluateCase(input: CaseInput): Evaluation {
  const lysis = assessHyperfibrinolysis(input);
  const heparin = assessHeparinEffect(input);
  const fibrinogen = assessFibrinogenDeficit(input);
  const hasHeparinEffect = heparin.finding !== undefined;
  const hasFibrinogenDeficit = fibrinogen.finding !== undefined;
  const platelets = assessPlateletDeficit(input, { hasLysis: lysis.finding !== undefined });
  const factors = assessFactorDeficit(input, { hasHeparinEffect, hasFibrinogenDeficit });

  const outcomes = [lysis, heparin, fibrinogen, platelets, factors, assessHypercoagulability(input)];
  const findings = outcomes.flatMap((outcome) => outcome.finding ?? []);
  const evidenceFields = findings.flatMap((finding) => finding.evidence);

  return {
    findings,
    notAssessable: outcomes.flatMap((outcome) => outcome.notAssessable ?? []),
    doses: calculateDoses(input, {
      hasFibrinogenDeficit,
      plateletDeficitAmplitude: platelets.finding ? readAmplitude(input, 'EXTEM') : null,
    }),
    caseNotes: findCaseNotes(input, { hasHeparinEffect }),
    otherOutOfRangeFields: findOutOfRangeFields(input.channels, input.rangeSet).filter(
      (fieldKey) => !evidenceFields.includes(fieldKey),
    ),
    typoPrompts: findTypoPrompts(input),
  };
}
