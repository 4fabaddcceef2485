import {SaxesParser} from 'saxes';

/** XML text → its root element, as `{name, attributes, children, text}`. */
export function parseXml(xml) {
  const open = [{children: [], text: ''}];
  const parser = new SaxesParser();
  const addText = (text) => (open.at(-1).text += text);
  parser.on('opentag', ({name, attributes}) => {
    const element = {name, attributes, children: [], text: ''};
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

export const childrenNamed = (element, name) => element.children.filter((child) => child.name === name);

/** The words of `element`, or of the descendant that `names` leads to, with tabs and runs of spaces made one space. */
export function textOf(element, ...names) {
  const found = names.reduce((parent, name) => parent?.children.find((child) => child.name === name), element);
  return (found?.text ?? '').replace(/\s+/g, ' ').trim().normalize();
}
