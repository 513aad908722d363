export const SOURCE_GROUPS = ['guidelines', 'trials', 'methods'] as const;

interface SourceFields {
  id: string;
  group: (typeof SOURCE_GROUPS)[number];
  year: number;
  citation: string;
  url: string;
  /** Lines of published values, which read the same in every language. */
  figures?: readonly string[];
  /** How much of the source the Guide's summary was checked against; absent when it is the source's own text. */
  basis?: 'secondHand' | 'partlySecondHand' | 'abstract' | 'scope';
}

/** The ends of the published range of the fibrinogen formula's divisor (Görlinger et al., 2019). */
export const PUBLISHED_FIBRINOGEN_DIVISORS = { low: 140, high: 160 };

export const SOURCES = [
  {
    id: 'europeanTrauma',
    group: 'guidelines',
    year: 2023,
    citation: 'Rossaint et al., Crit Care 27:80',
    url: 'https://doi.org/10.1186/s13054-023-04327-7',
    basis: 'secondHand',
  },
  {
    id: 'esaic',
    group: 'guidelines',
    year: 2023,
    citation: 'Kietaibl et al., Eur J Anaesthesiol 40:226',
    url: 'https://doi.org/10.1097/EJA.0000000000001803',
    basis: 'secondHand',
  },
  {
    id: 'eacts',
    group: 'guidelines',
    year: 2024,
    citation: 'EACTS, EACTAIC, EBCP',
    url: 'https://eacts.org/clinical-practice-guideline/2024-eacts-eactaic-guidelines-on-patient-blood-management-in-adult-cardiac-surgery-in-collaboration-with-ebcp',
    basis: 'scope',
  },
  {
    id: 'bsh',
    group: 'guidelines',
    year: 2018,
    citation: 'Curry et al.',
    url: 'https://doi.org/10.1111/bjh.15524',
  },
  {
    id: 'nice',
    group: 'guidelines',
    year: 2014,
    citation: 'HTG348 (DG13)',
    url: 'https://www.nice.org.uk/guidance/htg348',
  },
  {
    id: 'cochrane',
    group: 'trials',
    year: 2016,
    citation: 'Wikkelsø et al., CD007871',
    url: 'https://doi.org/10.1002/14651858.CD007871.pub3',
    basis: 'partlySecondHand',
  },
  {
    id: 'itactic',
    group: 'trials',
    year: 2021,
    citation: 'Baksaas-Aasen et al., Intensive Care Med 47:49',
    url: 'https://doi.org/10.1007/s00134-020-06266-1',
  },
  {
    id: 'obs2',
    group: 'trials',
    year: 2017,
    citation: 'Collins et al., Br J Anaesth',
    url: 'https://doi.org/10.1093/bja/aex181',
  },
  {
    id: 'algorithms',
    group: 'methods',
    year: 2019,
    citation: 'Görlinger et al., Korean J Anesthesiol 72(4)',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC6676023',
    basis: 'partlySecondHand',
  },
  {
    id: 'pediatricRanges',
    group: 'methods',
    year: 2010,
    citation: 'Oswald et al., Br J Anaesth 105:827',
    url: 'https://pubmed.ncbi.nlm.nih.gov/20884636/',
    basis: 'abstract',
  },
  {
    id: 'newbornRanges',
    group: 'methods',
    year: 2020,
    citation: 'Theodoraki et al., Children 7:259',
    url: 'https://doi.org/10.3390/children7120259',
    figures: [
      'EXTEM CT 38–78, CFT 49–148, A10 40–65, MCF\u00a047–69',
      'INTEM CT 134–270, CFT 50–142, A10 41–63, MCF\u00a048–67',
      'FIBTEM A10 9–25, MCF 10–26',
    ],
  },
] as const satisfies SourceFields[];

export type Source = SourceFields & { id: (typeof SOURCES)[number]['id'] };
