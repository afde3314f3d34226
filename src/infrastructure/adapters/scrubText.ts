const URL_PATTERN = /\bhttps?:\/\/\S+/g;
const TOKEN_PATTERN = /[\w-]{20,}/g;
/** Any run of digits with separators, Indic digits included: phone numbers, codes, plates and coordinates. */
const NUMBER_PATTERN = /[\d\u0966-\u096f\u09e6-\u09ef](?:[ .,-]?[\d\u0966-\u096f\u09e6-\u09ef]){3,}/g;

export function scrubText(text: string): string {
  return text
    .replace(URL_PATTERN, '[url]')
    .replace(TOKEN_PATTERN, '[id]')
    .replace(NUMBER_PATTERN, '[number]');
}
