export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  /** A second line, which only `OptionSheet` shows. */
  description?: string;
}

const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

function normalizeText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_DIACRITICS, '').toUpperCase();
}

/** Keeps the options whose label contains every word of `query`, ignoring case and diacritics. */
export function filterOptions<Value extends OptionValue>(
  options: readonly Option<Value>[],
  query: string,
): Option<Value>[] {
  const words = normalizeText(query).split(/\s+/);

  return options.filter((option) => {
    const label = normalizeText(option.label);
    return words.every((word) => label.includes(word));
  });
}
