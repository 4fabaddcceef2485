import {SaxesParser} from 'saxes';

// Each element is `{name, attributes, children, text, offset}`. `offset` is where it stands in its parent's text.
function parseXml(xml) {
  const open = [{children: [], text: ''}];
  const parser = new SaxesParser();
  const addText = (text) => (open.at(-1).text += text);
  parser.on('opentag', ({name, attributes}) => {
    const element = {name, attributes, children: [], text: '', offset: open.at(-1).text.length};
    open.at(-1).children.push(element);
    open.push(element);
  });
  parser.on('closetag', () => open.pop());
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('error', (error) => {
    throw new Error(`its XML is malformed at ${error.message}`);
  });
  parser.write(xml);
  if (open.length > 1) {
    throw new Error(`it is truncated at line ${parser.line}, inside <${open.at(-1).name}>`);
  }
  parser.close();
  return open[0].children[0];
}

export const singleSpaced = (text) => text.replace(/\s+/g, ' ').trim().normalize();

export const childrenNamed = (element, name) => element.children.filter((child) => child.name === name);

/** The words of `element`, or of the descendant that `names` leads to, with tabs and runs of spaces made one space. */
export function textOf(element, ...names) {
  const found = names.reduce((parent, name) => parent?.children.find((child) => child.name === name), element);
  return singleSpaced(found?.text ?? '');
}

/** One of a release's XML files → its root element, which must be `rootName`, and its fiscal year. */
export function parseReleaseXml(text, rootName) {
  if (!text.startsWith('<')) {
    throw new Error('it is not XML');
  }
  const root = parseXml(text);
  if (root.name !== rootName) {
    throw new Error(`its root element is <${root.name}>, not <${rootName}>`);
  }
  const year = textOf(root, 'version');
  if (!/^\d{4}$/.test(year)) {
    throw new Error('its <version> does not give a year');
  }
  return {root, year: Number(year)};
}
