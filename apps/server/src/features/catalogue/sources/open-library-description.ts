/** Anyone can edit a description, and some patterns below take quadratic time. */
const MAX_DESCRIPTION_LENGTH = 5000;

/** Editors append lists of related editions below a horizontal rule. */
const APPENDIX = /\n\s?-{3,}[^]*$/;
const LINK_DEFINITION = /^ *\[[^\]\n]+\]: .*$/gm;
const SOURCE_CREDIT = /\(\[source\](?:\[[^\]]*\]|\([^)]*\))\)/gi;
const LINK = /\[([^[\]]+)\](?:\[[^\]]*\]|\([^)]*\))/g;
const EMPHASIS = /(\*{1,3}|__)([^*_\s][^*\n]*?)\1/g;
const HEADING_OR_QUOTE_MARK = /^(?:#{1,6} |> ?)/gm;

/** Plain text from the Markdown of a work's description. Null when no text remains. */
export function convertDescription(markdown: string): string | null {
  const text = [...markdown]
    .slice(0, MAX_DESCRIPTION_LENGTH)
    .join('')
    .replace(/\r\n?/g, '\n')
    .replace(APPENDIX, '')
    .replace(LINK_DEFINITION, '')
    .replace(SOURCE_CREDIT, '')
    .replace(LINK, '$1')
    .replace(EMPHASIS, '$2')
    .replace(HEADING_OR_QUOTE_MARK, '')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
  return text || null;
}
