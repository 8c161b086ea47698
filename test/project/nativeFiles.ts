import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';

export function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

export function listFiles(directory, pattern) {
  return readdirSync(directory, {recursive: true})
    .map(relativePath => path.join(directory, relativePath))
    .filter(filePath => pattern.test(filePath));
}

/** Throws on malformed XML. Every element is an array; attributes are strings. */
export function parseXml(filePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    ignoreDeclaration: true,
    attributeNamePrefix: '',
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(readText(filePath), true);
}
