import {
  validateCanvasName,
  validateNumber,
  validatePointLabel,
} from '../../../src/lib/text/userInput';

const RADIUS_RANGE = { min: 5, max: 900 };
const FAMILY_EMOJI = '👨‍👩‍👧';

test.each([
  ['120.5', 120.5],
  ['120,5', 120.5],
  [' 5 ', 5],
  ['900.', 900],
  ['45°', 45],
])('reads the number "%s"', (text, value) => {
  expect(validateNumber(text, RADIUS_RANGE)).toEqual({ value });
});

test.each(['', 'abc', '4.9', '901', '-20', '1e2', '0x20', '12.5.1', '12 cm'])(
  'rejects the number "%s"',
  (text) => {
    expect(validateNumber(text, RADIUS_RANGE)).toEqual({ problem: 'outOfRange' });
  },
);

test('trims a canvas name and joins pasted lines', () => {
  expect(validateCanvasName('  Triangle\npractice ')).toEqual({ value: 'Triangle practice' });
});

test.each(['é'.normalize('NFD'), FAMILY_EMOJI, '形', 'ش'])(
  'accepts 40 of the character %s as a name',
  (character) => {
    expect(validateCanvasName(character.repeat(40))).toEqual({ value: character.repeat(40) });
  },
);

test.each([
  ['', 'empty'],
  [' \u200B ', 'empty'],
  ['a'.repeat(41), 'tooLong'],
])('rejects the name "%s" as %s', (text, problem) => {
  expect(validateCanvasName(text)).toEqual({ problem });
});

test.each([
  ["A'", { value: "A'" }],
  [' ', { value: undefined }],
  ['ABCD', { problem: 'tooLong' }],
])('validates the point label "%s"', (text, expected) => {
  expect(validatePointLabel(text)).toStrictEqual(expected);
});
