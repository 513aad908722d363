// docs/clinical-rules.md gives the source of each value.

/** Adult doses apply from this weight, and child doses under it. */
export const ADULT_DOSING_WEIGHT_KG = 40;

export const ADULT_FIBRINOGEN_STEP_GRAMS = 0.5;
export const CHILD_FIBRINOGEN_STEP_GRAMS = 0.01;
/** A dose above this is shown with the usual first dose. */
export const HIGH_FIBRINOGEN_DOSE_GRAMS = 6;
export const USUAL_FIRST_FIBRINOGEN_DOSE_GRAMS = { min: 3, max: 4 } as const;
export const CRYOPRECIPITATE_UNITS_PER_GRAM = 5;

export const FIBTEM_A5_GOAL_MM = 12;
export const OBSTETRIC_FIBTEM_A5_GOAL_MM = 16;

/** Adult pooled or apheresis doses to give before the test is repeated. */
export const MAX_FIRST_PLATELET_UNITS = 2;
export const CHILD_PLATELET_MILLILITERS_PER_KG = 10;
/** About one adult dose. */
export const MAX_CHILD_PLATELET_MILLILITERS = 300;
