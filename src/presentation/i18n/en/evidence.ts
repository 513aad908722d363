export const evidence = {
  title: 'Evidence and guidelines',
  summary: 'What is known, and how firmly',
  overviewTitle: 'The evidence is limited',
  overview:
    'It comes mostly from cardiac surgery and is of low quality. A trauma trial and an obstetric trial found no benefit.',
  group: { guidelines: 'Guidelines', trials: 'Reviews and trials', methods: 'Algorithms and ranges' },
  link: {
    idle: 'Open source',
    offline: 'Needs connection',
    offlineHint: 'The source did not answer. Check your connection, then tap again.',
    failed: 'The browser could not be opened. Tap to try again.',
  },
  basis: {
    secondHand: 'Summarized from secondary sources.',
    partlySecondHand: 'Partly summarized from secondary sources.',
    abstract: 'Summarized from the abstract.',
    scope: 'Only the scope is summarized: read the source for its recommendations.',
  },
  source: {
    europeanTrauma: {
      name: 'European trauma guideline',
      summary:
        'The sixth edition asks for early, repeated coagulation monitoring, and treatment directed by laboratory or viscoelastic tests, preferring neither. The fifth gave a first fibrinogen dose of 3 to 4 g, and PCC only once fibrinogen is normal.',
    },
    esaic: {
      name: 'ESAIC: severe perioperative bleeding',
      summary: 'Manage bleeding with algorithms whose viscoelastic triggers and targets are set in advance.',
    },
    eacts: {
      name: 'EACTS/EACTAIC: cardiac surgery',
      summary: 'Updates the 2017 guideline on patient blood management in adult cardiac surgery.',
    },
    bsh: {
      name: 'BSH guideline',
      summary:
        'The trace is never a reason to withhold tranexamic acid in trauma or obstetric bleeding. A cardiac patient who is not bleeding needs no components. A normal trace does not exclude antiplatelet drugs or anticoagulants.',
    },
    nice: {
      name: 'NICE guidance',
      summary:
        'Recommends the test during and after cardiac surgery, for trained users. Finds too little evidence for routine use in trauma or postpartum hemorrhage.',
    },
    cochrane: {
      name: 'Cochrane review',
      summary:
        '17 trials with 1,493 patients, mostly in cardiac surgery. Test-guided care meant fewer red cell, plasma and platelet transfusions, and possibly lower mortality (risk ratio 0.52; 0.28 to 0.95). The evidence is of low quality.',
    },
    itactic: {
      name: 'ITACTIC trial',
      summary:
        'No benefit over conventional tests in 396 trauma patients: 67 % against 64 % were alive without massive transfusion at 24 h.',
    },
    obs2: {
      name: 'OBS2 trial',
      summary:
        'In 55 women with postpartum hemorrhage, randomized at a FIBTEM A5 of 15 mm or less, fibrinogen did not reduce transfusion. None appears needed above 12 mm; a benefit below that was not proven.',
    },
    algorithms: {
      name: 'A5-based algorithms',
      summary:
        'For trauma, cardiac, obstetric and liver surgery. All start from clinical bleeding, correct fibrinogen before factors and repeat the test after 10 to 15 min. Heparin is the second step in the cardiac one, and comes later in the others.',
    },
    pediatricRanges: {
      name: 'Pediatric ranges',
      summary:
        '359 children in six age groups. Up to 3 months, EXTEM CT was 38 to 65 s and MCF 54 to 74 mm (reported as quartiles). Nearly a third of healthy children had a lysis index under 85 %.',
    },
    newbornRanges: {
      name: 'Newborn ranges',
      summary: 'Reference ranges from 215 term newborns, with CT and CFT in s and amplitudes in mm.',
    },
  },
  defaults: {
    title: 'Where the defaults come from',
    caption:
      'Devices and reagents differ. Verify the ranges with your laboratory, and edit them in Settings.',
    adult:
      'Based on ROTEM delta ranges, with INTEM A5 from the US ranges. The FIBTEM A5 limit is a treatment trigger in bleeding: healthy adults go down to 5 mm. Its A10 limit is derived from it, and its CT limit is the flat-trace criterion of the A5-based algorithms.',
    obstetric:
      'The adult set, with the FIBTEM A5 trigger of OBS2 and the BSH. The FIBTEM MCF range and the upper MCF limits come from 161 women in labor (de Lange et al., Br J Anaesth 2014;112:852).',
    pediatric:
      'A composite, not a published table. EXTEM and INTEM take the widest of the adult, newborn and infant figures; FIBTEM A10 follows the newborn study; A5 limits are derived from A10. One study (doi:10.1093/ajcp/aqad015) supports a single set up to 11 years. Not for preterm infants.',
    dosesTitle: 'Doses',
    doses:
      'The fibrinogen formula is that of the A5-based algorithms. One adult platelet dose raises EXTEM A5 by 8 to 10 mm at 80 kg, and published algorithms stop at two. Sources give children 5 to 10 mL/kg, or 10 to 20 mL/kg under 15 kg.',
    severityTitle: 'Mild or marked',
    severity:
      'Most thresholds for a marked finding were chosen for this app and appear in no publication. No clinician has reviewed these rules.',
  },
};
