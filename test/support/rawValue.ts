/** A value or template that reached the screen unformatted. */
export const RAW_VALUE = /\b(undefined|NaN|null)\b|\[object|\{\{/;
