import { suggestActivityCode, suggestProjectCode, suggestWbsCode } from '@/utils/suggest-code';

describe('suggestActivityCode', () => {
  const activities = [
    { code: 'A1210', wbsId: 'civil' },
    { code: 'E0040', wbsId: 'electrical' },
    { code: 'e0050', wbsId: 'controls' },
  ];

  it('starts at A1000', () => {
    expect(suggestActivityCode([], 'civil')).toBe('A1000');
  });

  it("continues the node's numbering and skips a code that another node uses", () => {
    expect(suggestActivityCode(activities, 'electrical')).toBe('E0060');
  });

  it("continues the project's numbering in an empty node", () => {
    expect(suggestActivityCode(activities, 'empty')).toBe('A1220');
  });
});

describe('suggestWbsCode', () => {
  it.each([
    [[], '1'],
    [['1.9', '1.10'], '1.11'],
    [['CIV', 'MEP'], '3'],
  ])('follows the siblings %j with %s', (siblingCodes, expected) => {
    expect(suggestWbsCode(siblingCodes)).toBe(expected);
  });
});

describe('suggestProjectCode', () => {
  it.each([
    ['Riverside Pump Station', 'RPS'],
    [' depot ', 'DEPOT'],
    ['Насосная станция', 'НС'],
  ])('abbreviates %j as %s', (name, expected) => {
    expect(suggestProjectCode(name, [])).toBe(expected);
  });

  it('numbers a code that is in use', () => {
    expect(suggestProjectCode('Depot', ['depot', 'DEPOT-2'])).toBe('DEPOT-3');
  });
});
