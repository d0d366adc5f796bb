import { splitAliases } from '.';

it.each(['\n', '\r\n', ', ', ',', ';', '、', '，'])('splits at %j', (delimiter) => {
  expect(splitAliases(`Ethanol${delimiter}エタノール`)).toEqual(['Ethanol', 'エタノール']);
});

it('keeps a comma between digits', () => {
  expect(splitAliases('1,2-Hexanediol, 1,3-BG')).toEqual(['1,2-Hexanediol', '1,3-BG']);
});

it('drops blank and repeated aliases', () => {
  expect(splitAliases(' Urea ,\n\nUrea')).toEqual(['Urea']);
});
