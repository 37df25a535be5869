import { i18n } from '../../src/platform/i18n';

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  expect([1, 2].map((count) => i18n.t('elements.count.arc', { count }))).toEqual([
    '1 arc',
    '2 arcs',
  ]);
});
