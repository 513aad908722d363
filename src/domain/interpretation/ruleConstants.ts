// Thresholds of the rules themselves. Reference limits come from the range set in use.
// docs/clinical-rules.md gives the source of each value.

/** APTEM confirms lysis when its MCF exceeds the EXTEM MCF by at least this much. */
export const APTEM_MCF_GAIN_MM = 5;
/** Lysis is marked from this EXTEM ML, with or without APTEM. */
export const MARKED_LYSIS_PERCENT = 50;

/** A heparin effect is marked when HEPTEM CT is at least this much shorter than INTEM CT. */
export const HEPARIN_SHORTENING_PERCENT = 25;
/** From this INTEM CT ÷ HEPTEM CT, protamine is advised and heparin masks a factor deficit. */
export const PROTAMINE_CT_RATIO = 1.25;

/** An amplitude under this percentage of its low limit is marked. */
export const MARKED_AMPLITUDE_PERCENT = 60;

/** A factor deficit is marked from this multiple of the EXTEM CT high limit. */
export const MARKED_CT_MULTIPLE = 1.5;
/** Replaces `MARKED_CT_MULTIPLE` with a fibrinogen deficit, which also prolongs CT. */
export const MARKED_CT_MULTIPLE_WITH_LOW_FIBRINOGEN = 2;

/** Hypercoagulability is marked when MCF is high in at least this many channels. */
export const MARKED_HYPERCOAGULABLE_CHANNEL_COUNT = 2;

/** CFT ends at this amplitude, so a clot with a lower MCF has no CFT. */
export const CFT_AMPLITUDE_MM = 20;

/** A weight under this selects the pediatric set. */
export const PEDIATRIC_RANGE_SET_WEIGHT_KG = 30;
/** A weight over this is probably a typo when the pediatric set is in use. */
export const MAX_PLAUSIBLE_PEDIATRIC_WEIGHT_KG = 60;
