import { buildSearchRows, buildTreeRows } from '@/components/planner/project/tree-rows';

function createNode(id, parentId, seq, activityCount = 0) {
  return { id, parentId, seq, activityCount, path: `${seq}`, name: id };
}

const NODES = [
  createNode('Électrique', 'root', 2, 4),
  createNode('wet well', 'civil', 1, 2),
  createNode('civil', 'root', 1, 1),
  createNode('root', null, 0),
];
const ACTIVITIES = [
  { id: 'fence', wbsId: 'civil' },
  { id: 'slab', wbsId: 'wet well' },
];

function describeRows(rows) {
  return rows.map((row) => `${row.depth} ${row.id}`);
}

it("lists an expanded node's activities before its child nodes", () => {
  const rows = buildTreeRows(NODES, 'root', ['civil'], ACTIVITIES);

  expect(describeRows(rows)).toEqual(['0 civil', '1 fence', '1 wet well', '0 Électrique']);
});

it('hides an expanded node whose parent is collapsed', () => {
  const rows = buildTreeRows(NODES, 'root', ['wet well'], ACTIVITIES);

  expect(describeRows(rows)).toEqual(['0 civil', '0 Électrique']);
});

it("counts the activities of a node's descendants", () => {
  const [civilRow] = buildTreeRows(NODES, 'root', [], []);

  expect(civilRow).toMatchObject({ totalActivityCount: 3 });
});

it('finds a node whatever its case and accents', () => {
  expect(describeRows(buildSearchRows(NODES, 'root', 'ELECTR', []))).toEqual(['0 Électrique']);
});
