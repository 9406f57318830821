import type { Response } from 'express';

/** Sends `json`, which is already serialized. */
export function sendRawJson(response: Response, json: string): void {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', Buffer.byteLength(json));
  response.end(json);
}

/** Sends `fields` plus the field `rawFieldName`, whose value `rawJson` is already serialized. */
export function sendJsonWithRawField(
  response: Response,
  fields: object,
  rawFieldName: string,
  rawJson: string,
): void {
  const members = [`"${rawFieldName}":${rawJson}`, JSON.stringify(fields).slice(1, -1)];
  sendRawJson(response, `{${members.filter((member) => member !== '').join(',')}}`);
}
