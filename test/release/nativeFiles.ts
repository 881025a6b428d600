import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {XMLParser} from 'fast-xml-parser';

export const PLATFORMS = ['android', 'ios'] as const;
export const FONT_DIRECTORY = 'src/assets/fonts';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
});

export const readText = (path: string) => readFileSync(path, 'utf8');

export const readJson = (path: string) => JSON.parse(readText(path));

/** Throws on malformed XML. Every element is an array, and every attribute a string. */
export const readXml = (path: string) => xmlParser.parse(readText(path), true);

export const listFiles = (directory: string, suffix: string) =>
  readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(path => path.endsWith(suffix))
    .map(path => join(directory, path))
    .sort();
