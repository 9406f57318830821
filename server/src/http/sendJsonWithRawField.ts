import type { Response } from 'express';

/** Sends `fields` plus the field `rawFieldName`, whose value `rawJson` is already serialized. */
export function sendJsonWithRawField(
  response: Response,
  fields: object,
  rawFieldName: string,
  rawJson: string,
): void {
  const members = [`"${rawFieldName}":${rawJson}`, JSON.stringify(fields).slice(1, -1)];
  response.type('json').send(`{${members.filter((member) => member !== '').join(',')}}`);
}
