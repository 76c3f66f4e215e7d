// A template tag that escapes every interpolated string.
import escapeHtml from 'escape-html';

export interface Html {
  markup: string;
}

type HtmlValue = string | number | Html | Html[] | null;

function renderValue(value: HtmlValue): string {
  if (value === null) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

export function html(
  strings: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(renderValue)) };
}
