export * from './format';
export * from './formatAnswers';
export { i18n } from './i18n';
export { applyLocale, getRegionalFormat } from './regionalFormat';
