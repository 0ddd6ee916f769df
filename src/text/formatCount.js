const numberFormat = new Intl.NumberFormat('en-US');

/** Formats `count` with a regular English noun: "1 chapter", "2,000 chapters". */
export function formatCount(count, noun) {
  return `${numberFormat.format(count)} ${noun}${count === 1 ? '' : 's'}`;
}
