import { EntityDecoder } from '@nodable/entities';
import XMLBuilder from 'fast-xml-builder';
import { XMLParser } from 'fast-xml-parser';
import { CameraError } from '../cameraError';

type Attributes = Record<string, string>;

export interface XmlElement {
  /** Includes the prefix. */
  name: string;
  attributes: Attributes;
  /** Set on parsed elements only. */
  parent?: XmlElement;
  children: XmlElement[];
  text: string;
}

/** The library's `preserveOrder` format: `{ [name]: children, ':@': attributes }` or `{ '#text' }`. */
interface OrderedNode {
  [name: string]: OrderedNode[] | Attributes | string | undefined;
  ':@'?: Attributes;
  '#text'?: string;
}

const FORMAT_OPTIONS = { preserveOrder: true, ignoreAttributes: false, attributeNamePrefix: '' };
const builder = new XMLBuilder(FORMAT_OPTIONS);
const parser = new XMLParser({
  ...FORMAT_OPTIONS,
  // Tokens such as `001` and `1.10` must stay strings.
  parseTagValue: false,
  ignoreDeclaration: true,
  ignorePiTags: true,
  // Otherwise the parser builds a path string for each node, which is slow in a deep document.
  jPath: false,
  entityDecoder: new EntityDecoder({ numericAllowed: true }),
});

function fromOrderedNodes(nodes: OrderedNode[], parent?: XmlElement): XmlElement[] {
  const elements: XmlElement[] = [];
  for (const node of nodes) {
    for (const [name, content] of Object.entries(node)) {
      if (!Array.isArray(content)) continue;
      const attributes = node[':@'] ?? {};
      const text = content.map((child) => child['#text'] ?? '').join('');
      const element: XmlElement = { name, attributes, parent, children: [], text };
      element.children = fromOrderedNodes(content, element);
      elements.push(element);
    }
  }
  return elements;
}

function toOrderedNode({ name, attributes, children, text }: XmlElement): OrderedNode {
  return { [name]: [{ '#text': text }, ...children.map(toOrderedNode)], ':@': attributes };
}

/** Returns the root element. */
export function parseXml(xml: string): XmlElement | undefined {
  // SOAP forbids a DTD, and without one no entity can expand.
  if (xml.includes('<!DOCTYPE')) {
    throw new CameraError('bad_reply', "The camera's XML reply contains a DOCTYPE.");
  }
  try {
    // The library types its result as `any`.
    return fromOrderedNodes(parser.parse(xml) as OrderedNode[])[0];
  } catch {
    throw new CameraError('bad_reply', "The camera's reply is not well-formed XML.");
  }
}

export function serializeXml(element: XmlElement): string {
  return builder.build([toOrderedNode(element)]);
}

export function createElement(
  name: string,
  content: string | XmlElement[],
  attributes: Attributes = {},
): XmlElement {
  return typeof content === 'string'
    ? { name, attributes, children: [], text: content }
    : { name, attributes, children: content, text: '' };
}

function getNamespacesInScope(element: XmlElement | undefined): Attributes {
  if (!element) return {};
  const declarations = Object.entries(element.attributes).filter(([name]) =>
    /^xmlns(:|$)/.test(name),
  );
  return { ...getNamespacesInScope(element.parent), ...Object.fromEntries(declarations) };
}

function copyElement({ name, attributes, children, text }: XmlElement): XmlElement {
  return { name, attributes, children: children.map(copyElement), text };
}

/** Copies a parsed element with the namespaces that it inherits, for use in a request. */
export function detachElement(element: XmlElement): XmlElement {
  const attributes = { ...getNamespacesInScope(element), ...element.attributes };
  return { ...copyElement(element), attributes };
}

export function stripPrefix(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

/** Returns every descendant at `path`, such as `Options/Mode`, whatever the prefixes. */
export function findElements(parent: XmlElement | undefined, path: string): XmlElement[] {
  let matches = parent ? [parent] : [];
  for (const localName of path.split('/')) {
    matches = matches.flatMap(({ children }) =>
      children.filter(({ name }) => stripPrefix(name) === localName),
    );
  }
  return matches;
}

export function findElement(parent: XmlElement | undefined, path: string): XmlElement | undefined {
  return findElements(parent, path)[0];
}

export function requireElement(parent: XmlElement | undefined, path: string): XmlElement {
  const element = findElement(parent, path);
  if (!element) throw new CameraError('bad_reply', `The camera's reply has no ${path} element.`);
  return element;
}

export function findText(parent: XmlElement | undefined, path: string): string | undefined {
  return findElement(parent, path)?.text;
}

export function findTexts(parent: XmlElement | undefined, path: string): string[] {
  return findElements(parent, path).map(({ text }) => text);
}
