import { algorithm } from './algorithm';
import { clinical } from './clinical';
import { common } from './common';
import { dose } from './dose';
import { entry } from './entry';
import { evidence } from './evidence';
import { guide } from './guide';
import { history } from './history';
import { practice } from './practice';
import { report } from './report';
import { results } from './results';
import { scan } from './scan';
import { settings } from './settings';

export const messages = {
  algorithm,
  clinical,
  common,
  dose,
  entry,
  evidence,
  guide,
  history,
  practice,
  report,
  results,
  scan,
  settings,
};
