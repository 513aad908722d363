export const practice = {
  title: 'Practice cases',
  summary: '%{caseCount} fictional patients',
  intro:
    'Read the curves, name the patterns, then compare with the app. The cases use the default ranges, and nothing is saved.',
  position: 'Case %{number} of %{caseCount}',
  fictional: 'Fictional case',
  question: 'Which patterns do you see?',
  questionHint: 'Select all that apply.',
  noPattern: 'No pattern',
  check: 'Check answer',
  next: 'Next case',
  finish: 'All cases',
  verdict: { correct: 'Correct', partlyCorrect: 'Partly correct', incorrect: 'Not this time' },
  mark: {
    identified: 'Well spotted',
    missed: 'Missed',
    notFound: 'Does not apply',
    masked: 'Possible, but masked',
    notAssessable: 'Not assessable',
  },
  evaluation: 'How the app reads it',
  case: {
    hipRevision: {
      title: 'Hip revision',
      story:
        'A 72-year-old has lost 2 L during a hip revision, replaced with fluids and red cells. The wound keeps oozing.',
      explanation:
        'EXTEM is low, and FIBTEM tells why: it is low too. Platelets cannot be judged until fibrinogen is replaced.',
    },
    roadCrash: {
      title: 'Road crash',
      story: 'A 34-year-old arrives 40 min after a road crash, in shock, with a pelvic fracture.',
      explanation:
        'The clot forms well, then dissolves in EXTEM and holds in APTEM. In trauma, tranexamic acid should not have waited for this result.',
    },
    valveReplacement: {
      title: 'Valve replacement',
      story: 'A 66-year-old is off bypass after a valve replacement. The chest drains are filling quickly.',
      explanation:
        'INTEM CT is long and returns to range in HEPTEM, so heparin is still active. The amplitudes are in range.',
    },
    melena: {
      title: 'Digestive bleeding',
      story: 'A 58-year-old in cancer treatment has melena and a falling hemoglobin.',
      explanation:
        'EXTEM is low while FIBTEM is in range. Fibrin is not the problem, which leaves the platelets.',
    },
    bowelResection: {
      title: 'After a colectomy',
      story: 'Two hours after a colectomy, a 61-year-old is tachycardic, with fresh blood in the drain.',
      explanation:
        'Every value is in range, yet the patient bleeds. Look for what the test cannot see, such as a surgical source.',
    },
    fallAtHome: {
      title: 'Found at home',
      story: 'An 81-year-old is found at home with a growing thigh hematoma. The medication list is missing.',
      explanation:
        'EXTEM starts late, but the clot is firm. FIBTEM and INTEM are in range, so neither fibrinogen nor heparin explains it. Ask about anticoagulants.',
    },
    intensiveCare: {
      title: 'Before a drain',
      story:
        'A 55-year-old, ten days into an intensive care stay, is tested before a chest drain. There is no bleeding.',
      explanation: 'MCF is above its limit in all three channels. Nothing here calls for a procoagulant.',
    },
    postpartum: {
      title: 'After delivery',
      story: 'A 31-year-old has lost 1.5 L after delivery and is still bleeding.',
      explanation:
        'This FIBTEM would pass with the adult ranges, but it is under the higher obstetric trigger.',
    },
    toddlerSurgery: {
      title: 'A toddler in surgery',
      story: 'A 2-year-old is oozing at the end of a long tumor resection.',
      explanation:
        'With the pediatric ranges, EXTEM is low and FIBTEM is not. A child this size gets platelets by volume, never in adult units.',
    },
    liverTransplant: {
      title: 'Liver transplant',
      story:
        'A 52-year-old bleeds diffusely during a liver transplant. This device shows no A5, and the test is still running.',
      explanation:
        'Without A5, read A10: FIBTEM is very low. The long CT alone would point to factors, but fibrinogen comes first.',
    },
    coronaryBypass: {
      title: 'Coronary bypass',
      story: 'A 70-year-old still oozes after a second dose of protamine. The surgeon asks for a third.',
      explanation:
        'INTEM CT is long, but HEPTEM does not shorten it, so this is not heparin. Protamine excess lengthens both times.',
    },
    labor: {
      title: 'In labor',
      story: 'A healthy 29-year-old is tested in labor because she bled after her last delivery.',
      explanation:
        'The adult ranges would call this hypercoagulable. For a woman in labor, every value is in range.',
    },
    aorticRepair: {
      title: 'Aortic repair',
      story: 'A 63-year-old bleeds diffusely after four hours on bypass for an aortic repair.',
      explanation:
        'HEPTEM corrects the CT but not the amplitude, and FIBTEM is in range. Heparin masks the factors, so judge the long EXTEM CT on a repeat test.',
    },
    fallFromHeight: {
      title: 'Fall from height',
      story: 'A 45-year-old who fell three floors is in shock and receiving a massive transfusion.',
      explanation:
        'Order matters: lysis, then fibrinogen, and factors only if CT stays long. With EXTEM this low, platelets are probably needed as well.',
    },
  },
};
