import { seedContent } from '../../../dev/testing/seedContent';
import { parseContent } from './parseContent';

function editContent(applyEdit) {
  const content = JSON.parse(JSON.stringify(seedContent));
  applyEdit(content);
  return content;
}

const findProduct = (content, id) => content.products.find((product) => product.id === id);
const findQuestion = (content) =>
  content.problemGuides.flatMap(({ nodes }) => nodes).find(({ type }) => type === 'question');

test('accepts the seed content', () => {
  expect(parseContent(seedContent)).toBe(seedContent);
});

test('accepts a field that a newer server added', () => {
  const content = editContent(({ products }) => (products[0].barcode = '5012345678900'));
  expect(parseContent(content)).toBe(content);
});

test.each([undefined, null, '<html></html>', [], {}])('rejects the body %j', (body) => {
  expect(() => parseContent(body)).toThrow();
});

test.each([
  ['a dose that is text', (content) => (content.products[0].doseAmount = '15'), /doseAmount/],
  ['a zero dose basis', (content) => (content.products[0].doseBasisLitres = 0), /doseBasisLitres/],
  ['a null in an optional field', (content) => (content.products[0].sanitizer = null), /sanitizer/],
  [
    'a zero effect',
    (content) => (findProduct(content, 'ph-up').effectPerDose = 0),
    /effectPerDose/,
  ],
  [
    'a balancing product without an effect',
    (content) => delete findProduct(content, 'ph-up').effectPerDose,
    /"ph-up" needs effectPerDose/,
  ],
  ['an inverted range', (content) => (content.parameterRanges[0].idealLow = 999), /idealLow/],
  ['a missing range', (content) => content.parameterRanges.pop(), /parameterRanges has no entry/],
  ['a guide without steps', (content) => (content.guides[0].steps = []), /steps/],
  ['an unknown frequency', (content) => (content.careTasks[0].frequency = 'daily'), /frequency/],
  ['an unknown product', (content) => (content.careSteps[0].productId = 'absent'), /"absent"/],
  ['an unknown guide', (content) => (content.careTasks[0].guideId = 'absent'), /"absent"/],
  [
    'an unknown problem',
    (content) => (content.guides[0].steps[0].problemId = 'absent'),
    /"absent"/,
  ],
  [
    'an unknown node',
    (content) => (findQuestion(content).answers[0].nodeId = 'absent'),
    /"absent"/,
  ],
])('rejects %s', (_description, applyEdit, expectedMessage) => {
  expect(() => parseContent(editContent(applyEdit))).toThrow(expectedMessage);
});
