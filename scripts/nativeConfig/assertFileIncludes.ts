import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Any run of whitespace, line breaks included, matches one space. */
export function assertFileIncludes(filePath: string, expectedTexts: string[]): void {
  const contents = collapseWhitespace(readFileSync(filePath, 'utf8'));
  for (const expectedText of expectedTexts) {
    assert.ok(
      contents.includes(collapseWhitespace(expectedText)),
      `${filePath} does not include: ${expectedText}`,
    );
  }
}
