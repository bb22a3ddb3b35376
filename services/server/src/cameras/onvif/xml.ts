import { escapeUTF8 as escapeXml } from 'entities/escape';
import { Parser } from 'htmlparser2';
import { CameraError } from '../cameraError';

/** Bounds the recursion of the functions below. Real replies nest about ten levels. */
const MAX_DEPTH = 100;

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

/** Returns the root element. */
export function parseXml(xml: string): XmlElement | undefined {
  // SOAP forbids a DTD.
  if (xml.includes('<!DOCTYPE')) {
    throw new CameraError('bad_reply', "The camera's XML reply contains a DOCTYPE.");
  }
  const document = createElement('', []);
  const openElements: XmlElement[] = [];
  const getCurrentElement = () => openElements.at(-1) ?? document;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (openElements.length >= MAX_DEPTH) {
          throw new CameraError('bad_reply', `The camera's XML nests over ${MAX_DEPTH} levels.`);
        }
        const parent = getCurrentElement();
        const element = { name, attributes, parent, children: [], text: '' };
        parent.children.push(element);
        openElements.push(element);
      },
      ontext(text) {
        getCurrentElement().text += text;
      },
      onclosetag() {
        const element = openElements.pop();
        if (element) element.text = element.text.trim();
      },
    },
    { xmlMode: true },
  );
  parser.end(xml);
  return document.children[0];
}

export function serializeXml({ name, attributes, children, text }: XmlElement): string {
  const attributeList = Object.entries(attributes)
    .map(([attributeName, value]) => ` ${attributeName}="${escapeXml(value)}"`)
    .join('');
  const content = escapeXml(text) + children.map(serializeXml).join('');
  return `<${name}${attributeList}>${content}</${name}>`;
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
