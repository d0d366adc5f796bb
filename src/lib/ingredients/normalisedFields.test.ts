import { listNormalisedIngredients, listNormalisedKeys, normaliseName } from '.';

describe('normaliseName', () => {
  it.each([
    [' Citric  ACID ', 'citricacid'],
    ['ＢＧ', 'bg'],
    ['ｴﾀﾉｰﾙ', 'エタノール'],
    ['アクリル酸・メタクリル酸\u3000アルキル', 'アクリル酸メタクリル酸アルキル'],
    ['1,2-Hexanediol', '1,2-hexanediol'],
  ])('converts %j to %j', (name, expected) => {
    expect(normaliseName(name)).toBe(expected);
  });
});

describe('listNormalisedIngredients', () => {
  it('lists each entry once, in label order', () => {
    expect(listNormalisedIngredients('Aqua, Citric Acid\nAQUA.')).toEqual(['aqua', 'citricacid']);
  });
});

describe('listNormalisedKeys', () => {
  it('lists the name and aliases without duplicates and blanks', () => {
    const rule = { name: 'Ethanol', aliases: ['ｴﾀﾉｰﾙ', 'ETHANOL', ' '] };
    expect(listNormalisedKeys(rule)).toEqual(['ethanol', 'エタノール']);
  });
});
