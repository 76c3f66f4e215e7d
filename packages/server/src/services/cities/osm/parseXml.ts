import { SaxesParser, type SaxesTagPlain } from 'saxes';
import type { OsmElement, OsmParser } from './osmElement.ts';

function createElement({ name, attributes }: SaxesTagPlain): OsmElement | null {
  // The JOSM editor keeps deleted elements in the file that it saves.
  if (attributes.action === 'delete') {
    return null;
  }
  const id = Number(attributes.id);
  switch (name) {
    case 'node':
      return {
        type: name,
        id,
        lat: Number(attributes.lat),
        lon: Number(attributes.lon),
      };
    case 'way':
      return { type: name, id, refs: [] };
    case 'relation':
      return { type: name, id, members: [] };
    default:
      return null;
  }
}

function addChild(
  element: OsmElement,
  { name, attributes }: SaxesTagPlain
): void {
  if (name === 'tag' && attributes.k && attributes.v) {
    element.tags ??= {};
    element.tags[attributes.k] = attributes.v;
  } else if (name === 'nd' && element.type === 'way') {
    element.refs.push(Number(attributes.ref));
  } else if (name === 'member' && element.type === 'relation') {
    const { type = '', ref, role = '' } = attributes;
    element.members.push({ type, ref: Number(ref), role });
  }
}

export const parseXml: OsmParser = async (chunks, onElement) => {
  const parser = new SaxesParser();
  let openElement: OsmElement | null = null;
  parser.on('opentag', tag => {
    if (openElement) {
      addChild(openElement, tag);
    } else {
      openElement = createElement(tag);
    }
  });
  parser.on('closetag', tag => {
    if (openElement?.type === tag.name) {
      onElement(openElement);
      openElement = null;
    }
  });

  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of chunks) {
    parser.write(decoder.decode(chunk, { stream: true }));
  }
  parser.close();
};
