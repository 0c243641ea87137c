import { SaxesParser } from 'saxes';
import {
  ANDROID_DIRECTORY,
  IOS_DIRECTORIES,
  listPaths,
  readText,
  type Check,
} from './projectFiles';

export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
}

/** Returns every element in document order. Throws when the document is not well-formed. */
export function readXmlElements(
  rootDirectory: string,
  path: string,
): XmlElement[] {
  const elements: XmlElement[] = [];
  const parser = new SaxesParser({ fileName: path, xmlns: true });
  parser.on('opentag', ({ name, attributes }) =>
    elements.push({
      name,
      attributes: Object.fromEntries(
        Object.values(attributes).map(({ name, value }) => [name, value]),
      ),
    }),
  );
  parser.write(readText(rootDirectory, path)).close();
  return elements;
}

export const checkXml: Check = rootDirectory =>
  listPaths(
    rootDirectory,
    [...IOS_DIRECTORIES, ANDROID_DIRECTORY],
    /\.(xml|plist|entitlements|xcprivacy|storyboard)$/,
  ).flatMap(path => {
    try {
      readXmlElements(rootDirectory, path);
      return [];
    } catch (error) {
      return [(error as Error).message];
    }
  });
