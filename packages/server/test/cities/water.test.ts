// Digits in these maps are probe points; a test lists the ones that lie in water.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isInsidePolygon } from '@evenfare/shared/rules/coverage';
import { afterAll, expect, test } from 'vitest';
import { readMapData } from '../../src/services/cities/osm/readMapData.ts';
import { listMapFeatures } from '../../src/services/tiles/listMapFeatures.ts';
import { createTextMap } from '../support/textMap.ts';

const directory = await mkdtemp(path.join(tmpdir(), 'evenfare-water-'));
afterAll(() => rm(directory, { recursive: true }));

const STREET = { highway: 'residential' };
const COAST = { natural: 'coastline' };
const LAKE = { type: 'multipolygon', natural: 'water' };

async function listProbesInWater(definition) {
  const map = createTextMap(definition);
  const mapPath = path.join(directory, 'map.osm');
  await writeFile(mapPath, map.osmXml);
  const waterFeatures = listMapFeatures(await readMapData(mapPath)).filter(
    ({ rule }) => rule.layer === 'water'
  );
  return map.nodeNames
    .filter(name => /\d/.test(name))
    .filter(name =>
      waterFeatures.some(({ geometry }) =>
        isInsidePolygon(geometry, map.getCoordinate(name))
      )
    )
    .map(Number)
    .sort();
}

test.each([
  ['one way', { abcd: COAST }],
  ['unordered ways, one reversed', { cd: COAST, ab: COAST, cb: COAST }],
  ['a clipped way', { '?abcd?': COAST }],
])('the sea lies beyond a coastline of %s', async (_name, coastWays) => {
  const drawing = `
      A---------B
      |    1    |
      C---------D
    a~~~b~~~~~c~~~d
     2     3     4
  `;
  expect(
    await listProbesInWater({ drawing, ways: { ABDCA: STREET, ...coastWays } })
  ).toEqual([2, 3, 4]);
});

test('an island in the sea is land', async () => {
  const drawing = `
      A---------B
    a~~~~~~~~~~~~~b
      1   e~~~f
          ~ 2 ~
          h~~~g
  `;
  expect(
    await listProbesInWater({
      drawing,
      ways: { AB: STREET, ab: COAST, ehgfe: COAST },
    })
  ).toEqual([1]);
});

test('a city on an island has sea all around', async () => {
  const drawing = `
    1  a~~~~~~~~~b
       ~ A--2--B ~
       d~~~~~~~~~c  3
  `;
  expect(
    await listProbesInWater({ drawing, ways: { AB: STREET, adcba: COAST } })
  ).toEqual([1, 3]);
});

test.each([
  ['complete shores', { abcd: COAST, fe: COAST }],
  ['a gap in one shore', { ab: COAST, cd: COAST, fe: COAST }],
])('a strait with %s separates two land masses', async (_name, coastWays) => {
  const drawing = `
     A-----------B
           1

    a~~~~~b~c~~~~~d
       2   3
    e~~~~~~~~~~~~~f
           4
     C-----------D
  `;
  expect(
    await listProbesInWater({
      drawing,
      ways: { AB: STREET, CD: STREET, ...coastWays },
    })
  ).toEqual([2, 3]);
});

test('a lake relation keeps its island as land', async () => {
  const drawing = `
    A-------------B
    a~~~~~~~~~~~b
    ~ 1 e~~~f   ~
    ~   ~ 2 ~   ~ 3
    ~   h~~~g   ~
    d~~~~~~~~~~~c
  `;
  const ways = { AB: STREET, abc: {}, adc: {}, efghe: {} };
  const relations = [
    { tags: LAKE, members: { efghe: 'inner', abc: 'outer', adc: 'outer' } },
  ];
  expect(await listProbesInWater({ drawing, ways, relations })).toEqual([1]);
});

test.each([
  ['relation', { abc: {} }, [{ tags: LAKE, members: { abc: 'outer' } }]],
  ['way', { 'bc?ab': { natural: 'water' } }, []],
])(
  'a lake %s that the extract clips fills its corner',
  async (_name, lakeWays, relations) => {
    const drawing = `
    A-----------B
    |  1
    |     b~~~~~c
    |     ~ 2
    |     ~   3
    C     a
  `;
    expect(
      await listProbesInWater({
        drawing,
        ways: { CAB: STREET, ...lakeWays },
        relations,
      })
    ).toEqual([2, 3]);
  }
);
