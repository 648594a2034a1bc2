export const joinParagraphs = (...paragraphs) => `${paragraphs.join('\n\n')}\n`;
