import { FONT_FAMILY } from '../../../../design-system';
import { joinDetails } from '../../../format/caseText';
import { wrapText } from './wrapText';

const PADDING_X = 7;
const PADDING_Y = 6.5;
/** The distance from the middle of a line to its baseline: half of Inter's cap height. */
const BASELINE_OFFSET_EM = 0.36;

const TEXT_ROLES = {
  title: { fontFamily: FONT_FAMILY.semibold, fontSize: 14, lineHeight: 17 },
  detail: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 14.5 },
};
type TextRole = keyof typeof TEXT_ROLES;

interface TextLine {
  text: string;
  role: TextRole;
  fontFamily: string;
  fontSize: number;
  /** From the top of the node. */
  baseline: number;
}

export interface NodeLayout {
  x: number;
  width: number;
  height: number;
  lines: TextLine[];
}

/** The node is as tall as its wrapped text. A line that cannot wrap gets a smaller font. */
export function layoutNode(title: string, details: string[], x: number, width: number): NodeLayout {
  const textWidth = width - 2 * PADDING_X;
  const lines: TextLine[] = [];
  let top = PADDING_Y;

  function addParagraph(paragraph: string, role: TextRole) {
    const { fontFamily, fontSize: fullFontSize, lineHeight } = TEXT_ROLES[role];
    for (const { text, widthEm } of wrapText(paragraph, textWidth / fullFontSize)) {
      const fontSize = Math.min(fullFontSize, textWidth / widthEm);
      lines.push({
        text,
        role,
        fontFamily,
        fontSize,
        baseline: top + lineHeight / 2 + fontSize * BASELINE_OFFSET_EM,
      });
      top += lineHeight;
    }
  }

  addParagraph(title, 'title');
  const joinedDetails = joinDetails(details);
  const fitsOneLine =
    details.length > 1 && wrapText(joinedDetails, textWidth / TEXT_ROLES.detail.fontSize).length === 1;
  for (const detail of fitsOneLine ? [joinedDetails] : details) addParagraph(detail, 'detail');
  return { x, width, height: top + PADDING_Y, lines };
}
