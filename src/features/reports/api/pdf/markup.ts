/** HTML that is ready for the page. A plain string never is. */
export interface Markup {
  source: string;
}

export type Content = Markup | string | number | false | null | Content[];

/** A template whose values are escaped unless they are Markup themselves, so that users' text stays text. */
export function markup(parts: TemplateStringsArray, ...values: Content[]): Markup {
  return { source: parts.map((part, index) => part + sourceOf(values[index] ?? null)).join('') };
}

function sourceOf(content: Content): string {
  if (content === false || content === null) return '';
  if (Array.isArray(content)) return content.map(sourceOf).join('');
  if (typeof content === 'object') return content.source;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
